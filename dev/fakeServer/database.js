import { randomUUID } from 'node:crypto';
import { getDateInZone } from '../../backend/domain/dates.js';
import { createNotFoundError } from '../../backend/utils/HttpError.js';
import { mapRecordTypes } from '../../src/store/records/recordTypes.js';

const createCompany = () => ({
  id: randomUUID(),
  name: 'Northfield Landscaping',
  logoUrl: null,
  brandColor: '#1E3A5F',
  currency: 'USD',
  taxRatePct: 8,
  timeZone: 'America/New_York',
  terms: '',
  paymentInstructions: '',
  email: null,
  phone: null,
  address: null,
  remindersEnabled: true,
  isCurrencyLocked: false,
  paymentAccountId: null,
  paymentAccountStatus: 'not_connected',
  nextProposalNumber: 1,
  nextInvoiceNumber: 1,
  changeSequence: 0,
});

/** One company and its records, in memory. */
export const createDatabase = () => {
  const recordsByType = mapRecordTypes(() => new Map());

  const database = {
    company: createCompany(),
    accountsById: new Map(),
    userIdsByToken: new Map(),
    invitesById: new Map(),
    deletionsById: new Map(),

    getToday: () => getDateInZone(database.company.timeZone),

    updateCompany(settings) {
      const changeSequence = database.company.changeSequence + 1;
      database.company = { ...database.company, ...settings, changeSequence };
      return database.company;
    },

    findRecord: (type, id) => recordsByType[type].get(id),

    getRecord(type, id, code) {
      if (!recordsByType[type].has(id)) {
        throw createNotFoundError('record', code);
      }
      return recordsByType[type].get(id);
    },

    /** Ignores the fields of `filter` that are undefined. */
    findRecords: (type, filter = {}) =>
      [...recordsByType[type].values()].filter(record =>
        Object.entries(filter).every(
          ([field, value]) => value === undefined || record[field] === value,
        ),
      ),

    putRecord(type, fields) {
      const record = {
        ...fields,
        changeSequence: database.updateCompany().changeSequence,
      };
      recordsByType[type].set(record.id, record);
      database.deletionsById.delete(record.id);
      return record;
    },

    deleteRecord(recordType, id) {
      const { version } = database.getRecord(recordType, id);
      const { changeSequence } = database.updateCompany();
      recordsByType[recordType].delete(id);
      database.deletionsById.set(id, {
        recordType,
        id,
        version,
        changeSequence,
      });
    },
  };
  return database;
};
