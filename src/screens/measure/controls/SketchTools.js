import useDisclosure from '../../../hooks/useDisclosure';
import { isPlacingVertices } from '../editor/editorState';
import { TOOLS } from '../editor/tools';
import { useEditorDispatch, useEditorState } from '../EditorContext';
import RectangleSheet from '../sheets/RectangleSheet';
import MainToolButton from './MainToolButton';
import ToolButton from './ToolButton';
import useHistoryButtons from './useHistoryButtons';

const SketchTools = ({ tool }) => {
  const dispatch = useEditorDispatch();
  const isPlacing = useEditorState(isPlacingVertices);
  const { undoProps, redoProps } = useHistoryButtons();
  const rectangleSheet = useDisclosure();

  return (
    <>
      <ToolButton {...undoProps} />
      <ToolButton {...redoProps} />
      {TOOLS[tool].hasRectangle && (
        <ToolButton
          icon="vector-rectangle"
          label="Rectangle"
          onPress={rectangleSheet.open}
        />
      )}
      {isPlacing ? (
        <MainToolButton
          icon="crosshairs"
          label="Add point"
          onPress={() => dispatch({ type: 'placeVertexAtCrosshair' })}
        />
      ) : (
        <MainToolButton
          icon="restart"
          label="Redraw"
          onPress={() => dispatch({ type: 'clearSketch' })}
        />
      )}
      <RectangleSheet
        isVisible={rectangleSheet.isOpen}
        onClose={rectangleSheet.close}
        onSubmit={size => dispatch({ type: 'placeRectangle', ...size })}
      />
    </>
  );
};

export default SketchTools;
