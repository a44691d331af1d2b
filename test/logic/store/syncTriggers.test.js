import { createStore } from 'zustand/vanilla';
import { startSyncTriggers } from '../../../src/store/sync/syncTriggers';

jest.useFakeTimers();

/** Starts the triggers and forgets the sync that they run at once. */
const startTriggers = async () => {
  const store = createStore(() => ({
    isLoadingRecords: false,
    hasNetwork: true,
    isServerReachable: true,
    editCount: 0,
  }));
  const syncRecords = jest.fn(async () => {});
  const appState = {
    currentState: 'active',
    addEventListener: jest.fn(() => ({ remove: () => {} })),
  };
  const stopTriggers = startSyncTriggers(
    { store, actions: { syncRecords } },
    appState,
  );
  await jest.advanceTimersByTimeAsync(0);
  syncRecords.mockClear();

  const setAppState = state => {
    appState.currentState = state;
    appState.addEventListener.mock.calls[0][1](state);
  };
  return { store, syncRecords, setAppState, stopTriggers };
};

test('a burst of edits causes one sync', async () => {
  const { store, syncRecords } = await startTriggers();

  [1, 2, 3].forEach(editCount => store.setState({ editCount }));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('the end of the disk read syncs at once', async () => {
  const { store, syncRecords } = await startTriggers();

  store.setState({ isLoadingRecords: true });
  store.setState({ isLoadingRecords: false });

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('reconnecting syncs at once', async () => {
  const { store, syncRecords } = await startTriggers();

  store.setState({ hasNetwork: false });
  store.setState({ hasNetwork: true });

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('returning to the foreground syncs at once', async () => {
  const { syncRecords, setAppState } = await startTriggers();

  setAppState('background');
  setAppState('active');

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('a visible app polls every 15 seconds', async () => {
  const { syncRecords } = await startTriggers();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(syncRecords).toHaveBeenCalledTimes(4);
});

test('polling ends in the background', async () => {
  const { syncRecords, setAppState } = await startTriggers();

  setAppState('background');
  await jest.advanceTimersByTimeAsync(600_000);

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('stopped triggers sync no more', async () => {
  const { syncRecords, stopTriggers } = await startTriggers();

  stopTriggers();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(syncRecords).not.toHaveBeenCalled();
});
