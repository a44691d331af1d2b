/**
 * Has no dependency on Jest, so simulations and benchmarks can use it.
 *
 * @param {Record<string, string>} [initialEntries]
 * @returns {import('../../src/platform/PlatformContext').KeyValueStorage}
 */
export const createMemoryStorage = (initialEntries = {}) => {
  const values = new Map(Object.entries(initialEntries));
  const getValue = key => values.get(key) ?? null;

  return {
    getItem: async key => getValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      values.delete(key);
    },
    async clear() {
      values.clear();
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
};
