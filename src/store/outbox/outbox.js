import { isSameInput, mergeRecord } from '../merge/mergeRecord.js';

/**
 * @typedef {object} Edit
 * @property {object | null} base The input that the user saw. Null for a creation.
 * @property {object | null} value The input that they saved. Null for a deletion.
 */

/**
 * An Edit that may have reached the server, and so is repeated unchanged.
 * @typedef {Edit & { version?: number, changeSequence?: number, idempotencyKey: string }} Attempt
 */

/**
 * The unsynced work on one record.
 *
 * @typedef {object} Change
 * @property {string} type
 * @property {string} id The record's id.
 * @property {number} sequence Orders the outbox.
 * @property {Attempt | null} attempt
 * @property {Edit[]} edits Made after `attempt`, oldest first.
 * @property {object} lastValue The latest input, also after a deletion.
 * @property {{ code: string, message: string, errors: object[] } | null} refusal
 * @property {string} createdAt
 * @property {string} updatedAt
 */

export const OUTBOX_PREFIX = 'outbox/';

/** Coalesces `edit` with the last one, unless the record changed in between. */
const appendEdit = (type, edits, edit) => {
  const lastEdit = edits.at(-1);
  if (!lastEdit || !isSameInput(type, lastEdit.value, edit.base)) {
    return [...edits, edit];
  }
  const earlierEdits = edits.slice(0, -1);
  return isSameInput(type, lastEdit.base, edit.value)
    ? earlierEdits
    : [...earlierEdits, { base: lastEdit.base, value: edit.value }];
};

/** Carries what the server normalized, such as trimmed text, into later edits. */
const rebaseEdits = ({ type, attempt, edits }, savedRecord) => {
  const rebaseInput = input =>
    input &&
    mergeRecord(type, {
      base: attempt.value,
      mine: input,
      theirs: savedRecord,
    });
  return edits.map(({ base, value }) => ({
    base: rebaseInput(base),
    value: rebaseInput(value),
  }));
};

/**
 * Updates memory at once and queues the disk write. Callers await
 * `storage.flushWrites()`.
 *
 * @param {import('../storage/userStorage').UserStorage} storage
 * @param {(references: { type: string, id: string }[]) => void} onChange
 */
export const createOutbox = (storage, onChange) => {
  const changesById = new Map();
  let lastSequence = 0;

  const updateChange = (change, fields) => {
    const updated = { ...change, ...fields };
    const key = OUTBOX_PREFIX + change.id;
    if (updated.attempt || updated.edits.length > 0) {
      changesById.set(change.id, updated);
      storage.setValue(key, updated);
    } else {
      changesById.delete(change.id);
      storage.removeValue(key);
    }
    onChange([change]);
  };

  const updateById = (id, getFields) => {
    const change = changesById.get(id);
    if (change) {
      updateChange(change, getFields(change));
    }
  };

  const createChange = (type, id, createdAt) => {
    lastSequence += 1;
    return {
      type,
      id,
      sequence: lastSequence,
      attempt: null,
      edits: [],
      createdAt,
    };
  };

  const addEdit = (type, id, edit) => {
    const now = new Date().toISOString();
    const change = changesById.get(id) ?? createChange(type, id, now);
    updateChange(change, {
      edits: appendEdit(type, change.edits, edit),
      lastValue: edit.value ?? edit.base,
      refusal: null,
      updatedAt: now,
    });
  };

  const loadChanges = async keys => {
    for (const change of await storage.readValues(keys)) {
      changesById.set(change.id, change);
      lastSequence = Math.max(lastSequence, change.sequence);
    }
  };

  return {
    loadChanges,
    addEdit,
    getChange: id => changesById.get(id),
    getChanges: () => [...changesById.values()],

    replaceEdits: (id, edits) =>
      updateById(id, () => ({ edits, refusal: null })),

    discardChange: id => updateById(id, () => ({ attempt: null, edits: [] })),

    /** `attempt` takes the place of the edits that it was merged from. */
    startAttempt: (id, attempt) =>
      updateById(id, () => ({ attempt, edits: [] })),

    /** `savedRecord` is undefined after a deletion. */
    completeAttempt: (id, savedRecord) =>
      updateById(id, change => ({
        attempt: null,
        edits: savedRecord ? rebaseEdits(change, savedRecord) : change.edits,
      })),

    /** Turns an attempt that the server did not apply back into an edit. */
    revertAttempt: (id, refusal = null) =>
      updateById(id, ({ type, attempt: { base, value }, edits }) => ({
        attempt: null,
        edits: edits.reduce(
          (merged, edit) => appendEdit(type, merged, edit),
          [{ base, value }],
        ),
        // A later edit may already have corrected the cause.
        refusal: edits.length === 0 ? refusal : null,
      })),
  };
};
