import { formatPayment } from '../../../../backend/domain/payments';
import { reversalSchema } from '../../../../backend/domain/paymentSchemas';
import { AppText, FormSheet, TextField } from '../../../components';
import useToast from '../../../hooks/useToast';
import { useActions } from '../../../store';

const ReversalSheet = ({ payment, currency, isVisible, onClose }) => {
  const { reversePayment } = useActions();
  const showToast = useToast();

  const saveReversal = async reversal => {
    await reversePayment(payment.id, reversal);
    showToast('Payment reversed');
  };

  return (
    <FormSheet
      title="Reverse this payment?"
      isVisible={isVisible}
      onClose={onClose}
      initialValues={{ reason: '' }}
      schema={reversalSchema}
      submitLabel="Reverse payment"
      submitVariant="danger"
      needsConnection
      onSubmit={saveReversal}
    >
      <AppText variant="bodyLarge" color="textSecondary">
        The {formatPayment(payment, currency)} will no longer count as paid. It
        stays in the history with your reason.
      </AppText>
      <TextField
        name="reason"
        label="Reason"
        placeholder="Wrong amount, bounced check"
        autoFocus
      />
    </FormSheet>
  );
};

export default ReversalSheet;
