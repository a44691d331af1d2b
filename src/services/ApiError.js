const DEFAULT_MESSAGES = {
  offline: 'Needs connection. Check your signal and try again.',
  timeout: 'That took too long. Check your signal and try again.',
  server: 'Something went wrong on our end. Try again.',
  refused: 'That didn’t work.',
};

const TRANSIENT_STATUSES = [408, 429];

/** The failure of any API call. `message` is written for the user. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {'offline' | 'timeout' | 'server' | 'refused'} details.kind Only
   *   `refused` guarantees that the server did not apply the request.
   * @param {{ field: string, message: string }[]} [details.errors] With 422.
   * @param {object} [details.current] With 409, the stored record.
   */
  constructor({ kind, message, status, code, errors = [], current }) {
    super(message ?? DEFAULT_MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.isRetryable = kind !== 'refused';
    this.isConnectionError = kind === 'offline' || kind === 'timeout';
    this.status = status;
    this.code = code;
    this.errors = errors;
    this.current = current;
  }
}

/** @param {Partial<import('./apiTypes').components['schemas']['Problem']>} problem */
export const createProblemError = ({ status, code, detail, errors, current }) =>
  new ApiError({
    kind:
      status >= 500 || TRANSIENT_STATUSES.includes(status)
        ? 'server'
        : 'refused',
    message: detail,
    status,
    code,
    errors,
    current,
  });
