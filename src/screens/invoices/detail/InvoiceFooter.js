import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import useIsNarrowWindow from '../../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../../store';

/** The main action is Send for a draft, and Record payment afterwards. */
const InvoiceFooter = ({ isDraft, onSend, onRecordPayment }) => {
  const isNarrow = useIsNarrowWindow();
  // Offline, only small buttons fit side by side.
  const isOnline = useIsOnline();
  const size = isOnline ? 'regular' : 'small';
  const sendAction = { label: 'Send', icon: 'send', onPress: onSend };
  const paymentAction = { label: 'Record payment', onPress: onRecordPayment };
  const [secondaryAction, mainAction] = isDraft
    ? [paymentAction, sendAction]
    : [sendAction, paymentAction];

  return (
    <Row gap={spacing.sm} isWrapping style={styles.buttons}>
      <Button
        variant="tonal"
        isWide={isNarrow || !isOnline}
        size={size}
        needsConnection
        {...secondaryAction}
      />
      <Button isWide size={size} needsConnection {...mainAction} />
    </Row>
  );
};

const styles = StyleSheet.create({
  buttons: { flex: 1 },
});

export default InvoiceFooter;
