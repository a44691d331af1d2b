import { getDepositDue } from '../../../../backend/domain/deposits';
import { formatMoney } from '../../../../backend/domain/formatting';
import { PAYMENT_METHOD_NAMES } from '../../../../backend/domain/payments';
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
import { useToday } from '../../../store';
import useInvoiceClient from '../useInvoiceClient';
import usePaymentSave from './usePaymentSave';

const METHOD_OPTIONS = ['cash', 'check'].map(value => ({
  value,
  label: PAYMENT_METHOD_NAMES[value],
}));

const PaymentSheet = ({ invoice: currentInvoice, isVisible, onClose }) => {
  const { invoice, savePayment } = usePaymentSave(currentInvoice, isVisible);
  const today = useToday();
  const client = useInvoiceClient(invoice);
  const receiptEmail = invoice.recipientEmail ?? client?.email;
  const balance = getInvoiceBalance(invoice);
  // Until a deposit invoice is sent, only its deposit is due.
  const depositDue = invoice.dueDate ? 0 : getDepositDue(invoice);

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
