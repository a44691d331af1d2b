import { expect } from './fixtures.mjs';

/** Runs in the page. */
const listStoredKeys = () =>
  new Promise(resolve => {
    indexedDB.open('yardmark-records').onsuccess = ({ target }) => {
      const store = target.result.transaction('records').objectStore('records');
      store.getAllKeys().onsuccess = event => resolve(event.target.result);
    };
  });

/** Synced records are displayed before they are on disk. Their cursor is stored last. */
export const waitUntilSyncIsStored = (page, { user }) =>
  expect
    .poll(() => page.evaluate(listStoredKeys))
    .toContain(`users/${user.id}/sync`);
