import { StyleSheet } from 'react-native';
import { STATUS_NAMES } from '../../../../backend/domain/statuses';
import { AppText, Avatar, Card, Row, Stack } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { formatShortDate, formatTimestamp } from '../../../utils/relativeTime';

const STATUS_ICONS = {
  draft: { icon: 'pencil', tone: 'neutral' },
  sent: { icon: 'send', tone: 'info' },
  viewed: { icon: 'eye', tone: 'accent' },
  accepted: { icon: 'check-decagram', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'danger' },
  expired: { icon: 'clock-outline', tone: 'neutral' },
  replaced: { icon: 'file-replace', tone: 'neutral' },
};

const getEntryTitle = (status, { acceptedName, declineReason }) =>
  ({
    draft: 'Draft created',
    sent: 'Sent to the client',
    viewed: 'Viewed by the client',
    accepted: acceptedName && `Accepted by ${acceptedName}`,
    declined: declineReason && `Declined: “${declineReason}”`,
  })[status] || STATUS_NAMES[status];

// Expiry and replacement are derived, so the stored history has no entry for them.
const listEntries = ({ statusHistory, validUntil }, status) =>
  [
    ...statusHistory
      .filter(entry => entry.status !== 'expired')
      .map(entry => ({ ...entry, caption: formatTimestamp(entry.at) })),
    status === 'expired' && {
      status,
      caption: `After ${formatShortDate(validUntil)}`,
    },
    status === 'replaced' && { status, caption: 'A newer revision was sent' },
  ]
    .filter(Boolean)
    .reverse();

/** `status` is the proposal's display status. */
const StatusHistory = ({ proposal, status }) => (
  <Card variant="rows">
    {listEntries(proposal, status).map(entry => (
      <Row key={entry.status} accessible align="flex-start" style={styles.row}>
        <Avatar size={sizes.avatarSmall} {...STATUS_ICONS[entry.status]} />
        <Stack gap={0} style={styles.texts}>
          <AppText>{getEntryTitle(entry.status, proposal)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {entry.caption}
          </AppText>
        </Stack>
      </Row>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { flex: 1 },
});

export default StatusHistory;
