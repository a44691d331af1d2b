import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components';
import { applyOpacity } from '../../../components/imagery/shapeStyles';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme';

const DRAG_THRESHOLD_POINTS = 5;
const HALF_TARGET = sizes.touchTarget / 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const ICONS = {
  midpoint: { name: 'plus', size: sizes.swatch, color: 'onPrimary' },
  move: { name: 'cursor-move', size: sizes.iconSmall },
  rotate: { name: 'rotate-right', size: sizes.iconSmall },
};

const getAccessibilityLabel = ({ type, address }) => {
  if (!address) {
    return type === 'move' ? 'Drag to move' : 'Drag to rotate';
  }
  const suffix =
    address.pathIndex > 0 ? ` of cut-out ${address.pathIndex}` : '';
  return type === 'vertex'
    ? `Point ${address.vertexIndex + 1}${suffix}`
    : `Insert a point after point ${address.vertexIndex}${suffix}`;
};

/**
 * A view above the map that takes a touch at once, where a map marker needs a
 * long press. `onGrab` receives the touched point on the map, and `onDragMove`
 * the offset from it, so a handle never jumps under the finger.
 */
const DragHandle = ({
  handle,
  isSelected,
  onGrab,
  onTap,
  onDragStart,
  onDragMove,
  onDragEnd,
  onDragCancel,
}) => {
  const touchRef = useRef(null);
  const [left, top] = handle.point.map(value => value - HALF_TARGET);

  const startTouch = ({
    nativeEvent: { pageX, pageY, locationX, locationY },
  }) => {
    touchRef.current = { pageX, pageY, isDragging: false };
    onGrab([left + locationX, top + locationY]);
  };

  const moveTouch = ({ nativeEvent: { pageX, pageY } }) => {
    const touch = touchRef.current;
    const offset = [pageX - touch.pageX, pageY - touch.pageY];
    if (!touch.isDragging && Math.hypot(...offset) >= DRAG_THRESHOLD_POINTS) {
      touch.isDragging = true;
      onDragStart();
    }
    if (touch.isDragging) {
      onDragMove(offset);
    }
  };

  const activateHandle = () => {
    onGrab(handle.point);
    onTap();
  };

  return (
    <View
      accessible
      role="button"
      aria-label={getAccessibilityLabel(handle)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={activateHandle}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={() =>
        touchRef.current.isDragging ? onDragEnd() : onTap()
      }
      onResponderTerminate={onDragCancel}
      style={[styles.target, { left, top }]}
    >
      <View
        style={[
          styles.dot,
          styles[handle.address ? handle.type : 'transform'],
          isSelected && styles.selected,
        ]}
      >
        {ICONS[handle.type] && <Icon {...ICONS[handle.type]} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  dot: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  vertex: {
    width: spacing.lg,
    borderWidth: spacing.xxs,
    borderColor: colors.primaryDark,
    backgroundColor: colors.card,
  },
  midpoint: {
    width: spacing.lg,
    backgroundColor: applyOpacity(colors.scrim, 0.75),
  },
  transform: {
    width: sizes.iconLarge,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  selected: {
    width: spacing.xxl,
    borderWidth: spacing.xs,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
});

export default DragHandle;
