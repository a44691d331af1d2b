import { useContext } from 'react';
import { AppText, Button } from '../../../components';
import { useIsOnline } from '../../../store';
import { isPlacingVertices } from '../editor/editorState';
import { TOOLS } from '../editor/tools';
import { EditorContext, useEditorState } from '../EditorContext';
import LabelPicker from './LabelPicker';
import PanelFrame from './PanelFrame';
import Readout from './Readout';

const SketchPanel = ({ tool, onCancel, onLotLineSaved }) => {
  const { store, dispatch } = useContext(EditorContext);
  const isOnline = useIsOnline();
  const label = useEditorState(state => state.labelByTool[tool]);
  const isPlacing = useEditorState(isPlacingVertices);
  const { kind, title, hint, closedHint } = TOOLS[tool];
  const lotFinishLabel = isOnline ? 'Save and measure' : 'Save lot line';

  const finishSketch = () => {
    dispatch({ type: 'finishSketch' });
    const { sketch, lot } = store.getState();
    if (tool === 'lot' && sketch === null) {
      onLotLineSaved(lot);
    }
  };

  return (
    <PanelFrame
      footer={
        <>
          <Button
            variant="tonal"
            label="Cancel"
            onPress={() => {
              onCancel();
            }}
          />
          <Button
            isWide
            label={tool === 'lot' ? lotFinishLabel : 'Finish'}
            onPress={finishSketch}
          />
        </>
      }
    >
      <Readout
        title={title}
        placeholder="Tap the map, or aim and add a point."
      />
      {label ? (
        <LabelPicker
          kind={kind}
          value={label}
          onChange={nextLabel =>
            dispatch({ type: 'setSketchLabel', label: nextLabel })
          }
        />
      ) : (
        <AppText>{isPlacing ? hint : closedHint}</AppText>
      )}
    </PanelFrame>
  );
};

export default SketchPanel;
