// SQLSTATEs: connection exception, insufficient resources, lock timeout, shutdown.
const UNAVAILABLE_SQL_STATE = /^(08...|53...|55P03|57P0.)$/;
const SOCKET_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
const CONNECTION_SYSTEM_CALLS = ['connect', 'getaddrinfo'];
// pg gives these errors no code, and knex prefixes the message with the SQL.
const LOST_CONNECTION_MESSAGE =
  /(Connection terminated( unexpectedly)?|is not queryable)$/;

/** Whether `error` is a database outage, after which a retry can succeed. */
export const isDatabaseUnavailable = error =>
  UNAVAILABLE_SQL_STATE.test(error.code) ||
  SOCKET_ERROR_CODE.test(error.code) ||
  CONNECTION_SYSTEM_CALLS.includes(error.syscall) ||
  LOST_CONNECTION_MESSAGE.test(error.message) ||
  error.name === 'KnexTimeoutError';
