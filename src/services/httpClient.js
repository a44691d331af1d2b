import axios from 'axios';
import { ApiError, createProblemError } from './ApiError.js';

export const REQUEST_TIMEOUT_MS = 15_000;

const TIMEOUT_CODE = 'ETIMEDOUT';

const isSuccess = ({ status }) => status >= 200 && status < 300;

// A captive portal or a proxy can answer with any status, so only the body
// identifies the API.
const isApiResponse = response => {
  if (response.status === 204) {
    return !response.headers['content-type']?.includes('html');
  }
  const isJson = typeof response.data === 'object' && response.data !== null;
  return isJson && (isSuccess(response) || Boolean(response.data.code));
};

/**
 * @param {object} options
 * @param {import('../platform/PlatformContext').Platform} options.platform
 * @param {() => string | null} options.getToken
 * @param {(error: ApiError) => Promise<void>} options.onSessionEnded
 * @param {import('axios').CreateAxiosDefaults} [options.axiosConfig]
 */
export const createHttpClient = ({
  platform,
  getToken,
  onSessionEnded,
  axiosConfig,
}) => {
  // The last command's `{ fingerprint, idempotencyKey }`, until it succeeds.
  let unconfirmedCommand = null;
  const client = axios.create({
    baseURL: platform.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
    validateStatus: () => true,
    ...axiosConfig,
  });

  const getAuthorizationHeaders = () =>
    getToken() ? { Authorization: `Bearer ${getToken()}` } : {};

  const fetchResponse = async ({ idempotencyKey, headers, ...config }) => {
    try {
      return await client.request({
        ...config,
        headers: {
          ...getAuthorizationHeaders(),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          ...headers,
        },
      });
    } catch (error) {
      throw new ApiError({
        kind: error.code === TIMEOUT_CODE ? 'timeout' : 'offline',
      });
    }
  };

  /** Takes an axios config plus `idempotencyKey`, and returns the body. */
  const sendRequest = async config => {
    const token = getToken();
    const response = await fetchResponse(config);
    if (!isApiResponse(response)) {
      throw new ApiError({ kind: 'offline' });
    }
    if (isSuccess(response)) {
      return response.status === 204 ? undefined : response.data;
    }
    const error = createProblemError({
      ...response.data,
      status: response.status,
    });
    const isTokenRejected =
      error.status === 401 && error.code !== 'invalid_credentials';
    if (isTokenRejected && token && token === getToken()) {
      await onSessionEnded(error);
    }
    throw error;
  };

  /**
   * An identical retry of the last command reuses its Idempotency-Key, and so
   * gets the first result. After another command it is a new request.
   */
  const sendCommand = async (method, url, data) => {
    const fingerprint = JSON.stringify([method, url, data]);
    if (unconfirmedCommand?.fingerprint !== fingerprint) {
      unconfirmedCommand = { fingerprint, idempotencyKey: platform.createId() };
    }
    const { idempotencyKey } = unconfirmedCommand;
    const result = await sendRequest({ method, url, data, idempotencyKey });
    unconfirmedCommand = null;
    return result;
  };

  return {
    sendRequest,
    sendCommand,
    getAuthorizationHeaders,
    getJson: (url, params) => sendRequest({ url, params }),
    buildUrl: (url, params) => client.getUri({ url, params }),
  };
};

/** @typedef {ReturnType<typeof createHttpClient>} HttpClient */
