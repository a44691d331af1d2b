import { Button } from '../../../components';
import { useIsOnline } from '../../../store';

/** The main action is Send for a draft, and Record payment afterwards. */
const InvoiceFooter = ({ isDraft, onSend, onRecordPayment }) => {
  // The offline labels are twice as long.
  const size = useIsOnline() ? 'regular' : 'small';
  const sendAction = { label: 'Send', icon: 'send', onPress: onSend };
  const paymentAction = { label: 'Record payment', onPress: onRecordPayment };
  const [secondaryAction, mainAction] = isDraft
    ? [paymentAction, sendAction]
    : [sendAction, paymentAction];

  return (
    <>
      <Button
        variant="tonal"
        size={size}
        needsConnection
        {...secondaryAction}
      />
      <Button isWide size={size} needsConnection {...mainAction} />
    </>
  );
};

export default InvoiceFooter;
