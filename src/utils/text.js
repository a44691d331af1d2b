const SEPARATOR_PATTERN = /[\s&+,.()"“”-]+/;

/** Returns the first letters of the first two words, in upper case. */
export const getInitials = name =>
  name
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');

/** Splits `18 Cedar Ct, Dublin, OH` into `18 Cedar Ct` and `Dublin, OH`. */
export const splitAddress = address => {
  const [street, ...localityParts] = address.split(',');
  return { street, locality: localityParts.join(',').trim() };
};
