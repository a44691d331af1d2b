const EDIT_DELAY_MS = 400;
const POLL_INTERVAL_MS = 15_000;
const RETRY_INTERVAL_MS = 5_000;

/**
 * Syncs once the stored records are read, on foreground, on reconnect and
 * shortly after an edit, and polls while the app is visible. Returns the
 * function that stops it.
 *
 * @param {import('react-native').AppStateStatic} appState
 */
export const startSyncTriggers = ({ store, actions }, appState) => {
  let editTimer = null;
  let pollTimer = null;
  let isStopped = false;

  const runSync = async () => {
    clearTimeout(editTimer);
    editTimer = null;
    await actions.syncRecords();
    clearTimeout(pollTimer);
    if (!isStopped && appState.currentState !== 'background') {
      const { isServerReachable } = store.getState();
      pollTimer = setTimeout(
        runSync,
        isServerReachable ? POLL_INTERVAL_MS : RETRY_INTERVAL_MS,
      );
    }
  };

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (
      (previous.isLoadingRecords && !state.isLoadingRecords) ||
      (state.hasNetwork && !previous.hasNetwork)
    ) {
      runSync();
    } else if (state.editCount !== previous.editCount) {
      editTimer ??= setTimeout(runSync, EDIT_DELAY_MS);
    }
  });

  // Leaving the app also syncs, since the system may suspend the edit timer.
  const appStateSubscription = appState.addEventListener('change', state => {
    if (state === 'active' || editTimer) {
      runSync();
    }
  });

  runSync();

  return () => {
    isStopped = true;
    clearTimeout(editTimer);
    clearTimeout(pollTimer);
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
};
