import { isEqual, pick } from 'es-toolkit';
import { getDefaultTermDate } from '../../domain/dates.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { invoiceSchema, proposalSchema } from '../../domain/pricingSchemas.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { allocateDocumentNumber } from '../../models/companies.js';
import { deleteRecords, getToday, updateRecord } from '../../models/records.js';
import { createRandomToken } from '../../utils/tokens.js';
import { priceDraftInput } from './draftPricing.js';
import { CLIENT_PARENT, getParent, PROPERTY_PARENT } from './editRecords.js';
import { assertDraft } from './recordConflicts.js';

const PRINTED_LINE_FIELDS = [
  'description',
  'qty',
  'unit',
  'unitPrice',
  'markupPct',
  'isTaxable',
];

/** Returns the number and public token of a new proposal or invoice. */
export const createDocumentIdentity = async (write, recordType) => ({
  number: await allocateDocumentNumber(write, recordType),
  publicToken: createRandomToken(),
});

const buildDraftFields = async (write, input, current) => {
  const client = await getParent(write, CLIENT_PARENT, input, current);
  const property =
    input.propertyId && (await getParent(write, PROPERTY_PARENT, input));
  if (property && property.clientId !== client.id) {
    throw new ValidationError(
      'propertyId',
      "Choose one of this client's properties.",
    );
  }
  const propertyId = property?.id ?? null;
  return {
    ...(await priceDraftInput(
      write,
      { ...input, propertyId },
      client,
      current,
    )),
    clientId: client.id,
    propertyId,
    notes: input.notes,
  };
};

/** @type {import('./editRecords.js').Resource} */
export const proposalResource = {
  recordType: 'proposals',
  assertEditable: assertDraft,

  buildFields: async (write, rawInput, current) => {
    const input = validateInput(proposalSchema, rawInput);
    return {
      ...(await buildDraftFields(write, input, current)),
      depositPct: input.depositPct,
      validUntil:
        input.validUntil ??
        current?.validUntil ??
        getDefaultTermDate(getToday(write)),
      ...(!current && {
        ...(await createDocumentIdentity(write, 'proposals')),
        statusHistory: [{ status: 'draft', at: write.now }],
      }),
    };
  },
};

const assertAcceptedAmountsUnchanged = (input, current) => {
  const getAmounts = ({ items, discount }) => ({
    discount,
    items: items.map(line => pick(line, PRINTED_LINE_FIELDS)),
  });
  if (
    input.items.length > 0 &&
    !isEqual(getAmounts(input), getAmounts(current))
  ) {
    throw new ValidationError(
      'items',
      'These lines come from the accepted proposal and cannot be changed.',
    );
  }
};

/** @type {import('./editRecords.js').Resource} */
export const invoiceResource = {
  recordType: 'invoices',
  assertEditable: assertDraft,

  buildFields: async (write, rawInput, current) => {
    const input = validateInput(invoiceSchema, rawInput);
    const dueDate =
      input.dueDate ?? current?.dueDate ?? getDefaultTermDate(getToday(write));
    if (current?.proposalId) {
      assertAcceptedAmountsUnchanged(input, current);
      return { notes: input.notes, dueDate };
    }
    if (input.items.some(line => line.isOptional)) {
      throw new ValidationError(
        'items',
        'An invoice cannot have optional lines.',
      );
    }
    return {
      ...(await buildDraftFields(write, input, current)),
      dueDate,
      ...(!current && (await createDocumentIdentity(write, 'invoices'))),
    };
  },

  deleteWithDependents: async (write, { id, proposalId }) => {
    await deleteRecords(write, 'invoices', { id });
    if (proposalId) {
      await updateRecord(write, 'proposals', proposalId, { invoiceId: null });
    }
  },
};
