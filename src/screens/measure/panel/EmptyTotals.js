import { StyleSheet } from 'react-native';
import { AppText, Avatar, Row, Skeleton, Stack } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import useMeasureLayout from '../hooks/useMeasureLayout';

const SKELETON_WIDTHS = ['30%', '34%', '46%'];

export const TotalsSkeleton = () => (
  <Stack gap={spacing.lg} style={styles.skeleton}>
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
  return (
    <Stack gap={spacing.xs} align="center" style={styles.empty}>
      {!isPanelCompact && <Avatar icon="ruler-square" size={sizes.thumbnail} />}
      <AppText variant="heading" align="center">
        Nothing measured yet
      </AppText>
      <AppText color="textSecondary" align="center">
        Auto-measure finds the turf, beds and hardscape. Or draw an area or a
        line yourself.
      </AppText>
    </Stack>
  );
};

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.md },
  empty: { flexGrow: 1, justifyContent: 'center' },
});

export default EmptyTotals;
