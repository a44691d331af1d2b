import { useIsFocused } from '@react-navigation/native';
import {
  formatCount,
  formatWholeMoney,
} from '../../../backend/domain/formatting';
import { getInvoiceStatus } from '../../../backend/domain/statuses';
import { Button, EmptyState } from '../../components';
import { DocumentListScreen, SummaryCards } from '../../components/documents';
import { useCachedQuery, useCompany } from '../../store';
import CollectedChart from './list/CollectedChart';
import InvoiceRow from './list/InvoiceRow';

const FILTERS = [
  { value: 'all', label: 'All' },
  {
    value: 'unpaid',
    label: 'Unpaid',
    statuses: ['sent', 'partially_paid', 'overdue'],
  },
  { value: 'overdue', label: 'Overdue', statuses: ['overdue'] },
  { value: 'paid', label: 'Paid', statuses: ['paid'] },
  { value: 'draft', label: 'Drafts', statuses: ['draft'] },
  { value: 'void', label: 'Void', statuses: ['void'] },
];

const listSummaryCards = (summary, currency, selectFilter) => {
  const hasOverdue = summary.overdueCount > 0;
  return [
    {
      label: 'Outstanding',
      value: formatWholeMoney(summary.outstandingTotal, currency),
      caption: formatCount(summary.outstandingCount, 'invoice'),
      onPress: () => selectFilter('unpaid'),
    },
    {
      label: 'Overdue',
      value: formatWholeMoney(summary.overdueTotal, currency),
      valueColor: hasOverdue ? 'error' : undefined,
      caption: hasOverdue
        ? formatCount(summary.overdueCount, 'invoice')
        : 'Nothing is late',
      onPress: () => selectFilter('overdue'),
    },
  ];
};

const InvoicesScreen = ({ navigation }) => {
  const { currency } = useCompany();
  const summaryQuery = useCachedQuery(
    'invoicesSummary',
    api => api.getInvoicesSummary(),
    { followsChanges: useIsFocused() },
  );
  const startInvoice = () =>
    navigation.navigate('ClientPicker', { nextAction: 'invoice' });

  return (
    <DocumentListScreen
      type="invoices"
      title="Invoices"
      createLabel="New invoice"
      onCreate={startInvoice}
      filters={FILTERS}
      getStatus={getInvoiceStatus}
      renderSummary={selectFilter => (
        <>
          <SummaryCards
            query={summaryQuery}
            getCards={summary =>
              listSummaryCards(summary, currency, selectFilter)
            }
          />
          {summaryQuery.data && (
            <CollectedChart
              totals={summaryQuery.data.collectedByMonth}
              currency={currency}
            />
          )}
        </>
      )}
      onRefreshSummary={summaryQuery.reloadQuery}
      RowComponent={InvoiceRow}
      emptyState={
        <EmptyState
          icon="receipt-text"
          title="No invoices yet"
          message="Convert an accepted proposal, or bill a client for work you’ve done."
        >
          <Button label="Choose a client" onPress={startInvoice} />
        </EmptyState>
      }
    />
  );
};

export default InvoicesScreen;
