import Geolocation from '@react-native-community/geolocation';

const PERMISSION_DENIED_CODE = 1;
const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 30000;

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

const requestPosition = ({ enableHighAccuracy }) =>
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
      {
        enableHighAccuracy,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });

// On Android high accuracy uses only GPS, which fails indoors and when the user
// has granted only approximate location.
const getCurrentPosition = async () => {
  const result = await requestPosition({ enableHighAccuracy: true });
  return result.status === 'unavailable'
    ? requestPosition({ enableHighAccuracy: false })
    : result;
};

export const location = { getCurrentPosition };
