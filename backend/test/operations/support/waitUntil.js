import { delay } from 'es-toolkit';

/** Returns the first truthy result of `readValue`. */
export const waitUntil = async (
  description,
  readValue,
  { timeoutMs = 90_000, intervalMs = 100 } = {},
) => {
  const timeout = AbortSignal.timeout(timeoutMs);
  while (!timeout.aborted) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await delay(intervalMs);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting until ${description}`,
  );
};
