import {
  buildDocumentNumber,
  NUMBER_COUNTER_FIELDS,
} from '../domain/documentNumbers.js';

export const insertCompany = async (database, fields) => {
  const [company] = await database('companies').insert(fields, '*');
  return company;
};

export const findCompany = (database, id) =>
  database('companies').where({ id }).first();

export const findCompanyByPaymentAccount = (database, paymentAccountId) =>
  database('companies').where({ paymentAccountId }).first();

/** Locks the row until commit and returns it with its next `changeSequence`. */
export const lockCompany = async (transaction, id) => {
  const [company] = await transaction('companies')
    .where({ id })
    .increment('changeSequence')
    .returning('*');
  return company;
};

/** Updates the row and `write.company`. */
export const updateCompany = async (write, fields) => {
  const { id, changeSequence } = write.company;
  const [company] = await write
    .database('companies')
    .where({ id })
    .update({ ...fields, changeSequence }, '*');
  return Object.assign(write.company, company);
};

export const deleteCompany = ({ database, company }) =>
  database('companies').where({ id: company.id }).delete();

/** @param {'proposals' | 'invoices'} recordType */
export const allocateDocumentNumber = async (write, recordType) => {
  const counterField = NUMBER_COUNTER_FIELDS[recordType];
  const sequenceNumber = write.company[counterField];
  await updateCompany(write, { [counterField]: sequenceNumber + 1 });
  return buildDocumentNumber(recordType, sequenceNumber);
};
