import { useIsFocused } from '@react-navigation/native';
import {
  formatCount,
  formatNumber,
  formatWholeMoney,
} from '../../../backend/domain/formatting';
import {
  getProposalDisplayStatus,
  UNANSWERED_STATUSES,
} from '../../../backend/domain/statuses';
import { Button, EmptyState } from '../../components';
import { DocumentListScreen, SummaryCards } from '../../components/documents';
import { useCachedQuery, useCompany } from '../../store';
import ProposalRow from './list/ProposalRow';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Drafts', statuses: ['draft'] },
  {
    value: 'unanswered',
    label: 'Awaiting reply',
    statuses: UNANSWERED_STATUSES,
  },
  { value: 'accepted', label: 'Accepted', statuses: ['accepted'] },
  { value: 'declined', label: 'Declined', statuses: ['declined'] },
  { value: 'expired', label: 'Expired', statuses: ['expired'] },
];

const listSummaryCards = (summary, currency, selectFilter) => [
  {
    label: 'Awaiting reply',
    value: formatWholeMoney(summary.awaitingReplyTotal, currency),
    caption: formatCount(summary.awaitingReplyCount, 'proposal'),
    onPress: () => selectFilter('unanswered'),
  },
  {
    label: 'Won this month',
    value: formatWholeMoney(summary.wonThisMonthTotal, currency),
    caption:
      summary.answeredThisMonthCount > 0
        ? `${formatNumber(summary.wonThisMonthCount)} of ${formatNumber(summary.answeredThisMonthCount)} answered`
        : 'No answers yet',
    onPress: () => selectFilter('accepted'),
  },
];

const JobsScreen = ({ navigation }) => {
  const { currency } = useCompany();
  const summaryQuery = useCachedQuery(
    'jobsSummary',
    api => api.getJobsSummary(),
    { followsChanges: useIsFocused() },
  );
  const startEstimate = () =>
    navigation.navigate('ClientPicker', { nextAction: 'estimate' });

  return (
    <DocumentListScreen
      type="proposals"
      title="Jobs"
      createLabel="New estimate"
      onCreate={startEstimate}
      filters={FILTERS}
      getStatus={getProposalDisplayStatus}
      renderSummary={selectFilter => (
        <SummaryCards
          query={summaryQuery}
          getCards={summary =>
            listSummaryCards(summary, currency, selectFilter)
          }
        />
      )}
      onRefreshSummary={summaryQuery.reloadQuery}
      RowComponent={ProposalRow}
      emptyState={
        <EmptyState
          icon="clipboard-text"
          title="Quote your first job"
          message="No estimates yet — start one from a client."
        >
          <Button label="Choose a client" onPress={startEstimate} />
        </EmptyState>
      }
    />
  );
};

export default JobsScreen;
