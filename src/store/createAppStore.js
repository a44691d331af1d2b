import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/createApi.js';
import { createCommandRunner } from './actions/commandRunner.js';
import { createDocumentCommands } from './actions/documentCommands.js';
import { createEditActions } from './actions/editActions.js';
import { createProblemActions } from './actions/problemActions.js';
import { createQueryActions } from './actions/queryActions.js';
import { createRecordCommands } from './actions/recordCommands.js';
import { createSessionActions } from './actions/sessionActions.js';
import { createSettingsCommands } from './actions/settingsCommands.js';
import { createSyncActions } from './actions/syncActions.js';

const createInitialState = () => ({
  session: { status: 'loading', user: null, signOutReason: null },
  // A promise while the stored session and its records are read, then null.
  sessionRestore: null,
  token: null,
  company: null,
  changeSequence: 0,

  // The replica is mutable. Incrementing viewRevision reruns the selectors.
  replica: null,
  viewRevision: 0,
  // True while only the clients have been read from disk.
  isLoadingRecords: false,
  editCount: 0,
  queries: {},

  cursor: null,
  isFirstSync: true,
  syncError: null,
  hasNetwork: true,
  isServerReachable: true,
});

/**
 * Creates the store and starts to read the stored session. It has no timers:
 * startSyncTriggers decides when to sync.
 *
 * @param {import('../platform/PlatformContext').Platform} platform
 * @param {import('axios').CreateAxiosDefaults} [axiosConfig]
 */
export const createAppStore = (platform, axiosConfig) => {
  const store = createStore(createInitialState);
  const api = createApi({
    platform,
    axiosConfig,
    getToken: () => store.getState().token,
    onSessionEnded: error => handleRejectedToken(error),
  });
  const context = { store, platform, api };

  const { restoreSession, handleRejectedToken, ...sessionActions } =
    createSessionActions(context);
  const syncActions = createSyncActions(context);
  const runCommand = createCommandRunner(context, syncActions.syncRecords);
  const actions = {
    ...sessionActions,
    ...syncActions,
    ...createEditActions(context),
    ...createProblemActions(context),
    ...createQueryActions(context),
    ...createDocumentCommands(context, runCommand),
    ...createRecordCommands(context, runCommand),
    ...createSettingsCommands(context, runCommand),
  };

  store.setState({
    sessionRestore: restoreSession().then(() =>
      store.setState({ sessionRestore: null }),
    ),
  });
  return { store, actions, api };
};
