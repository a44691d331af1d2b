import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createAppStore } from '../../src/store/createAppStore.js';
import { saveSession } from '../../src/store/storage/sessionStorage.js';
import { createHeadlessPlatform } from '../support/createHeadlessPlatform.js';
import { sendWithFaults } from './networkFaults.mjs';

const CRASH_PROBABILITY_PER_WRITE = 0.01;
const STORAGE_WRITES = [
  'setItem',
  'setMany',
  'removeItem',
  'removeMany',
  'clear',
];

/** One run of the app. Once killed, it reaches neither the disk nor the server. */
const launchApp = (platform, schedule) => {
  const app = { isKilled: false, requests: new Set() };

  const assertRunning = () => {
    if (app.isKilled) {
      throw new Error('The app process was killed');
    }
  };

  const guardWrite =
    write =>
    async (...args) => {
      if (
        !app.isKilled &&
        schedule.hasFaults &&
        schedule.random.isChosen(CRASH_PROBABILITY_PER_WRITE)
      ) {
        schedule.countEvent('crashBeforeWrite');
        app.isKilled = true;
      }
      assertRunning();
      return write(...args);
    };

  const guardWrites = (target, names) => ({
    ...target,
    ...Object.fromEntries(names.map(name => [name, guardWrite(target[name])])),
  });

  const sendRequest = async config => {
    assertRunning();
    const request = sendWithFaults(config, schedule);
    app.requests.add(request);
    return request.finally(() => app.requests.delete(request));
  };

  const guardedPlatform = {
    ...platform,
    storage: guardWrites(platform.storage, STORAGE_WRITES),
    openStorage: name =>
      guardWrites(platform.openStorage(name), STORAGE_WRITES),
    keychain: guardWrites(platform.keychain, ['saveToken', 'clearToken']),
  };
  return Object.assign(
    app,
    createAppStore(guardedPlatform, { adapter: sendRequest, timeout: 0 }),
  );
};

export const createPhone = async (schedule, { session, credentials }) => {
  const platform = createHeadlessPlatform({ apiUrl: schedule.server.url });
  await saveSession(platform, session);

  const phone = {
    userId: session.user.id,
    app: launchApp(platform, schedule),
    getState: () => phone.app.store.getState(),
    getView: () => phone.getState().replica.view,
    isUsable: () =>
      !phone.app.isKilled && phone.getState().session.status === 'signedIn',

    async restartIfKilled() {
      if (phone.app.isKilled) {
        phone.app = launchApp(platform, schedule);
      }
      await phone.getState().sessionRestore;
    },

    signIn: () => phone.app.actions.signIn(credentials),

    async waitUntilIdle() {
      await waitForNextTurn();
      while (phone.app.requests.size > 0) {
        await Promise.allSettled(phone.app.requests);
        await waitForNextTurn();
      }
    },

    /** Returns what the phone displays, opening shapes and timelines first. */
    async listRecords(type) {
      const parentType = { measurements: 'properties', activities: 'clients' }[
        type
      ];
      for (const parent of parentType
        ? phone.getView().getRecords(parentType)
        : []) {
        await phone.app.actions.loadChildren(type, parent.id);
      }
      return phone.getView().getRecords(type);
    },
  };
  return phone;
};
