import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Touchable } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { usePendingChange } from '../../../store';
import { formatTimestamp } from '../../../utils/relativeTime';
import { getEntryRoute, NOTE_TYPES } from './timelineEntries';

const EVENT_ICONS = {
  draft: { icon: 'pencil', tone: 'neutral' },
  proposal_sent: { icon: 'send', tone: 'info' },
  proposal_viewed: { icon: 'eye', tone: 'accent' },
  proposal_accepted: { icon: 'check-decagram', tone: 'success' },
  proposal_declined: { icon: 'close-circle', tone: 'danger' },
  invoice_created: { icon: 'receipt-text-plus', tone: 'neutral' },
  invoice_sent: { icon: 'receipt-text', tone: 'info' },
  invoice_voided: { icon: 'cancel', tone: 'neutral' },
  payment_recorded: { icon: 'cash', tone: 'success' },
  payment_reversed: { icon: 'cash-refund', tone: 'warning' },
  payment_refunded: { icon: 'credit-card-refund', tone: 'warning' },
  payment_disputed: { icon: 'alert', tone: 'danger' },
  reminder_sent: { icon: 'bell', tone: 'info' },
  delivery_failed: { icon: 'email-alert', tone: 'danger' },
};

// Captures a document number, or an amount that opens the text.
const EMPHASIS_PATTERN = /(\b(?:P|INV)-\d+|^\D{1,4}[\d,]+\.\d{2})/;

const emphasizeText = text =>
  text.split(EMPHASIS_PATTERN).map((part, index) =>
    index % 2 === 1 ? (
      <AppText key={index} isBold>
        {part}
      </AppText>
    ) : (
      part
    ),
  );

const TimelineRow = ({ entry, onEditNote }) => {
  const navigation = useNavigation();
  const pendingChange = usePendingChange(entry.id);
  const noteType = NOTE_TYPES.find(({ value }) => value === entry.type);
  const documentRoute = getEntryRoute(entry);
  const Container = (noteType ? onEditNote : documentRoute) ? Touchable : View;
  const captions = [
    noteType?.label,
    formatTimestamp(entry.at),
    noteType && entry.userName,
    pendingChange && 'Not synced yet',
  ];

  const openEntry = () =>
    noteType ? onEditNote(entry) : navigation.navigate(...documentRoute);

  return (
    <Container onPress={openEntry} style={styles.row}>
      <Avatar
        icon={noteType?.icon ?? 'information'}
        tone="neutral"
        size={sizes.avatarSmall}
        {...EVENT_ICONS[entry.event]}
      />
      <View style={styles.texts}>
        <AppText>{noteType ? entry.text : emphasizeText(entry.text)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {captions.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});

export default TimelineRow;
