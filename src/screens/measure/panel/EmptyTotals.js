import { StyleSheet } from 'react-native';
import { AppText, Avatar, Stack } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../store';
import useMeasureLayout from '../hooks/useMeasureLayout';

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
  empty: { flexGrow: 1, justifyContent: 'center' },
});

export default EmptyTotals;
