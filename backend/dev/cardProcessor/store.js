import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { StripeApiError } from './StripeApiError.js';

export const createObjectId = prefix =>
  `${prefix}_${randomBytes(12).toString('hex')}`;

export const getEpochSeconds = () => Math.floor(Date.now() / 1000);

/**
 * Holds entries of `{ object, accountId, ...details }`. `object` has Stripe's
 * shape; the details are what Stripe knows but does not return.
 * @param {string} [filePath] Keeps the entries across restarts.
 */
export const createStore = filePath => {
  const entries = new Map(
    filePath && existsSync(filePath)
      ? JSON.parse(readFileSync(filePath, 'utf8'))
      : [],
  );

  const saveEntry = entry => {
    entries.set(entry.object.id, entry);
    if (filePath) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, JSON.stringify([...entries]));
    }
    return entry.object;
  };

  /** With `accountId`, another account's object is missing, as at Stripe. */
  const getEntry = (id, accountId) => {
    const entry = entries.get(id);
    if (!entry || (accountId && entry.accountId !== accountId)) {
      throw new StripeApiError(
        404,
        'resource_missing',
        `No such object: '${id}'`,
      );
    }
    return entry;
  };

  return {
    saveEntry,
    getEntry,
    findEntry: id => entries.get(id),
    updateObject: (id, fields) => {
      const entry = getEntry(id);
      return saveEntry({ ...entry, object: { ...entry.object, ...fields } });
    },
    /** Returns the objects whose fields equal `conditions`, oldest first. */
    listObjects: conditions =>
      [...entries.values()]
        .map(({ object }) => object)
        .filter(object =>
          Object.entries(conditions).every(
            ([name, value]) => object[name] === value,
          ),
        ),
  };
};
