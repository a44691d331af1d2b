/** A refusal that becomes a problem document. `detail` is shown to the user. */
export class HttpError extends Error {
  name = 'HttpError';

  /** @param {{ current?: object, retryAfterSeconds?: number }} [options] */
  constructor(status, code, detail, { current, retryAfterSeconds } = {}) {
    super(detail);
    Object.assign(this, { status, code, current, retryAfterSeconds });
  }
}

export const createNotFoundError = (recordName, code = 'not_found') =>
  new HttpError(404, code, `This ${recordName} no longer exists.`);

export const createBusyError = () =>
  new HttpError(
    503,
    'server_busy',
    'The server is busy. Try again in a moment.',
    {
      retryAfterSeconds: 5,
    },
  );
