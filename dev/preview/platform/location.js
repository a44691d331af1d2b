const POSITION_TIMEOUT_MS = 15000;

const requestPosition = () =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: POSITION_TIMEOUT_MS,
    });
  });

export const location = {
  async getCurrentPosition() {
    try {
      const { coords } = await requestPosition();
      return { status: 'granted', lat: coords.latitude, lng: coords.longitude };
    } catch (error) {
      const isDenied = error.code === error.PERMISSION_DENIED;
      return { status: isDenied ? 'denied' : 'unavailable' };
    }
  },
};
