import { getSelectedShape } from '../editor/editorState';
import { useEditorDispatch, useEditorState } from '../EditorContext';
import ToolButton from './ToolButton';

const ShapeTools = ({ onStartSketch }) => {
  const dispatch = useEditorDispatch();
  const isTransforming = useEditorState(state => state.isTransforming);
  const isArea = useEditorState(
    state => getSelectedShape(state)?.geometry.type === 'Polygon',
  );
  return (
    <>
      <ToolButton
        icon={isTransforming ? 'vector-square-edit' : 'cursor-move'}
        label={isTransforming ? 'Points' : 'Move'}
        isActive={isTransforming}
        onPress={() => dispatch({ type: 'toggleTransform' })}
      />
      <ToolButton
        icon="vector-curve"
        label="Smooth"
        onPress={() => dispatch({ type: 'smoothShape' })}
      />
      {isArea && (
        <ToolButton
          icon="arrow-split-vertical"
          label="Split"
          onPress={() => onStartSketch('split')}
        />
      )}
      {isArea && (
        <ToolButton
          icon="content-cut"
          label="Cut out"
          onPress={() => onStartSketch('cutOut')}
        />
      )}
    </>
  );
};

export default ShapeTools;
