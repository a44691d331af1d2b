import { dropDeletedLinks } from '../merge/mergeLines.js';
import { isSameInput, mergeRecord } from '../merge/mergeRecord.js';
import { isFrozenDocument, pickInput } from '../records/recordTypes.js';

/**
 * Why a change cannot sync until the user decides.
 *
 * @typedef {object} Problem
 * @property {keyof typeof PROBLEM_MESSAGES | 'refused'} kind
 * @property {string} message
 * @property {import('../merge/mergeFields').Conflict[]} [conflicts]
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

const applyEdit = (type, current, { base, value }, preferredSide) => {
  if (!current) {
    return { value, problem: base && value && createProblem('deleted') };
  }
  if (!value) {
    const wasEdited = !isSameInput(type, base, current);
    return {
      value,
      problem: wasEdited && createProblem('editedBeforeDeletion'),
    };
  }
  const merged = mergeRecord(
    type,
    { base, mine: value, theirs: current },
    preferredSide,
  );
  return { value: merged.value, conflicts: merged.conflicts };
};

const removeDeletedLinks = (input, isShapeDeleted) =>
  input?.items
    ? {
        ...input,
        items: input.items.map(line => dropDeletedLinks(line, isShapeDeleted)),
      }
    : input;

const findProblem = ({ change, serverRecord, value, results }) => {
  // An attempt is repeated first, since serverRecord may be its own result.
  if (change.attempt || isSameInput(change.type, value, serverRecord)) {
    return null;
  }
  if (isFrozenDocument(change.type, serverRecord)) {
    return createProblem('frozen');
  }
  const editProblem = results.find(result => result.problem)?.problem;
  if (editProblem) {
    return editProblem;
  }
  const conflicts = results.flatMap(result => result.conflicts ?? []);
  if (value && conflicts.length > 0) {
    return createProblem('conflict', { conflicts });
  }
  return change.refusal ? describeRefusal(change.refusal) : null;
};

/**
 * Replays a change on the newest server copy of its record.
 *
 * @param {import('./outbox').Change} change
 * @returns {{ value: object | null, problem: Problem | null }} `value` is the
 *   merged input, or null for a deletion.
 */
export const resolveChange = (
  change,
  { serverRecord, isShapeDeleted, preferredSide },
) => {
  const { type, attempt, edits } = change;
  const results = [];
  let value = removeDeletedLinks(pickInput(type, serverRecord), isShapeDeleted);
  for (const edit of attempt ? [attempt, ...edits] : edits) {
    const normalizedEdit = {
      base: removeDeletedLinks(edit.base, isShapeDeleted),
      value: removeDeletedLinks(edit.value, isShapeDeleted),
    };
    const result = applyEdit(type, value, normalizedEdit, preferredSide);
    results.push(result);
    value = result.value;
  }
  return {
    value,
    problem: findProblem({ change, serverRecord, value, results }),
  };
};
