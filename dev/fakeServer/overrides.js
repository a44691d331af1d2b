import { HttpError } from '../../backend/utils/HttpError.js';

/**
 * @typedef {object} Override
 * @property {number} [times] How many requests it applies to. Defaults to all.
 * @property {number} [delayMs]
 * @property {() => Promise<unknown>} [beforeHandling] Awaited first.
 * @property {boolean} [dropsRequest] Closes the connection at once.
 * @property {boolean} [dropsResponse] Handles the request, then closes the connection.
 * @property {string | true} [html] Answers as a captive portal does.
 * @property {object} [body] Answers with this JSON.
 * @property {number} [status] Without `html` or `body`, answers with a problem
 *   document that has the override's `code`, `detail`, `errors` and `current`.
 */

const PORTAL_PAGE =
  '<!doctype html><title>Wi-Fi</title><h1>Accept the terms to connect</h1>';

/** Converts `POST /invoices/:id/void` or `*` to a regular expression. */
const compileRoute = route =>
  new RegExp(`^${route.replace(/:\w+/g, '[^/]+').replaceAll('*', '.*')}$`);

const waitForDelay = (delayMs, response) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, delayMs);
    response.once('close', () => clearTimeout(timer));
  });

const createRefusal = ({
  status,
  code = 'overridden',
  detail,
  errors,
  current,
}) => {
  const message =
    detail ??
    errors?.[0].message ??
    'Something went wrong on the server. Try again.';
  return Object.assign(new HttpError(status, code, message, { current }), {
    fieldErrors: errors,
  });
};

export const createOverrides = () => {
  const overrides = new Set();

  /**
   * @param {Override} override
   * @returns {() => void} Removes the override.
   */
  const overrideRoute = (route, override) => {
    const entry = {
      times: Infinity,
      ...override,
      pattern: compileRoute(route),
    };
    overrides.add(entry);
    return () => overrides.delete(entry);
  };

  const applyOverrides = async (request, response, next) => {
    const override = [...overrides].findLast(
      ({ pattern, times }) =>
        times > 0 && pattern.test(`${request.method} ${request.path}`),
    );
    if (!override) {
      return next();
    }
    override.times -= 1;
    await override.beforeHandling?.();
    if (override.delayMs) {
      await waitForDelay(override.delayMs, response);
    }
    if (override.dropsRequest) {
      return response.destroy();
    }
    if (override.html) {
      return response
        .status(override.status ?? 200)
        .send(override.html === true ? PORTAL_PAGE : override.html);
    }
    if (override.body) {
      return response.status(override.status ?? 200).json(override.body);
    }
    if (override.dropsResponse) {
      response.end = () => response.destroy();
    }
    return next(override.status && createRefusal(override));
  };

  return { overrideRoute, applyOverrides };
};
