import { calculateDistance } from '../../../../backend/domain/geometry';

const SAMPLE_DEGREES = 0.001;

/** Returns conversions between positions and feet east and north of `origin`, for distances within a property. */
export const createLocalFrame = origin => {
  const [originLng, originLat] = origin;
  const feetPerDegreeEast =
    calculateDistance(origin, [originLng + SAMPLE_DEGREES, originLat]) /
    SAMPLE_DEGREES;
  const feetPerDegreeNorth =
    calculateDistance(origin, [originLng, originLat + SAMPLE_DEGREES]) /
    SAMPLE_DEGREES;
  return {
    convertToFeet: ([lng, lat]) => [
      (lng - originLng) * feetPerDegreeEast,
      (lat - originLat) * feetPerDegreeNorth,
    ],
    convertToPosition: ([east, north]) => [
      originLng + east / feetPerDegreeEast,
      originLat + north / feetPerDegreeNorth,
    ],
  };
};
