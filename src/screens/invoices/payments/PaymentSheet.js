import { getDepositDue } from '../../../../backend/domain/deposits';
import { formatMoney } from '../../../../backend/domain/formatting';
import {
  formatPayment,
  PAYMENT_METHOD_NAMES,
} from '../../../../backend/domain/payments';
import {
  createPaymentSchema,
  EARLIEST_PAYMENT_DATE,
} from '../../../../backend/domain/paymentSchemas';
import { getInvoiceBalance } from '../../../../backend/domain/statuses';
import {
  ChipField,
  DateField,
  FormSheet,
  NumberField,
  SwitchField,
  TextField,
} from '../../../components';
import { useDocumentAtOpening } from '../../../components/documents';
import useToast from '../../../hooks/useToast';
import { ApiError } from '../../../services/ApiError';
import { useActions, useToday } from '../../../store';
import useInvoiceClient from '../useInvoiceClient';

const METHOD_OPTIONS = ['cash', 'check'].map(value => ({
  value,
  label: PAYMENT_METHOD_NAMES[value],
}));

const createBalanceChangedError = ({ balance, currency }) =>
  new ApiError({
    kind: 'refused',
    message:
      balance > 0
        ? `The balance is now ${formatMoney(balance, currency)}, so this payment may be recorded already. Close this to check, or save again if it’s another payment.`
        : 'This invoice is now paid in full. Close this to see its payments.',
  });

/**
 * A payment carries the balance that the user saw. The server refuses once if
 * that is stale, so entering a payment again cannot record it twice unnoticed.
 */
const PaymentSheet = ({ invoice: currentInvoice, isVisible, onClose }) => {
  const [invoice, setInvoice] = useDocumentAtOpening(currentInvoice, isVisible);
  const { recordPayment } = useActions();
  const showToast = useToast();
  const today = useToday();
  const client = useInvoiceClient(invoice);
  const receiptEmail = invoice.recipientEmail ?? client?.email;
  const balance = getInvoiceBalance(invoice);
  // Until a deposit invoice is sent, only its deposit is due.
  const depositDue = invoice.dueDate ? 0 : getDepositDue(invoice);

  const savePayment = async payment => {
    try {
      await recordPayment(invoice.id, { ...payment, expectedBalance: balance });
    } catch (error) {
      if (error.code !== 'balance_changed') {
        throw error;
      }
      setInvoice(error.current);
      throw createBalanceChangedError(error.current);
    }
    showToast(`${formatPayment(payment, invoice.currency)} recorded`);
  };

  return (
    <FormSheet
      title="Record payment"
      isVisible={isVisible}
      onClose={onClose}
      initialValues={{
        amount: depositDue || balance,
        method: 'cash',
        paidOn: today,
        reference: '',
        shouldEmailReceipt: Boolean(receiptEmail),
      }}
      schema={createPaymentSchema(invoice, today)}
      submitLabel="Save payment"
      needsConnection
      onSubmit={savePayment}
    >
      {({ values }) => (
        <>
          <NumberField
            name="amount"
            label="Amount"
            currency={invoice.currency}
            hint={`${formatMoney(balance, invoice.currency)} still owed`}
          />
          <ChipField name="method" label="Paid by" options={METHOD_OPTIONS} />
          <DateField
            name="paidOn"
            label="Date received"
            minimumDate={EARLIEST_PAYMENT_DATE}
            maximumDate={today}
          />
          <TextField
            name="reference"
            label={`${values.method === 'check' ? 'Check number' : 'Reference'} (optional)`}
            autoCorrect={false}
          />
          {Boolean(receiptEmail) && (
            <SwitchField
              name="shouldEmailReceipt"
              label="Email a receipt"
              hint={`To ${receiptEmail}`}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

export default PaymentSheet;
