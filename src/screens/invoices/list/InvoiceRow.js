import { useNavigation } from '@react-navigation/native';
import {
  formatDocumentNumber,
  formatMoney,
} from '../../../../backend/domain/formatting';
import {
  getInvoiceBalance,
  getInvoiceStatus,
  isInvoiceOutstanding,
} from '../../../../backend/domain/statuses';
import { Avatar } from '../../../components';
import { DocumentCard } from '../../../components/documents';
import useIsNarrowWindow from '../../../hooks/useIsNarrowWindow';
import { useToday } from '../../../store';
import { formatShortDate, formatTimeAgo } from '../../../utils/relativeTime';
import { describeDueDate } from '../invoiceText';
import useInvoiceClient from '../useInvoiceClient';

const AVATAR_TONES = { draft: 'neutral', void: 'neutral', overdue: 'danger' };

const describeProgress = (invoice, today) => {
  if (isInvoiceOutstanding(invoice)) {
    return invoice.deliveryStatus === 'failed'
      ? 'Email not delivered'
      : describeDueDate(invoice, today);
  }
  return invoice.issuedAt
    ? `Issued ${formatShortDate(invoice.issuedAt)}`
    : `Edited ${formatTimeAgo(invoice.updatedAt)}`;
};

/** Shows the balance while anything is owed, and otherwise the total. */
const InvoiceRow = ({ document: invoice }) => {
  const navigation = useNavigation();
  const client = useInvoiceClient(invoice);
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const status = getInvoiceStatus(invoice, today);
  const amount = isInvoiceOutstanding(invoice)
    ? getInvoiceBalance(invoice)
    : invoice.total;

  return (
    <DocumentCard
      leading={
        !isNarrow && <Avatar name={client?.name} tone={AVATAR_TONES[status]} />
      }
      title={client?.name}
      caption={`${formatDocumentNumber(invoice)} · ${describeProgress(invoice, today)}`}
      amount={formatMoney(amount, invoice.currency)}
      status={status}
      onPress={() =>
        navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
      }
    />
  );
};

export default InvoiceRow;
