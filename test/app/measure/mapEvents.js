import { act, fireEvent, screen } from '@testing-library/react-native';

/** The payload of `makeClickEventData` in MapView.java, or of `onPress` in RNMapsGoogleMapView.mm. */
export const createPressEvent = ([longitude, latitude], fields = {}) => ({
  nativeEvent: {
    coordinate: { latitude, longitude },
    position: { x: 540, y: 960 },
    action: 'press',
    ...fields,
  },
});

export const queryMapElements = testID =>
  screen.queryAllByTestId(testID, { includeHiddenElements: true });

export const getMapView = () => queryMapElements('map-view')[0];

export const fireMapEvent = (eventName, ...eventArguments) =>
  act(async () => {
    fireEvent(getMapView(), eventName, ...eventArguments);
  });
