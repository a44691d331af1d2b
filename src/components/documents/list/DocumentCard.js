import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import AppText from '../../AppText';
import Card from '../../Card';
import Row from '../../Row';
import Stack from '../../Stack';
import StatusChip from '../../StatusChip';

/** A proposal or invoice in a list. `amount` is formatted text. */
const DocumentCard = ({
  leading = null,
  title,
  caption,
  amount,
  status,
  onPress,
}) => (
  <Card onPress={onPress} style={styles.card}>
    {leading}
    <Stack gap={spacing.xxs} style={styles.flexible}>
      <Row gap={spacing.sm} align="flex-start">
        <AppText variant="rowTitle" numberOfLines={2} style={styles.flexible}>
          {title}
        </AppText>
        <AppText variant="rowTitle" isBold>
          {amount}
        </AppText>
      </Row>
      <Row gap={spacing.sm}>
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.flexible}
        >
          {caption}
        </AppText>
        <StatusChip status={status} />
      </Row>
    </Stack>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  flexible: { flex: 1 },
});

export default DocumentCard;
