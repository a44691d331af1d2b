import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { waitUntil } from '../operations/support/waitUntil.js';

const REQUEST_TIMEOUT_MS = 60_000;
export const RETRY_OPTIONS = { timeoutMs: 180_000, intervalMs: 1_000 };

/**
 * Acts as the app behind a load balancer: it alternates between the servers,
 * and repeats a request with its Idempotency-Key after a 5xx or no answer.
 */
export const createRetryingClient = (servers, token) => {
  const outcomeCounts = {};
  let attemptCount = 0;

  const sendAttempt = async ({ method, path, body, type = 'json', key }) => {
    attemptCount += 1;
    const response = await supertest(servers[attemptCount % servers.length].url)
      [method](path)
      .auth(token, { type: 'bearer' })
      .set('Idempotency-Key', key)
      .timeout(REQUEST_TIMEOUT_MS)
      .type(type)
      .send(body)
      .catch(() => null);
    const outcome = response?.status ?? 'no answer';
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
    return response?.status < 500 && response;
  };

  /** Returns the response, or throws if its status is 4xx. */
  const sendRequest = async (method, path, options) => {
    const request = { method, path, key: randomUUID(), ...options };
    const response = await waitUntil(
      `${method} ${path} is answered`,
      () => sendAttempt(request),
      RETRY_OPTIONS,
    );
    if (response.clientError) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${response.text}`,
      );
    }
    return response;
  };

  return { outcomeCounts, sendRequest };
};
