import { unlinkDeletedShape } from './unlinkDeletedShape.js';

const REPLAYABLE_CODES = ['version_conflict', 'document_frozen'];

// A copy with another version was created after this attempt, and stays.
const removeAttemptedCopy = ({ serverRecords }, { type, id, attempt }) => {
  const record = serverRecords.getLiveRecord(type, id);
  if (record && record.version === attempt.version) {
    const { changeSequence } = record;
    serverRecords.applyUpdates({
      deletions: [{ type, id, changeSequence, isOwn: !attempt.value }],
    });
  }
};

// The user can discard a change while its request is in flight.
const isAttemptPending = ({ outbox }, { id, attempt }) =>
  outbox.getChange(id)?.attempt === attempt;

const acknowledgeAttempt = (replica, change, record) => {
  const { type, id, attempt } = change;
  if (record) {
    replica.ownVersions.recordEdit(id, attempt.version, record.version);
    replica.serverRecords.applyUpdates({ records: [{ type, record }] });
  } else {
    removeAttemptedCopy(replica, change);
    if (type === 'measurements' && !replica.serverRecords.getRecord(type, id)) {
      unlinkDeletedShape(replica, change);
    }
  }
  if (isAttemptPending(replica, change)) {
    replica.outbox.completeAttempt(id, record);
  }
};

/**
 * A response that reveals a newer server state only updates the server copy:
 * replaying the change on it then gives a merged request or a problem.
 */
const rejectAttempt = (replica, change, { code, message, errors, current }) => {
  const { type, id, attempt } = change;
  let refusal = null;
  if (
    REPLAYABLE_CODES.includes(code) &&
    current?.changeSequence > (attempt.changeSequence ?? 0)
  ) {
    replica.serverRecords.applyUpdates({
      records: [{ type, record: current }],
    });
  } else if (code === 'not_found' && attempt.version) {
    removeAttemptedCopy(replica, change);
  } else {
    refusal = { code, message, errors };
  }
  if (isAttemptPending(replica, change)) {
    replica.outbox.revertAttempt(id, refusal);
  }
};

/** Rejects, leaving the attempt in the outbox, when the outcome is unknown. */
export const sendAttempt = async ({ replica, api }, change) => {
  const { type, id, attempt } = change;
  const sendRequest = attempt.value ? api.saveRecord : api.deleteRecord;
  let applyOutcome;
  try {
    const record = await sendRequest(type, id, attempt);
    applyOutcome = () => acknowledgeAttempt(replica, change, record);
  } catch (error) {
    if (error.kind !== 'refused' || error.status === 401) {
      throw error;
    }
    const isAlreadyDeleted = !attempt.value && error.code === 'not_found';
    applyOutcome = isAlreadyDeleted
      ? () => acknowledgeAttempt(replica, change)
      : () => rejectAttempt(replica, change, error);
  }
  replica.batchUpdates(applyOutcome);
  await replica.storage.flushWrites();
};
