import { dropDeletedLinks } from '../merge/mergeLines.js';
import {
  findDifferences,
  isSameInput,
  mergeRecord,
} from '../merge/mergeRecord.js';
import { isFrozenDocument, pickInput } from '../records/recordTypes.js';

/**
 * Why a change cannot sync until the user decides.
 *
 * @typedef {object} Problem
 * @property {keyof typeof PROBLEM_MESSAGES | 'refused'} kind
 * @property {string} message
 * @property {import('../merge/mergeFields').Difference[]} [conflicts]
 * @property {{ field: string, message: string }[]} [errors]
 */

const PROBLEM_MESSAGES = {
  conflict: 'Someone else changed the same details. Choose which to keep.',
  editedBeforeDeletion: 'Someone else changed this before it could be deleted.',
  deleted: 'Someone else deleted this before your changes synced.',
  parentDeleted:
    'Someone else deleted the client or property that this belongs to.',
  frozen: 'This went out to the client before your changes synced.',
};

const createProblem = (kind, details) => ({
  kind,
  message: PROBLEM_MESSAGES[kind],
  ...details,
});

const describeRefusal = ({ code, message, errors }) =>
  code === 'parent_not_found'
    ? createProblem('parentDeleted')
    : { kind: 'refused', message, errors };

const findDeletionProblem = (type, current, { base, value }) => {
  if (!current && base && value) {
    return createProblem('deleted');
  }
  const wasEdited = current && !value && !isSameInput(type, base, current);
  return wasEdited ? createProblem('editedBeforeDeletion') : null;
};

const replayEdits = ({ type, serverInput, edits }, preferredSide) => {
  let value = serverInput;
  let deletionProblem = null;
  for (const edit of edits) {
    deletionProblem ??= findDeletionProblem(type, value, edit);
    value =
      value && edit.value
        ? mergeRecord(
            type,
            { base: edit.base, mine: edit.value, theirs: value },
            preferredSide,
          )
        : edit.value;
  }
  return { value, deletionProblem };
};

const findProblem = (
  { type, attempt, refusal },
  serverRecord,
  { value, theirValue, deletionProblem },
) => {
  // An attempt is repeated first, since serverRecord may be its own result.
  if (attempt) {
    return null;
  }
  const conflicts = value ? findDifferences(type, value, theirValue) : [];
  if (conflicts.length === 0 && isSameInput(type, value, serverRecord)) {
    return null;
  }
  if (isFrozenDocument(type, serverRecord)) {
    return createProblem('frozen');
  }
  if (deletionProblem) {
    return deletionProblem;
  }
  if (conflicts.length > 0) {
    return createProblem('conflict', { conflicts });
  }
  return refusal ? describeRefusal(refusal) : null;
};

/**
 * Replays a change on the newest server copy of its record.
 *
 * @param {import('./outbox').Change} change
 * @returns {{ value: object | null, theirValue: object | null, problem: Problem | null }}
 *   `value` is the merged input, or null for a deletion. `theirValue` is the
 *   same with every conflict decided for the other side.
 */
export const resolveChange = (change, { serverRecord, isShapeDeleted }) => {
  const { type, attempt, edits } = change;
  const normalizeInput = input => dropDeletedLinks(input, isShapeDeleted);
  const history = {
    type,
    serverInput: normalizeInput(pickInput(type, serverRecord)),
    edits: (attempt ? [attempt, ...edits] : edits).map(edit => ({
      base: normalizeInput(edit.base),
      value: normalizeInput(edit.value),
    })),
  };
  const { value } = replayEdits(history, 'mine');
  // Only this replay keeps all of their edits for a deletion to be checked against.
  const { value: theirValue, deletionProblem } = replayEdits(history, 'theirs');
  const problem = findProblem(change, serverRecord, {
    value,
    theirValue,
    deletionProblem,
  });
  return { value, theirValue, problem };
};
