import {
  activitySchema,
  clientSchema,
  measurementSchema,
  propertySchema,
} from '../../../backend/domain/clientSchemas.js';
import { validateInput } from '../../../backend/domain/fieldSchemas.js';
import {
  findDraftSaveErrors,
  priceDraft,
} from '../../../backend/domain/pricing.js';
import {
  invoiceSchema,
  lineItemTemplateSchema,
  priceItemSchema,
  proposalSchema,
} from '../../../backend/domain/pricingSchemas.js';
import {
  buildSearchText,
  getSearchTerms,
  matchesSearchTerms,
} from '../../../backend/domain/search.js';
import { validateGeometry } from '../../../backend/domain/shapeValidation.js';
import { assertNoFieldErrors } from '../../../backend/domain/ValidationError.js';
import {
  assertDraft,
  assertPropertyUnused,
  assertVersion,
} from '../../../backend/services/records/recordConflicts.js';
import { createNotFoundError } from '../../../backend/utils/HttpError.js';
import {
  DOCUMENT_TYPES,
  mapRecordTypes,
  pickInput,
} from '../../../src/store/records/recordTypes.js';
import { removeRecord, saveRecord } from '../records.js';

// `name` completes the operationIds, as in getClient and saveClient.
const RESOURCES = {
  clients: { name: 'Client', schema: clientSchema },
  properties: { name: 'Property', schema: propertySchema },
  measurements: { name: 'Measurement', schema: measurementSchema },
  priceItems: { name: 'PriceItem', schema: priceItemSchema },
  lineItemTemplates: {
    name: 'LineItemTemplate',
    schema: lineItemTemplateSchema,
  },
  proposals: { name: 'Proposal', schema: proposalSchema },
  invoices: { name: 'Invoice', schema: invoiceSchema },
  activities: { name: 'Activity', schema: activitySchema },
  payments: { name: 'Payment' },
};

const assertEditable = (type, current, version) => {
  if (DOCUMENT_TYPES.includes(type)) {
    assertDraft(current);
  }
  assertVersion(current, version);
};

const findLiveRecord = (database, type, id) => {
  const record = database.findRecord(type, id);
  return record?.deletedAt ? undefined : record;
};

const readInput = (database, type, body, current) => {
  const input = validateInput(RESOURCES[type].schema, pickInput(type, body));
  const client = database.findRecord('clients', input.clientId);
  if (input.propertyId) {
    database.getRecord('properties', input.propertyId, 'parent_not_found');
  }
  if (DOCUMENT_TYPES.includes(type)) {
    const measurements = database.findRecords('measurements');
    const pricing = priceDraft(input, {
      company: database.company,
      client,
      measurements,
    });
    assertNoFieldErrors(findDraftSaveErrors(pricing, current));
  }
  return input.geometry
    ? { ...input, geometry: validateGeometry(input.geometry, 'geometry') }
    : input;
};

const matchesQuery = (database, record, { status, q = '' }) => {
  const searchText = buildSearchText([
    record.name,
    record.number,
    database.findRecord('clients', record.clientId)?.name,
    database.findRecord('properties', record.propertyId)?.address,
  ]);
  return (
    (!status || status.includes(record.status)) &&
    matchesSearchTerms(searchText, getSearchTerms(q))
  );
};

const createResourceRoutes = ([type, { name }]) => ({
  [`list${type[0].toUpperCase()}${type.slice(1)}`](database, { query }) {
    const { clientId, propertyId, invoiceId, cursor = 0, limit } = query;
    const records = database
      .findRecords(type, { clientId, propertyId, invoiceId })
      .filter(record => matchesQuery(database, record, query))
      .reverse();
    const endIndex = Number(cursor) + Number(limit);
    return {
      items: records.slice(Number(cursor), endIndex),
      nextCursor: endIndex < records.length ? String(endIndex) : null,
    };
  },

  [`get${name}`]: (database, { id }) => database.getRecord(type, id),

  [`save${name}`](database, { id, body, user }) {
    const current = findLiveRecord(database, type, id);
    if (body.version && !current) {
      throw createNotFoundError('record');
    }
    if (current) {
      assertEditable(type, current, body.version);
    } else if (
      body.clientId &&
      !findLiveRecord(database, 'clients', body.clientId)
    ) {
      throw createNotFoundError('client', 'parent_not_found');
    }
    const fields = {
      ...readInput(database, type, body, current),
      ...(type === 'clients' && { deletedAt: null }),
      id,
    };
    return saveRecord(database, type, fields, user);
  },

  [`delete${name}`](database, { id, query }) {
    const current = database.getRecord(type, id);
    assertEditable(type, current, Number(query.version ?? current.version));
    const documents = DOCUMENT_TYPES.flatMap(documentType =>
      database.findRecords(documentType, { propertyId: id }),
    );
    assertPropertyUnused(documents.length);
    removeRecord(database, type, id);
  },
});

const getSyncPage = (database, { user, query }) => {
  const isNew = ({ changeSequence }) =>
    changeSequence > Number(query.cursor ?? 0);
  return {
    user,
    company: database.company,
    records: mapRecordTypes(type => database.findRecords(type).filter(isNew)),
    deletions: [...database.deletionsById.values()].filter(isNew),
    nextCursor: String(database.company.changeSequence),
    hasMore: false,
  };
};

export const recordRoutes = Object.assign(
  { getSyncPage },
  ...Object.entries(RESOURCES).map(createResourceRoutes),
);
