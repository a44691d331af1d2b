import { buildDocumentDetails } from '../../domain/documentDetails.js';
import { findPricingErrors } from '../../domain/pricing.js';
import {
  assertNoFieldErrors,
  ValidationError,
} from '../../domain/ValidationError.js';
import { updateCompany } from '../../models/companies.js';
import { getRecord, updateRecord } from '../../models/records.js';
import { runGeometryTask } from '../geometry/geometryPool.js';
import { findLinkedShapes } from '../records/draftPricing.js';
import { getDocumentType } from './documentTypes.js';

/**
 * Returns what a draft would print if it were sent now.
 * @param {object} scope Its `company` is the whole row.
 */
export const loadCurrentDetails = async (scope, document) => {
  const { clientId, propertyId, proposalId } = document;
  const parties = {
    company: scope.company,
    client: await getRecord(scope, 'clients', clientId),
    property: propertyId && (await getRecord(scope, 'properties', propertyId)),
  };
  if (proposalId) {
    // The shapes may have been edited since the client accepted them.
    const { frozenDetails } = await getRecord(scope, 'proposals', proposalId);
    return {
      ...buildDocumentDetails(parties),
      labelTotals: frozenDetails.labelTotals,
    };
  }
  return runGeometryTask('buildDocumentDetails', {
    ...parties,
    pricedShapes: await findLinkedShapes(scope, document),
  });
};

/** Stores what a draft prints, with `fields`, and locks the currency. */
export const freezeDocument = async (write, draft, fields) => {
  if (draft.items.length === 0) {
    throw new ValidationError('items', 'Add at least one line first.');
  }
  assertNoFieldErrors(findPricingErrors(draft));
  if (!write.company.isCurrencyLocked) {
    await updateCompany(write, { isCurrencyLocked: true });
  }
  return updateRecord(write, getDocumentType(draft).recordType, draft.id, {
    ...fields,
    frozenDetails: await loadCurrentDetails(write, draft),
  });
};
