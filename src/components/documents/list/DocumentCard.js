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
      <Row gap={0} align="flex-start" isWrapping>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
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
  // An amount that would take more than half of the row wraps under the title.
  title: { flexGrow: 1, flexBasis: '50%', paddingRight: spacing.sm },
});

export default DocumentCard;
