import axios from 'axios';
import { ApiError, createProblemError } from './ApiError.js';
import { createIdempotencyKeys } from './idempotencyKeys.js';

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
  const idempotencyKeys = createIdempotencyKeys(platform.createId);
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

  /** `identifyingData` is the part of the body that a retry repeats exactly. */
  const sendCommand = (method, url, data, identifyingData = data) =>
    idempotencyKeys.runWithKey(
      JSON.stringify([method, url, identifyingData]),
      idempotencyKey => sendRequest({ method, url, data, idempotencyKey }),
    );

  return {
    sendRequest,
    sendCommand,
    getAuthorizationHeaders,
    getJson: (url, params) => sendRequest({ url, params }),
    buildUrl: (url, params) => client.getUri({ url, params }),
  };
};

/** @typedef {ReturnType<typeof createHttpClient>} HttpClient */
