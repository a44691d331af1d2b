import { getCurrentInstant } from '../utils/instants.js';
import { findCompany } from './companies.js';
import { presentRows } from './records.js';

const TOKEN_PATTERN = /^[\w-]+$/;

/**
 * Returns the sent proposal or issued invoice that has `publicToken`, and the
 * scope of its company. A draft has no public page.
 * @returns {Promise<{ scope: object, document: object } | null>}
 */
export const findPublicLink = async (database, recordType, publicToken) => {
  const row =
    TOKEN_PATTERN.test(publicToken) &&
    (await database(recordType)
      .where({ publicToken })
      .whereNotNull('frozenDetails')
      .first());
  if (!row) {
    return null;
  }
  const scope = {
    database,
    company: await findCompany(database, row.companyId),
    user: null,
    now: getCurrentInstant(),
  };
  return { scope, document: presentRows(scope, recordType, [row])[0] };
};
