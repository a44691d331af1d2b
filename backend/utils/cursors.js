import { ValidationError } from '../domain/ValidationError.js';

export const encodeCursor = values =>
  Buffer.from(values.join(' ')).toString('base64url');

/** Returns the cursor's values as strings; `pattern` matches them, joined. */
export const decodeCursor = (cursor, pattern) => {
  const text = Buffer.from(cursor, 'base64url').toString();
  if (!pattern.test(text)) {
    throw new ValidationError(
      'cursor',
      'Use the nextCursor of an earlier page.',
    );
  }
  return text.split(' ');
};
