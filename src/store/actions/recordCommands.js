import { ApiError } from '../../services/ApiError.js';
import { findConflicts, mergeRecord } from '../merge/mergeRecord.js';
import { pickInput } from '../records/recordTypes.js';

const mergeOrRefuse = (type, versions) => {
  if (findConflicts(type, versions).length > 0) {
    throw new ApiError({
      kind: 'refused',
      code: 'version_conflict',
      message:
        'Someone else just changed this. Close it and open it again to see their changes.',
    });
  }
  return mergeRecord(type, versions);
};

/** Writes to records that bypass the outbox, and so need a connection. */
export const createRecordCommands = ({ api, platform }, runCommand) => {
  const putRecord = async (type, fields, base) => {
    const putValue = (value, version) =>
      api.saveRecord(type, fields.id, {
        value,
        version,
        idempotencyKey: platform.createId(),
      });
    const mine = pickInput(type, fields);
    try {
      return await putValue(mine, base?.version);
    } catch (error) {
      if (error.code !== 'version_conflict') {
        throw error;
      }
      const theirs = error.current;
      // A new record can only conflict with an earlier attempt to save it.
      const value = base ? mergeOrRefuse(type, { base, mine, theirs }) : mine;
      return putValue(value, theirs.version);
    }
  };

  /**
   * `fields` are the whole record. `base` is the record that the form was filled
   * from; a form for a new record keeps one `fields.id` for all of its attempts.
   */
  const saveRecordOnline = (type, fields, { base } = {}) =>
    runCommand(async ({ serverRecords }) => {
      const record = await putRecord(type, fields, base);
      await serverRecords.saveRecords(type, [record]);
      return record;
    });

  const deleteRecordOnline = (type, id) =>
    runCommand(async replica => {
      try {
        await api.deleteRecord(type, id, {
          idempotencyKey: platform.createId(),
        });
      } catch (error) {
        if (error.code !== 'not_found') {
          throw error;
        }
      }
      // Only the server knows what else the deletion removed or kept.
      await Promise.allSettled([replica.pullChanges()]);
    });

  return {
    saveRecordOnline,
    deleteRecordOnline,
    deleteClient: id => deleteRecordOnline('clients', id),
  };
};
