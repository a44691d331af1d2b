import { useEditorDispatch, useEditorState } from '../EditorContext';
import MainToolButton from './MainToolButton';
import MeasuringProgress from './MeasuringProgress';
import ShapeTools from './ShapeTools';
import SketchTools from './SketchTools';
import StartTools from './StartTools';
import ToolButton from './ToolButton';

/** The buttons that apply to what is being edited. */
const Toolbar = ({ autoMeasure, onStartSketch }) => {
  const dispatch = useEditorDispatch();
  const tool = useEditorState(state => state.sketch?.tool);
  const hasSelectedShape = useEditorState(state => state.selectedId !== null);
  const hasSelectedVertex = useEditorState(
    state => state.selectedVertex !== null,
  );

  if (autoMeasure.isMeasuring) {
    return <MeasuringProgress onCancel={autoMeasure.resetMeasuring} />;
  }
  if (hasSelectedVertex) {
    return (
      <>
        <MainToolButton
          icon="minus-circle-outline"
          label="Delete point"
          color="error"
          onPress={() => dispatch({ type: 'deleteVertex' })}
        />
        <ToolButton
          icon="check"
          label="Keep"
          onPress={() => dispatch({ type: 'deselectVertex' })}
        />
      </>
    );
  }
  if (tool) {
    return <SketchTools tool={tool} />;
  }
  return hasSelectedShape ? (
    <ShapeTools onStartSketch={onStartSketch} />
  ) : (
    <StartTools
      onAutoMeasure={() => autoMeasure.startMeasuring()}
      onStartSketch={onStartSketch}
    />
  );
};

export default Toolbar;
