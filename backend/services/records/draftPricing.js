import { randomUUID } from 'node:crypto';
import { keyBy, pick, uniq } from 'es-toolkit';
import { LINE_INPUT_FIELDS } from '../../domain/inputFields.js';
import { LIMITS } from '../../domain/limits.js';
import { getLinkedShapeIds } from '../../domain/lineItems.js';
import {
  calculateTotals,
  findDraftSaveErrors,
  getClientTaxRate,
} from '../../domain/pricing.js';
import {
  assertNoFieldErrors,
  ValidationError,
} from '../../domain/ValidationError.js';
import {
  findRecords,
  findRecordsByIds,
  getRecord,
  updateRecord,
} from '../../models/records.js';
import { sumStoredBytes } from '../../models/recordSizes.js';
import { runGeometryTask } from '../geometry/geometryPool.js';

// An invoice made from a proposal keeps the accepted amounts, even as a draft.
const DRAFT_CONDITIONS = {
  proposals: { status: 'draft' },
  invoices: { status: 'draft', proposalId: null },
};

export const readLineInput = line => ({
  ...pick(line, LINE_INPUT_FIELDS),
  id: line.id || randomUUID(),
  measurementIds: line.measurementIds.map(id => id.toLowerCase()),
});

/** Returns the shapes of the document's property that its lines link to. */
export const findLinkedShapes = async (scope, document) => {
  const ids = getLinkedShapeIds(document);
  if (
    (await sumStoredBytes(scope, 'measurements', ids)) > LIMITS.linkedShapeBytes
  ) {
    throw new ValidationError(
      'items',
      'The outlines of these shapes pass the limit of 10 MB. Use fewer or simpler shapes.',
    );
  }
  const shapes = await findRecordsByIds(scope, 'measurements', ids);
  return shapes.filter(shape => shape.propertyId === document.propertyId);
};

export const priceWithShapes = async (write, draft, client) =>
  runGeometryTask('priceDraft', draft, {
    company: write.company,
    client,
    measurements: await findLinkedShapes(write, draft),
  });

/** Returns the lines and totals of a PUT, whatever totals it carried. */
export const priceDraftInput = async (write, input, client, current) => {
  const items = input.items.map(readLineInput);
  if (uniq(items.map(line => line.id)).length < items.length) {
    throw new ValidationError('items', 'Each line needs an id of its own.');
  }
  const pricing = await priceWithShapes(write, { ...input, items }, client);
  assertNoFieldErrors(findDraftSaveErrors(pricing, current));
  return pricing;
};

/** Reprices the drafts that link to an edited or deleted shape. */
export const updateLinkedDrafts = async (write, { id, propertyId }) => {
  for (const [recordType, conditions] of Object.entries(DRAFT_CONDITIONS)) {
    const drafts = await findRecords(write, recordType, {
      ...conditions,
      propertyId,
    });
    const linkedDrafts = drafts.filter(draft =>
      getLinkedShapeIds(draft).includes(id),
    );
    for (const draft of linkedDrafts) {
      const client = await getRecord(write, 'clients', draft.clientId);
      const pricing = await priceWithShapes(write, draft, client);
      await updateRecord(write, recordType, draft.id, pricing);
    }
  }
};

/** Applies the current tax rate and currency to the drafts that match `filter`. */
export const updateDraftTaxRates = async (write, filter = {}) => {
  for (const [recordType, conditions] of Object.entries(DRAFT_CONDITIONS)) {
    const drafts = await findRecords(write, recordType, {
      ...conditions,
      ...filter,
    });
    const clientsById = keyBy(
      await findRecordsByIds(
        write,
        'clients',
        drafts.map(draft => draft.clientId),
      ),
      client => client.id,
    );
    for (const draft of drafts) {
      const taxRatePct = getClientTaxRate(
        write.company,
        clientsById[draft.clientId],
      );
      await updateRecord(write, recordType, draft.id, {
        ...calculateTotals({ ...draft, taxRatePct }),
        taxRatePct,
        currency: write.company.currency,
      });
    }
  }
};
