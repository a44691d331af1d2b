import { getLinkedShapeIds } from '../../../backend/domain/lineItems.js';
import { isSameInput } from '../merge/mergeRecord.js';
import { getParentIds, pickInput } from '../records/recordTypes.js';
import { sendAttempt } from './sendAttempt.js';

/** Returns the pending creation of a record that `pendingChange` refers to. */
export const findUnsyncedDependency = (
  { view, serverRecords },
  { type, value },
) =>
  value
    ? [...getParentIds(type, value), ...getLinkedShapeIds(value)]
        .map(view.getPendingChange)
        .find(
          other =>
            other?.value && !serverRecords.getLiveRecord(other.type, other.id),
        )
    : undefined;

const isSendable = (replica, pendingChange) =>
  pendingChange.attempt ||
  (!pendingChange.problem && !findUnsyncedDependency(replica, pendingChange));

const prepareAttempt = ({ replica, platform }, { type, id, value }) => {
  const serverRecord = replica.serverRecords.getLiveRecord(type, id);
  if (isSameInput(type, value, serverRecord)) {
    replica.outbox.discardChange(id);
    return;
  }
  replica.outbox.startAttempt(id, {
    base: pickInput(type, serverRecord),
    value,
    version: serverRecord?.version,
    changeSequence: serverRecord?.changeSequence,
    idempotencyKey: platform.createId(),
  });
};

const pushChange = async (context, pendingChange) => {
  const { replica } = context;
  if (!pendingChange.attempt) {
    prepareAttempt(context, pendingChange);
  }
  await replica.storage.flushWrites();
  const change = replica.outbox.getChange(pendingChange.id);
  if (change?.attempt && replica.isOpen()) {
    await sendAttempt(context, change);
  }
};

/**
 * Sends the outbox in order, one request at a time. A server error skips that
 * record until the next push; any other failure ends the push.
 *
 * @returns {Promise<Error | null>} The last server error.
 */
export const pushChanges = async context => {
  const { replica, store } = context;
  // Without a cursor, sync would miss the deletion of a record pushed now.
  if (!store.getState().cursor && replica.outbox.getChanges().length > 0) {
    await replica.pullChanges();
  }
  const skippedIds = new Set();
  let serverError = null;
  while (replica.isOpen()) {
    const pendingChange = replica.view
      .getPendingChanges()
      .find(
        candidate =>
          !skippedIds.has(candidate.id) && isSendable(replica, candidate),
      );
    if (!pendingChange) {
      break;
    }
    try {
      await pushChange(context, pendingChange);
    } catch (error) {
      if (error.kind !== 'server') {
        throw error;
      }
      skippedIds.add(pendingChange.id);
      serverError = error;
    }
  }
  return serverError;
};
