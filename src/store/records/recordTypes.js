import { INPUT_FIELDS } from '../../../backend/domain/inputFields.js';

/**
 * `inputFields` are the fields of the type's PUT body. `parentFields` are
 * indexed. A type with `lazyParentField` is read from disk one parent at a time.
 */
export const RECORD_TYPES = {
  clients: {
    inputFields: INPUT_FIELDS.clients,
    parentFields: [],
  },
  properties: {
    inputFields: INPUT_FIELDS.properties,
    parentFields: ['clientId'],
  },
  measurements: {
    inputFields: INPUT_FIELDS.measurements,
    parentFields: ['propertyId'],
    lazyParentField: 'propertyId',
  },
  priceItems: {
    inputFields: INPUT_FIELDS.priceItems,
    parentFields: [],
  },
  lineItemTemplates: {
    inputFields: INPUT_FIELDS.lineItemTemplates,
    parentFields: [],
  },
  proposals: {
    inputFields: INPUT_FIELDS.proposals,
    parentFields: ['clientId', 'propertyId'],
  },
  invoices: {
    inputFields: INPUT_FIELDS.invoices,
    parentFields: ['clientId', 'propertyId'],
  },
  payments: { inputFields: [], parentFields: ['clientId', 'invoiceId'] },
  activities: {
    inputFields: INPUT_FIELDS.activities,
    parentFields: ['clientId'],
    lazyParentField: 'clientId',
  },
};

export const DOCUMENT_TYPES = ['proposals', 'invoices'];

export const isFrozenDocument = (type, record) =>
  DOCUMENT_TYPES.includes(type) && Boolean(record) && record.status !== 'draft';

export const mapRecordTypes = createValue =>
  Object.fromEntries(
    Object.keys(RECORD_TYPES).map(type => [type, createValue(type)]),
  );

export const getParentIds = (type, record) =>
  RECORD_TYPES[type].parentFields.map(field => record[field]).filter(Boolean);

/** Omits fields that are undefined. */
export const pickFields = (source, fields) =>
  Object.fromEntries(
    fields
      .filter(field => source[field] !== undefined)
      .map(field => [field, source[field]]),
  );

/** Returns the part of `record` that a PUT sends, or null without a record. */
export const pickInput = (type, record) =>
  record ? pickFields(record, RECORD_TYPES[type].inputFields) : null;

/**
 * Returns the lazy `[type, parentId]` that must be in memory to edit `record`:
 * a note's timeline, or the shapes of a shape's or a draft's property.
 */
export const getRequiredChildren = (type, record) =>
  type === 'activities'
    ? ['activities', record.clientId]
    : ['measurements', record.propertyId];
