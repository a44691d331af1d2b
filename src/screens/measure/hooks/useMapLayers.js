import { useMemo, useState } from 'react';
import { formatImageryCredit } from '../../../components/imagery/imageryCredit';
import {
  useImageryAccess,
  useImageryCoverage,
} from '../../../components/imagery/imageryQueries';
import { getPropertyPosition } from '../../../components/imagery/propertyPosition';
import useSavedAerial from '../../../components/imagery/useSavedAerial';
import { useApi, useIsOnline } from '../../../store';
import { useEditorState } from '../EditorContext';
import { getSitePositions } from '../map/cameras';
import { resolveLayer } from '../map/layers';

/** Chooses what the map shows, and keeps the property's aerial image on the phone. */
const useMapLayers = property => {
  const api = useApi();
  const isOnline = useIsOnline();
  const [preferredLayer, setPreferredLayer] = useState('aerial');
  const [isSatelliteAvailable, setIsSatelliteAvailable] = useState(true);
  const [isCanopyVisible, setIsCanopyVisible] = useState(true);

  const position = getPropertyPosition(property);
  const { token } = useImageryAccess();
  const { imageryMetadata, isLoading } = useImageryCoverage(position);
  const [shapes, boundary] = useEditorState(state => [
    state.shapes,
    state.lot.boundary,
  ]);
  const sitePositions = useMemo(
    () => getSitePositions({ shapes, boundary }),
    [shapes, boundary],
  );
  const savedAerial = useSavedAerial(
    property,
    imageryMetadata && sitePositions,
  );

  // Imagery counts as available until it is known not to be, so that no notice flashes.
  const availability = {
    aerial: isOnline
      ? !position || isLoading || imageryMetadata !== null
      : savedAerial.isLoading || savedAerial.image !== null,
    satellite: isOnline && isSatelliteAvailable,
    map: true,
  };
  const { layer, isImageryUnavailable } = resolveLayer(
    preferredLayer,
    availability,
  );
  const isAerial = layer === 'aerial';

  return {
    layer,
    availability,
    isImageryUnavailable,
    isCanopyVisible,
    credit: imageryMetadata && formatImageryCredit(imageryMetadata),
    tileUrlTemplate:
      isAerial && isOnline && token ? api.getImageryTileTemplate(token) : null,
    savedImage: isAerial && !isOnline ? savedAerial.image : null,
    setPreferredLayer,
    setIsSatelliteAvailable,
    setIsCanopyVisible,
  };
};

export default useMapLayers;
