import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { formatTimeAgo } from '../../utils/relativeTime';
import AppText from '../AppText';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';

/** The state of the document's last email. A failed one offers `onResend`. */
const DeliveryNotice = ({ document, onResend }) => {
  const { deliveryStatus, recipientEmail, sentAt } = document;
  if (!deliveryStatus) {
    return null;
  }
  if (deliveryStatus === 'failed') {
    return (
      <Notice
        variant="error"
        title="Email not delivered."
        message={`Check that ${recipientEmail} is right.`}
        actionLabel="Resend"
        onAction={onResend}
      />
    );
  }
  const isQueued = deliveryStatus === 'queued';
  return (
    <Row aria-live="polite" gap={spacing.sm} style={styles.row}>
      <Icon
        name={isQueued ? 'email-fast-outline' : 'email-check-outline'}
        size={sizes.iconSmall}
        color="primary"
      />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {isQueued
          ? `Sending to ${recipientEmail}…`
          : `Emailed to ${recipientEmail}, ${formatTimeAgo(sentAt)}`}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});

export default DeliveryNotice;
