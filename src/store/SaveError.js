/** A change could not be stored on the phone. `message` is for the user. */
export class SaveError extends Error {
  name = 'SaveError';
  isRetryable = true;
}
