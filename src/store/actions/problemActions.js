import { getLinkedShapeIds } from '../../../backend/domain/lineItems.js';
import { isSameInput } from '../merge/mergeRecord.js';
import { getParentIds, pickInput } from '../records/recordTypes.js';
import { commitOutbox } from './editActions.js';

/** Returns the changes that cannot sync unless the record `id` is created. */
const findDependentChanges = (replica, { type, id }) => {
  if (replica.serverRecords.getLiveRecord(type, id)) {
    return [];
  }
  const children = replica.outbox
    .getChanges()
    .filter(change => getParentIds(change.type, change.lastValue).includes(id))
    .filter(
      change => !replica.serverRecords.getLiveRecord(change.type, change.id),
    );
  return [
    ...new Set(
      children.flatMap(child => [
        child,
        ...findDependentChanges(replica, child),
      ]),
    ),
  ];
};

/** Bases the change on the server's current state, which ends its problem. */
const rebaseChange = (
  { outbox, view, serverRecords },
  change,
  preferredSide,
) => {
  const base = pickInput(
    change.type,
    serverRecords.getLiveRecord(change.type, change.id),
  );
  const resolved = view.resolveOutboxChange(change);
  const value = preferredSide === 'mine' ? resolved.value : resolved.theirValue;
  outbox.replaceEdits(
    change.id,
    isSameInput(change.type, base, value) ? [] : [{ base, value }],
  );
};

/** Queues the creation of a deleted record, and returns false if it exists. */
const restoreRecord = (replica, type, id) => {
  const { outbox, serverRecords, view } = replica;
  if (!id || serverRecords.getLiveRecord(type, id)) {
    return false;
  }
  const change = view.getPendingChange(id);
  const lastCopy = serverRecords.getLastCopy(type, id);
  if (change?.problem) {
    rebaseChange(replica, change, 'mine');
  }
  if (lastCopy && !outbox.getChange(id)) {
    outbox.addEdit(type, id, { base: null, value: pickInput(type, lastCopy) });
  }
  return true;
};

const restoreWithParents = (replica, change) => {
  const { clientId, propertyId } = change.lastValue;
  if (restoreRecord(replica, 'properties', propertyId)) {
    getLinkedShapeIds(change.lastValue).forEach(id =>
      restoreRecord(replica, 'measurements', id),
    );
  }
  restoreRecord(
    replica,
    'clients',
    clientId ?? replica.outbox.getChange(propertyId)?.lastValue.clientId,
  );
  rebaseChange(replica, change, 'mine');
  replica.outbox
    .getChanges()
    .filter(({ refusal }) => refusal?.code === 'parent_not_found')
    .forEach(({ id, edits }) => replica.outbox.replaceEdits(id, edits));
};

/** The user's decisions about a pending change. Each takes the record's id. */
export const createProblemActions = ({ store, platform }) => {
  const applyDecision = async (id, updateOutbox) => {
    const { replica } = store.getState();
    // A sync can end the problem while a confirmation is open.
    if (replica.view.getPendingChange(id)?.problem) {
      replica.batchUpdates(() =>
        updateOutbox(replica, replica.outbox.getChange(id)),
      );
      await commitOutbox(store);
    }
  };

  return {
    /** Fields that are not in conflict merge, whichever side is preferred. */
    resolveConflict: (id, preferredSide) =>
      applyDecision(id, (replica, change) =>
        rebaseChange(replica, change, preferredSide),
      ),

    restoreChange: id => applyDecision(id, restoreWithParents),

    retryChange: id =>
      applyDecision(id, ({ outbox }, { edits }) =>
        outbox.replaceEdits(id, edits),
      ),

    /** Returns the id of the new draft. */
    async keepAsNewDraft(id) {
      const draftId = platform.createId();
      await applyDecision(id, ({ outbox, view }, { type }) => {
        outbox.addEdit(type, draftId, {
          base: null,
          value: view.getPendingChange(id).value,
        });
        outbox.discardChange(id);
      });
      return draftId;
    },

    countDependentChanges: change =>
      findDependentChanges(store.getState().replica, change).length,

    /** Also discards the changes that depend on it. */
    async discardChange(id) {
      const { replica } = store.getState();
      const change = replica.outbox.getChange(id);
      const changes = change
        ? [change, ...findDependentChanges(replica, change)]
        : [];
      replica.batchUpdates(() =>
        changes.forEach(discarded =>
          replica.outbox.discardChange(discarded.id),
        ),
      );
      await commitOutbox(store);
    },
  };
};
