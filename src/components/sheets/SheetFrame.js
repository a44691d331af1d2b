import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  durations,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import useBackHandler from '../../hooks/useBackHandler';
import KeyboardSafeView from '../screen/KeyboardSafeView';
import DragIndicator from './DragIndicator';
import SheetContent from './SheetContent';
import { SheetPresenceContext } from './SheetPortal';

const HANDLE_HEIGHT = spacing.xl;

// Must exceed 0: on a resize, the library skips a move to position 0.
const TOP_GAP = spacing.lg;

const ANIMATION = { duration: durations.sheet };

/** The scrim and the sliding panel, which shrinks to stay above the keyboard. */
const SheetFrame = ({ onClose, isDraggable = true, ...contentProps }) => {
  const { isVisible, isTopmost, onHidden } = useContext(SheetPresenceContext);
  const { top } = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [availableHeight, setAvailableHeight] = useState(null);
  const scrimOpacity = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }));

  useBackHandler(isVisible, onClose);

  useEffect(() => {
    scrimOpacity.set(withTiming(isVisible ? opacities.scrim : 0, ANIMATION));
    if (isVisible) {
      return undefined;
    }
    sheetRef.current.forceClose();
    const timer = setTimeout(onHidden, durations.sheet);
    return () => clearTimeout(timer);
  }, [isVisible, onHidden, scrimOpacity]);

  return (
    <KeyboardSafeView
      role="dialog"
      aria-label={contentProps.title ?? 'Options'}
      aria-modal={isTopmost}
      accessibilityViewIsModal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <View
        style={[styles.column, { marginTop: top }]}
        onLayout={event =>
          setAvailableHeight(
            event.nativeEvent.layout.height - HANDLE_HEIGHT - TOP_GAP,
          )
        }
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          enablePanDownToClose={isDraggable}
          enableContentPanningGesture={false}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={() => isVisible && onClose()}
        >
          <BottomSheetView>
            <SheetContent
              maxHeight={availableHeight}
              onClose={onClose}
              {...contentProps}
            />
          </BottomSheetView>
        </BottomSheet>
      </View>
    </KeyboardSafeView>
  );
};

const SheetBackground = ({ style }) => (
  <View style={[style, styles.background]} />
);

const SheetHandle = () => (
  <View style={styles.handle}>
    <DragIndicator />
  </View>
);

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    pointerEvents: 'box-none',
  },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default SheetFrame;
