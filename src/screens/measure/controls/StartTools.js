import { useIsOnline } from '../../../store';
import { getGroundShapes } from '../editor/editorState';
import { useEditorState } from '../EditorContext';
import MainToolButton from './MainToolButton';
import ToolButton from './ToolButton';

const OFFLINE_PROPS = {
  icon: 'cloud-off-outline',
  caption: 'Needs connection',
  color: 'textSecondary',
};

const StartTools = ({ onAutoMeasure, onStartSketch }) => {
  const isOnline = useIsOnline();
  const hasArea = useEditorState(state =>
    getGroundShapes(state).some(({ geometry }) => geometry.type === 'Polygon'),
  );
  return (
    <>
      <MainToolButton
        icon="auto-fix"
        label="Auto-measure"
        onPress={onAutoMeasure}
        {...(!isOnline && OFFLINE_PROPS)}
      />
      <ToolButton
        icon="vector-polygon"
        label="Area"
        onPress={() => onStartSketch('area')}
      />
      <ToolButton
        icon="vector-polyline"
        label="Line"
        onPress={() => onStartSketch('line')}
      />
      <ToolButton
        icon="content-cut"
        label="Cut out"
        isDisabled={!hasArea}
        onPress={() => onStartSketch('cutOut')}
      />
    </>
  );
};

export default StartTools;
