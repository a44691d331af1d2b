import { ApiError } from '../../services/ApiError.js';
import { createIdempotencyKeys } from '../../services/idempotencyKeys.js';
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
  const { runWithKey } = createIdempotencyKeys(platform.createId);

  const putRecord = async ({ type, id, original, fields, idempotencyKey }) => {
    const value = { ...pickInput(type, original), ...pickInput(type, fields) };
    try {
      return await api.saveRecord(type, id, {
        value,
        version: original?.version,
        idempotencyKey,
      });
    } catch (error) {
      if (error.code !== 'version_conflict' || !error.current) {
        throw error;
      }
      return api.saveRecord(type, id, {
        value: mergeOrRefuse(type, {
          base: original,
          mine: value,
          theirs: error.current,
        }),
        version: error.current.version,
        idempotencyKey: platform.createId(),
      });
    }
  };

  const saveRecordOnline = (type, fields, { base } = {}) =>
    runCommand(({ serverRecords }) =>
      runWithKey(JSON.stringify([type, fields]), async idempotencyKey => {
        // Using the key as a new record's id gives a retry the same id.
        const id = fields.id ?? base?.id ?? idempotencyKey;
        const original = base ?? serverRecords.getRecord(type, id);
        const record = await putRecord({
          type,
          id,
          original,
          fields,
          idempotencyKey,
        });
        await serverRecords.saveRecords(type, [record]);
        return record;
      }),
    );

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
