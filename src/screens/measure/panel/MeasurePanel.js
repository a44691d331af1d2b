import { getSelectedShape } from '../editor/editorState';
import { useEditorState } from '../EditorContext';
import useToolExit from '../hooks/useToolExit';
import LocatePanel from './LocatePanel';
import ShapePanel from './ShapePanel';
import SketchPanel from './SketchPanel';
import TotalsPanel from './TotalsPanel';

const MeasurePanel = ({
  propertyId,
  locator,
  autoMeasure,
  estimateAction,
  onAdjustLot,
}) => {
  const tool = useEditorState(state => state.sketch?.tool);
  const selectedShape = useEditorState(getSelectedShape);
  const closeTool = useToolExit(locator);

  if (locator.isLocating) {
    return <LocatePanel locator={locator} onSkip={estimateAction.onPress} />;
  }
  if (tool) {
    return (
      <SketchPanel
        tool={tool}
        onCancel={closeTool}
        onLotLineSaved={autoMeasure.startMeasuring}
      />
    );
  }
  if (selectedShape) {
    return <ShapePanel shape={selectedShape} propertyId={propertyId} />;
  }
  return (
    <TotalsPanel
      isMeasuring={autoMeasure.isMeasuring}
      estimateAction={estimateAction}
      onAdjustLot={onAdjustLot}
    />
  );
};

export default MeasurePanel;
