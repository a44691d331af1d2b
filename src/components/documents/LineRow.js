import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../backend/domain/formatting';
import { formatLinePricing } from '../../../backend/domain/lineItems';
import { isLineCounted } from '../../../backend/domain/pricing';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Row from '../Row';
import Touchable from '../Touchable';

/** A line as the client reads it. `children` go underneath. */
const LineRow = ({ line, currency, onPress, children = null }) => {
  const Container = onPress ? Touchable : View;
  const isCounted = isLineCounted(line);

  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <Row gap={0} align="flex-start" justify="flex-end" isWrapping>
        <AppText variant="rowTitle" style={styles.description}>
          {line.description}
        </AppText>
        <AppText
          variant="rowTitle"
          isBold={isCounted}
          color={isCounted ? 'text' : 'textMuted'}
        >
          {formatMoney(line.lineTotal, currency)}
        </AppText>
      </Row>
      <Row justify="space-between" gap={spacing.xs} isWrapping>
        <AppText color="textSecondary">
          {formatLinePricing(line, currency)}
        </AppText>
        {line.isOptional && (
          <Badge
            label={line.isSelected ? 'Client added' : 'Optional'}
            tone={line.isSelected ? 'success' : 'neutral'}
            style={styles.badge}
          />
        )}
      </Row>
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  description: { flexGrow: 1, flexBasis: '60%', paddingRight: spacing.md },
  badge: { paddingVertical: spacing.xxs },
});

export default LineRow;
