import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../../constants/theme';
import { useIsOnline } from '../../../store';
import Card from '../../Card';
import ErrorNotice from '../../ErrorNotice';
import Row from '../../Row';
import Skeleton from '../../Skeleton';
import SummaryCard from '../../SummaryCard';

const MAX_LARGE_VALUE_LENGTH = 8;

const SkeletonCard = () => (
  <Card style={styles.skeleton}>
    <Skeleton width="70%" height={spacing.md} />
    <Skeleton height={typography.amount.lineHeight} />
    <Skeleton width="50%" height={spacing.md} />
  </Card>
);

/** `query` comes from `useCachedQuery`, and `getCards(data)` returns the props of each SummaryCard. */
const SummaryCards = ({ query, getCards }) => {
  const isOnline = useIsOnline();
  if (query.isLoading) {
    return (
      <Row aria-hidden>
        <SkeletonCard />
        <SkeletonCard />
      </Row>
    );
  }
  if (!query.data) {
    // The offline banner already explains a missing summary.
    return (
      isOnline && (
        <ErrorNotice error={query.error} onRetry={query.reloadQuery} />
      )
    );
  }
  const cards = getCards(query.data);
  const isCompact = cards.some(
    ({ value }) => value.length > MAX_LARGE_VALUE_LENGTH,
  );
  return (
    <Row align="stretch">
      {cards.map(card => (
        <SummaryCard key={card.label} isCompact={isCompact} {...card} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.xs + spacing.xxs },
});

export default SummaryCards;
