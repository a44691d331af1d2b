import { useState } from 'react';
import { isInsidePolygon } from '../../../../backend/domain/intersections';
import { getPropertyPosition } from '../../../components/imagery/propertyPosition';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { usePlatform } from '../../../platform/PlatformContext';
import { useActions } from '../../../store';

/** Finds places on the map ("Here", address search), and saves the property's pin while it is being placed. */
const usePropertyLocator = (property, { showPosition }) => {
  const { location } = usePlatform();
  const { saveRecord } = useActions();
  const [isMovingPin, setIsMovingPin] = useState(false);
  const [userPosition, setUserPosition] = useState(null);
  // `locationStatus` is set when the search opens because "Here" failed.
  const [search, setSearch] = useState(null);
  const isLocating = isMovingPin || !getPropertyPosition(property);

  const startMovingPin = () => {
    setIsMovingPin(true);
    showPosition(getPropertyPosition(property));
  };

  const savePin = async ([lng, lat], placeId = null) => {
    const isOutsideLot =
      property.boundary &&
      !isInsidePolygon([lng, lat], property.boundary.coordinates);
    setIsMovingPin(false);
    await saveRecord('properties', {
      id: property.id,
      lat,
      lng,
      placeId,
      ...(isOutsideLot && { boundary: null, boundarySource: null }),
    });
  };

  const placeSelection = useAsyncAction(async ({ lat, lng, placeId }) => {
    setSearch(null);
    showPosition([lng, lat]);
    if (isLocating) {
      await savePin([lng, lat], placeId);
    }
  });

  const userLocation = useAsyncAction(async () => {
    const { status, lat, lng } = await location.getCurrentPosition();
    if (status === 'granted') {
      setUserPosition([lng, lat]);
      showPosition([lng, lat]);
    } else {
      setSearch({ locationStatus: status });
    }
  });

  return {
    isLocating,
    isMovingPin,
    isFindingUser: userLocation.isWorking,
    userPosition,
    search,
    savePin,
    startMovingPin,
    stopMovingPin: () => setIsMovingPin(false),
    selectPlace: placeSelection.runAction,
    showUserPosition: userLocation.runAction,
    openSearch: () => setSearch({}),
    closeSearch: () => setSearch(null),
  };
};

export default usePropertyLocator;
