const SEPARATOR_PATTERN = /[\s&+,.()"“”-]+/;

/** Returns the first letters of the first two words, in upper case. */
export const getInitials = name =>
  name
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');
