import { ValidationError } from '../../domain/ValidationError.js';
import {
  clearDeletion,
  deleteRecords,
  findRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from '../../models/records.js';
import { RECORD_TYPES } from '../../models/recordTypes.js';
import { createNotFoundError } from '../../utils/HttpError.js';
import { assertVersion } from './recordConflicts.js';

/**
 * @typedef {object} Resource The rules for PUT and DELETE on one record type.
 * @property {string} recordType
 * @property {(write: object, input: object, current?: object) => object} buildFields
 *   Validates `input` and returns the columns to store. May be async.
 * @property {(record: object) => void} [assertEditable]
 * @property {(write: object, record: object, previous?: object) => Promise} [updateDependents]
 * @property {(write: object, record: object) => Promise} [deleteWithDependents]
 *   Replaces the plain deletion of the row.
 */

/**
 * Returns the record that `input[field]` refers to. A record never moves to
 * another parent, and a soft-deleted client takes no new records.
 */
export const getParent = async (
  write,
  { recordType, field },
  input,
  current,
) => {
  const parent = await findRecord(write, recordType, input[field]);
  const { recordName } = RECORD_TYPES[recordType];
  if (!parent || (parent.deletedAt && !current)) {
    throw createNotFoundError(recordName, 'parent_not_found');
  }
  if (current && current[field] !== parent.id) {
    throw new ValidationError(
      field,
      `This cannot move to another ${recordName}.`,
    );
  }
  return parent;
};

export const CLIENT_PARENT = { recordType: 'clients', field: 'clientId' };
export const PROPERTY_PARENT = {
  recordType: 'properties',
  field: 'propertyId',
};

const createRecord = async (write, resource, id, input) => {
  const fields = await resource.buildFields(write, input);
  // Versions continue after a deletion, so that an edit of the deleted record
  // cannot pass for an edit of the restored one.
  const deletedVersion = await clearDeletion(write, resource.recordType, id);
  return insertRecord(write, resource.recordType, {
    ...fields,
    id,
    version: deletedVersion + 1,
  });
};

const replaceRecord = async (write, resource, current, input) => {
  const isRestoringSoftDeletion = current.deletedAt && !input.version;
  if (!isRestoringSoftDeletion) {
    resource.assertEditable?.(current);
    assertVersion(current, input.version);
  }
  return updateRecord(write, resource.recordType, current.id, {
    ...(await resource.buildFields(write, input, current)),
    version: current.version + 1,
  });
};

/** @param {Resource} resource */
export const saveRecord = async (write, resource, id, input) => {
  const current = input.version
    ? await getRecord(write, resource.recordType, id)
    : await findRecord(write, resource.recordType, id);
  const record = current
    ? await replaceRecord(write, resource, current, input)
    : await createRecord(write, resource, id, input);
  await resource.updateDependents?.(write, record, current);
  return record;
};

/** @param {Resource} resource */
export const removeRecord = async (write, resource, id, version) => {
  const record = await getRecord(write, resource.recordType, id);
  resource.assertEditable?.(record);
  assertVersion(record, version ?? record.version);
  if (resource.deleteWithDependents) {
    await resource.deleteWithDependents(write, record);
  } else {
    await deleteRecords(write, resource.recordType, { id });
  }
};
