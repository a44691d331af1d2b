/** Sources write 0, 0 for a position that they do not know. */
export const isValidPosition = ({ lat, lng }) =>
  Number.isFinite(lat) &&
  Number.isFinite(lng) &&
  Math.abs(lat) <= 85 &&
  Math.abs(lng) <= 180 &&
  !(lat === 0 && lng === 0);
