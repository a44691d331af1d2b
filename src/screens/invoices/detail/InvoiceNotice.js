import { formatMoney } from '../../../../backend/domain/formatting';
import {
  getInvoiceBalance,
  isInvoiceOutstanding,
} from '../../../../backend/domain/statuses';
import { Notice } from '../../../components';
import { DeliveryNotice } from '../../../components/documents';

/** The one thing about an issued invoice that its balance does not show. */
const InvoiceNotice = ({ invoice, onResend }) => {
  const { amountPaid, currency } = invoice;
  const balance = getInvoiceBalance(invoice);

  if (invoice.voidedAt && amountPaid > 0) {
    return (
      <Notice
        variant="warning"
        title={`${formatMoney(amountPaid, currency)} was paid on this invoice.`}
        message={
          invoice.proposalId
            ? 'Convert the proposal again to move cash and checks to the new invoice.'
            : 'If you gave it back, reverse the payment.'
        }
      />
    );
  }
  if (balance < 0) {
    return (
      <Notice
        variant="warning"
        title={`Overpaid by ${formatMoney(-balance, currency)}.`}
        message="The refund to the card failed, so return it another way."
      />
    );
  }
  if (!isInvoiceOutstanding(invoice)) {
    return null;
  }
  return invoice.dueDate ? (
    <DeliveryNotice document={invoice} onResend={onResend} />
  ) : (
    <Notice message="When the work is done, send this invoice to ask for the rest." />
  );
};

export default InvoiceNotice;
