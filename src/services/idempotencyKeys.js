/**
 * Gives each command an Idempotency-Key. A command whose outcome is unknown
 * keeps its key, so repeating it cannot apply it twice. Any success discards
 * the kept keys: after that, an identical command is a new intention.
 *
 * @param {() => string} createId
 */
export const createIdempotencyKeys = createId => {
  const keysByFingerprint = new Map();

  const runWithKey = async (fingerprint, sendRequest) => {
    const key = keysByFingerprint.get(fingerprint) ?? createId();
    keysByFingerprint.set(fingerprint, key);
    try {
      const result = await sendRequest(key);
      keysByFingerprint.clear();
      return result;
    } catch (error) {
      // A 401 says nothing about an earlier attempt with this key.
      if (!error.isRetryable && error.status !== 401) {
        keysByFingerprint.delete(fingerprint);
      }
      throw error;
    }
  };

  return { runWithKey };
};
