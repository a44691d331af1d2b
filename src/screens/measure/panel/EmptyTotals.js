import { StyleSheet } from 'react-native';
import { AppText, Avatar, Row, Skeleton, Stack } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../store';
import useMeasureLayout from '../hooks/useMeasureLayout';

const SKELETON_WIDTHS = ['30%', '34%', '46%', '38%'];

export const TotalsSkeleton = () => (
  <Stack gap={spacing.sm} style={styles.skeleton}>
    {SKELETON_WIDTHS.map(width => (
      <Row key={width} justify="space-between">
        <Skeleton width={width} height={spacing.lg} />
        <Skeleton width="28%" height={spacing.lg} />
      </Row>
    ))}
  </Stack>
);

const EmptyTotals = () => {
  const { isPanelCompact } = useMeasureLayout();
  const isOnline = useIsOnline();
  return (
    <Stack gap={spacing.xs} align="center" style={styles.empty}>
      {!isPanelCompact && <Avatar icon="ruler-square" size={sizes.thumbnail} />}
      <AppText variant="heading" align="center">
        Nothing measured yet
      </AppText>
      <AppText color="textSecondary" align="center">
        {isOnline
          ? 'Tap Auto-measure to find the turf, beds and hardscape, or draw them yourself.'
          : 'Tap Area or Line, then tap the corners on the map.'}
      </AppText>
    </Stack>
  );
};

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, justifyContent: 'space-evenly' },
  empty: { flexGrow: 1, justifyContent: 'center' },
});

export default EmptyTotals;
