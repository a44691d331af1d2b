const SEPARATOR_PATTERN = /[\s&+,.()"“”-]+/;
const MINOR_WORDS = ['and', 'at', 'of', 'the'];

/** Returns the first letters of the first two significant words, in upper case. */
export const getInitials = name =>
  name
    .split(SEPARATOR_PATTERN)
    .filter(word => word && !MINOR_WORDS.includes(word.toLowerCase()))
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');
