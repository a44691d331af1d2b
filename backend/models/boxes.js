/** Returns the PostgreSQL `box` literal of geographic bounds. */
export const formatBox = ({ west, south, east, north }) =>
  `(${west},${south}),(${east},${north})`;
