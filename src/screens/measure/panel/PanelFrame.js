import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../../components';
import {
  colors,
  durations,
  radii,
  shadows,
  spacing,
} from '../../../constants/theme';
import useMeasureLayout from '../hooks/useMeasureLayout';

const EXPANDED_HEIGHT_FRACTION = 0.75;
const ANIMATION = { duration: durations.sheet };

const BottomPanel = ({ height, style, children }) => {
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, ANIMATION),
  }));
  return (
    <Animated.View
      role="region"
      aria-label="Measurements"
      style={[styles.panel, styles.bottomPanel, style, heightStyle]}
    >
      {children}
    </Animated.View>
  );
};

/** The panel below or beside the map. With `isScrollable` off, the children scroll by themselves. */
const PanelFrame = ({
  footer,
  isExpanded = false,
  isScrollable = true,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { hasSidePanel, panelWidth, panelHeight } = useMeasureLayout();
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  const content = (
    <>
      {isScrollable ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <Row gap={spacing.sm} style={styles.footer}>
        {footer}
      </Row>
    </>
  );

  return hasSidePanel ? (
    <View
      role="region"
      aria-label="Measurements"
      style={[
        styles.panel,
        styles.sidePanel,
        {
          width: panelWidth,
          borderTopWidth: insets.top,
          paddingRight: insets.right,
          paddingBottom,
        },
      ]}
    >
      {content}
    </View>
  ) : (
    <BottomPanel
      height={
        isExpanded ? windowHeight * EXPANDED_HEIGHT_FRACTION : panelHeight
      }
      style={{ paddingBottom }}
    >
      {content}
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.card, ...shadows.bar },
  // The top border lies behind the status bar, whose text is white.
  sidePanel: { paddingTop: spacing.lg, borderTopColor: colors.scrim },
  bottomPanel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

export default PanelFrame;
