import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import DragIndicator from '../../../components/sheets/DragIndicator';
import { spacing } from '../../../constants/theme';

const SWIPE_MIN_POINTS = 12;
const HIT_SLOP = { top: spacing.xxl };

/** A swipe sets the panel's size, and a tap toggles it. Screen readers use the list button instead. */
const PanelHandle = ({ isExpanded, onExpandedChange }) => {
  const startYRef = useRef(0);

  const endTouch = ({ nativeEvent }) => {
    const offset = nativeEvent.pageY - startYRef.current;
    onExpandedChange(
      Math.abs(offset) < SWIPE_MIN_POINTS ? !isExpanded : offset < 0,
    );
  };

  return (
    <View
      aria-hidden
      hitSlop={HIT_SLOP}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startYRef.current = nativeEvent.pageY;
      }}
      onResponderRelease={endTouch}
      style={styles.handle}
    >
      <DragIndicator />
    </View>
  );
};

const styles = StyleSheet.create({
  handle: {
    marginTop: -spacing.md,
    paddingVertical: spacing.sm,
    alignItems: 'center',
  },
});

export default PanelHandle;
