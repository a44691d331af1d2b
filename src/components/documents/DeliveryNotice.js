import { formatTimeAgo } from '../../utils/relativeTime';
import Notice from '../Notice';

const getNoticeProps = ({ deliveryStatus, recipientEmail, sentAt }) => {
  switch (deliveryStatus) {
    case 'queued':
      return {
        icon: 'email-fast-outline',
        message: `Sending to ${recipientEmail}…`,
      };
    case 'failed':
      return {
        variant: 'error',
        title: 'Email not delivered.',
        message: `Check that ${recipientEmail} is right.`,
      };
    default:
      return {
        icon: 'email-check-outline',
        message: `Emailed to ${recipientEmail}, ${formatTimeAgo(sentAt)}`,
      };
  }
};

/** The state of the document's last email. A failed one offers `onResend`. */
const DeliveryNotice = ({ document, onResend }) =>
  document.deliveryStatus ? (
    <Notice
      {...getNoticeProps(document)}
      actionLabel="Resend"
      onAction={document.deliveryStatus === 'failed' ? onResend : undefined}
    />
  ) : null;

export default DeliveryNotice;
