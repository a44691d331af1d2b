import { isSameInput, mergeRecord } from '../merge/mergeRecord.js';
import { getRecordDefaults } from '../records/recordDefaults.js';
import { getRequiredChildren, pickInput } from '../records/recordTypes.js';
import { SaveError } from '../SaveError.js';

/** Schedules a sync, and resolves once the outbox is on disk. */
export const commitOutbox = store => {
  store.setState(state => ({ editCount: state.editCount + 1 }));
  return store.getState().replica.storage.flushWrites();
};

export const createEditActions = ({ store, platform }) => {
  const getReplica = () => store.getState().replica;

  const buildInput = (type, original, fields) => {
    const { company, session } = store.getState();
    const createdAt = new Date().toISOString();
    const input = {
      ...pickInput(
        type,
        original ??
          getRecordDefaults(type, { company, user: session.user, createdAt }),
      ),
      ...pickInput(type, fields),
    };
    return input.items
      ? {
          ...input,
          items: input.items.map(line =>
            line.id ? line : { ...line, id: platform.createId() },
          ),
        }
      : input;
  };

  // Saving after this phone's own deletion is Undo, and creates the record.
  const findDeletedElsewhere = id => {
    const { serverRecords, outbox } = getReplica();
    const tombstone = serverRecords.getTombstone(id);
    return tombstone?.isOwn || outbox.getChange(id)
      ? undefined
      : tombstone?.record;
  };

  // A record whose deletion failed is displayed again, and can be edited.
  const cancelBlockedDeletion = id => {
    const { view, outbox } = getReplica();
    const pendingChange = view.getPendingChange(id);
    if (pendingChange?.problem && !pendingChange.value) {
      outbox.discardChange(id);
    }
  };

  const buildEdit = (type, id, fields, base) => {
    const { view } = getReplica();
    const displayed = view.getRecord(type, id);
    const original = base ?? displayed ?? findDeletedElsewhere(id);
    const value = buildInput(type, original, fields);
    if (!displayed && view.getPendingChange(id)) {
      // Any save undoes the pending deletion, also one that has a base.
      return { base: null, value };
    }
    if (!displayed || !isSameInput(type, original, displayed)) {
      return { base: pickInput(type, original), value };
    }
    // What local pricing changed in the displayed record is not the user's edit.
    const unpriced = pickInput(type, view.getUnpricedRecord(type, id));
    const merged = mergeRecord(type, {
      base: displayed,
      mine: value,
      theirs: unpriced,
    });
    return { base: unpriced, value: merged };
  };

  /** Returns a promise if the record cannot be edited until the disk is read. */
  const findPendingRead = (type, id, fields) => {
    const { replica, sessionRestore } = store.getState();
    if (sessionRestore) {
      return sessionRestore;
    }
    if (!replica?.isOpen()) {
      throw new SaveError('You’re signed out. Sign in to save this.');
    }
    const children = getRequiredChildren(type, {
      ...replica.view.getRecord(type, id),
      ...fields,
    });
    return replica.serverRecords.areChildrenLoaded(...children)
      ? null
      : replica.serverRecords.loadChildren(...children);
  };

  /**
   * Changes the given fields, or creates the record. `base` is the record that
   * a form was filled from, and defaults to the current one.
   */
  const saveRecord = async (type, fields, { base } = {}) => {
    const id = fields.id ?? base?.id ?? platform.createId();
    const pendingRead = findPendingRead(type, id, fields);
    if (pendingRead) {
      await pendingRead;
      return saveRecord(type, { ...fields, id }, { base });
    }
    const { outbox, view } = getReplica();
    cancelBlockedDeletion(id);
    const edit = buildEdit(type, id, fields, base);
    if (
      !isSameInput(type, edit.base, edit.value) ||
      !view.getRecord(type, id)
    ) {
      outbox.addEdit(type, id, edit);
    }
    const record = view.getRecord(type, id);
    await commitOutbox(store);
    return record;
  };

  const deleteRecord = async (type, id) => {
    const { outbox, view, batchUpdates } = getReplica();
    if (!view.getRecord(type, id)) {
      return;
    }
    batchUpdates(() => {
      // The server deletes a property's shapes with it.
      view
        .getChildren('measurements', id)
        .forEach(shape => outbox.discardChange(shape.id));
      outbox.addEdit(type, id, {
        base: pickInput(type, view.getUnpricedRecord(type, id)),
        value: null,
      });
    });
    await commitOutbox(store);
  };

  const loadChildren = async (type, parentId) => {
    const { serverRecords, view } = getReplica();
    await serverRecords.loadChildren(type, parentId);
    return view.getChildren(type, parentId);
  };

  return {
    saveRecord,
    deleteRecord,
    loadChildren,
    loadMeasurements: propertyId => loadChildren('measurements', propertyId),
  };
};
