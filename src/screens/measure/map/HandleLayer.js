import isEqual from 'fast-deep-equal';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { unprojectFromScreen } from '../../../utils/viewport';
import { getEditableOutline, isPlacingVertices } from '../editor/editorState';
import { useEditorDispatch, useEditorState } from '../EditorContext';
import {
  addVectors,
  findMinimum,
  getPlanarDistance,
} from '../geometry/vectors';
import DragHandle from './DragHandle';
import {
  layOutMidpointHandles,
  layOutTransformHandles,
  layOutVertexHandles,
} from './overlayLayout';

const selectHandleState = state => ({
  outline: getEditableOutline(state),
  viewport: state.viewport,
  selectedVertex: state.selectedVertex,
  isPlacing: isPlacingVertices(state),
  isTransforming: state.isTransforming,
  isDragging: state.drag !== null,
});

const layOutHandles = ({ outline, viewport, isPlacing, isTransforming }) => {
  if (!outline) {
    return [];
  }
  if (isTransforming) {
    return layOutTransformHandles(outline, viewport);
  }
  const midpoints = isPlacing ? [] : layOutMidpointHandles(outline, viewport);
  return [...midpoints, ...layOutVertexHandles(outline, viewport)];
};

/** During a drag the handles are invisible but stay mounted, because one of them owns the touch. */
const HandleLayer = () => {
  const dispatch = useEditorDispatch();
  const handleState = useEditorState(selectHandleState);
  const { viewport, selectedVertex, isPlacing, isDragging } = handleState;
  const handles = layOutHandles(handleState);
  const grabRef = useRef(null);

  // Touch targets overlap, so the nearest handle takes the gesture, not the topmost.
  const grabNearestHandle = point => {
    grabRef.current = {
      point,
      handle: findMinimum(handles, handle =>
        getPlanarDistance(handle.point, point),
      ),
    };
  };

  // While drawing, a tap beside a vertex places the next one.
  const tapHandle = () => {
    const { point, handle } = grabRef.current;
    dispatch(
      isPlacing
        ? { type: 'pressMap', position: unprojectFromScreen(viewport, point) }
        : { type: 'pressHandle', handle },
    );
  };

  const moveHandle = offset =>
    dispatch({
      type: 'moveDrag',
      position: unprojectFromScreen(
        viewport,
        addVectors(grabRef.current.handle.point, offset),
      ),
    });

  return (
    <View
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isDragging && styles.invisible,
      ]}
    >
      {handles.map(handle => (
        <DragHandle
          key={handle.key}
          handle={handle}
          isSelected={
            handle.type === 'vertex' && isEqual(handle.address, selectedVertex)
          }
          onGrab={grabNearestHandle}
          onTap={tapHandle}
          onDragStart={() =>
            dispatch({ type: 'startDrag', handle: grabRef.current.handle })
          }
          onDragMove={moveHandle}
          onDragEnd={() => dispatch({ type: 'endDrag' })}
          onDragCancel={() => dispatch({ type: 'cancelDrag' })}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  invisible: { opacity: 0 },
});

export default memo(HandleLayer);
