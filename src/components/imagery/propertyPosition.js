/** Returns `[lng, lat]`, or null if `property` is undefined or not located. */
export const getPropertyPosition = property =>
  Number.isFinite(property?.lat) && Number.isFinite(property.lng)
    ? [property.lng, property.lat]
    : null;
