import { AppText, Button } from '../../../components';
import { useEditorState } from '../EditorContext';
import PanelFrame from './PanelFrame';

const MINIMUM_PIN_ZOOM = 16;

const LocatePanel = ({ locator, onSkip }) => {
  const { center, zoom } = useEditorState(state => state.viewport);
  const isCloseEnough = zoom >= MINIMUM_PIN_ZOOM;

  return (
    <PanelFrame
      footer={
        <>
          {locator.isMovingPin ? (
            <Button
              variant="tonal"
              label="Cancel"
              onPress={locator.stopMovingPin}
            />
          ) : (
            <Button variant="tonal" label="Skip" onPress={onSkip} />
          )}
          <Button
            isWide
            label={isCloseEnough ? 'Drop pin here' : 'Zoom in to drop pin'}
            isDisabled={!isCloseEnough}
            onPress={() => locator.savePin(center)}
          />
        </>
      }
    >
      <AppText role="heading" variant="heading">
        {locator.isMovingPin ? 'Move the pin' : 'Find this property'}
      </AppText>
      <AppText color="textSecondary">
        Search for its address, or move the map until the pin is on the house.
        {!locator.isMovingPin && ' Skip to estimate without measuring.'}
      </AppText>
    </PanelFrame>
  );
};

export default LocatePanel;
