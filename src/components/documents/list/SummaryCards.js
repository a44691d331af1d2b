import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../../constants/theme';
import { useIsOnline } from '../../../store';
import Card from '../../Card';
import ErrorNotice from '../../ErrorNotice';
import Row from '../../Row';
import Skeleton from '../../Skeleton';
import SummaryCard from '../../SummaryCard';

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
      isOnline && <ErrorNotice error={query.error} onRetry={query.refresh} />
    );
  }
  return (
    <Row align="stretch">
      {getCards(query.data).map(card => (
        <SummaryCard key={card.label} {...card} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.xs + spacing.xxs },
});

export default SummaryCards;
