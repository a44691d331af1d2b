import { ApiError } from '../../services/ApiError.js';

const assertSynced = (replica, { id, isDraft }, serverError) => {
  const pendingChange = replica.view.getPendingChange(id);
  // A user who sees the document as sent does not expect their late edits in it.
  if (
    !pendingChange ||
    (pendingChange.problem?.kind === 'frozen' && !isDraft)
  ) {
    return;
  }
  if (serverError && !pendingChange.problem) {
    throw serverError;
  }
  throw new ApiError({
    kind: 'refused',
    code: 'unsynced_changes',
    message: 'Some of your changes couldn’t sync. Review them, then try again.',
  });
};

/**
 * Returns `runCommand(sendCommand, subject?)`, which flushes the outbox, calls
 * `sendCommand(replica)` and then syncs in the background. `subject` is the
 * `{ type, id, isDraft? }` of a record that the server must have in full.
 */
export const createCommandRunner =
  ({ store }, syncRecords) =>
  async (sendCommand, subject) => {
    const { replica, hasNetwork } = store.getState();
    if (!hasNetwork) {
      throw new ApiError({ kind: 'offline' });
    }
    try {
      const serverError = await replica.pushChanges();
      if (subject) {
        assertSynced(replica, subject, serverError);
      }
      return await sendCommand(replica);
    } catch (error) {
      if (subject && error.current?.id === subject.id) {
        await replica.serverRecords.saveRecords(subject.type, [error.current]);
      }
      throw error;
    } finally {
      syncRecords();
    }
  };
