import Geolocation from '@react-native-community/geolocation';

const PERMISSION_DENIED_CODE = 1;
const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15000,
  maximumAge: 30000,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

const getCurrentPosition = () =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          lat: coords.latitude,
          lng: coords.longitude,
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      POSITION_OPTIONS,
    );
  });

export const location = { getCurrentPosition };
