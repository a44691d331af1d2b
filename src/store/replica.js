import { createOutbox } from './outbox/outbox.js';
import { createRecordView } from './records/recordView.js';
import { createServerRecords } from './records/serverRecords.js';
import { createSingleFlight } from './sync/createSingleFlight.js';
import { createOwnVersions } from './sync/ownVersions.js';
import { pullChanges } from './sync/pullChanges.js';
import { pushChanges } from './sync/pushChanges.js';

/**
 * One user's copy of their company's data. Signing out closes its storage,
 * after which it neither writes nor sends anything.
 *
 * @param {import('./storage/userStorage').UserStorage} storage
 */
export const createReplica = (context, storage) => {
  const { store } = context;
  let batchedReferences = null;

  const refreshView = references => {
    if (batchedReferences) {
      batchedReferences.push(...references);
      return;
    }
    view.refreshRecords(references);
    store.setState(state => ({ viewRevision: state.viewRevision + 1 }));
  };

  /** Runs a synchronous `update`, and shows screens only its final state. */
  const batchUpdates = update => {
    const references = [];
    batchedReferences = references;
    try {
      update();
    } finally {
      batchedReferences = null;
      refreshView(references);
    }
  };

  const serverRecords = createServerRecords(storage, refreshView);
  const outbox = createOutbox(storage, refreshView);
  const view = createRecordView({
    serverRecords,
    outbox,
    getState: store.getState,
  });

  const replica = {
    storage,
    serverRecords,
    outbox,
    view,
    refreshView,
    batchUpdates,
    ownVersions: createOwnVersions(),
    isOpen: storage.isOpen,
    pushChanges: createSingleFlight(() => pushChanges({ ...context, replica })),
    pullChanges: createSingleFlight(() => pullChanges({ ...context, replica })),
  };
  return replica;
};
