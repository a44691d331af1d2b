import { ValidationError } from '../../backend/domain/ValidationError';
import { ApiError } from '../services/ApiError';
import { SaveError } from '../store/SaveError';

const hasUserMessage = error =>
  [ApiError, SaveError, ValidationError].some(
    ErrorClass => error instanceof ErrorClass,
  );

export const getErrorMessage = error =>
  hasUserMessage(error) ? error.message : 'Something went wrong. Try again.';

export const isRetryable = error =>
  !hasUserMessage(error) || Boolean(error.isRetryable);

/** Keeps a programming error visible to developers after the UI has handled it. */
export const logUnexpectedError = error => {
  if (!hasUserMessage(error)) {
    // eslint-disable-next-line no-console
    console.error(error);
  }
};
