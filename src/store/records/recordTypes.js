const DOCUMENT_FIELDS = [
  'clientId',
  'propertyId',
  'items',
  'discount',
  'notes',
];

/**
 * `inputFields` are the fields of the type's PUT body. `parentFields` are
 * indexed. A type with `lazyParentField` is read from disk one parent at a time.
 */
export const RECORD_TYPES = {
  clients: {
    inputFields: [
      'name',
      'email',
      'phone',
      'billingAddress',
      'notes',
      'isTaxExempt',
    ],
    parentFields: [],
  },
  properties: {
    inputFields: [
      'clientId',
      'address',
      'lat',
      'lng',
      'placeId',
      'boundary',
      'boundarySource',
    ],
    parentFields: ['clientId'],
  },
  measurements: {
    inputFields: [
      'propertyId',
      'label',
      'name',
      'geometry',
      'source',
      'edited',
      'needsReview',
      'areaUnderCanopy',
    ],
    parentFields: ['propertyId'],
    lazyParentField: 'propertyId',
  },
  priceItems: {
    inputFields: [
      'name',
      'unit',
      'unitPrice',
      'unitCost',
      'isTaxable',
      'quantityRule',
      'visitPricing',
      'active',
      'label',
      'defaultQty',
    ],
    parentFields: [],
  },
  lineItemTemplates: {
    inputFields: ['name', 'label', 'items'],
    parentFields: [],
  },
  proposals: {
    inputFields: [...DOCUMENT_FIELDS, 'depositPct', 'validUntil'],
    parentFields: ['clientId', 'propertyId'],
  },
  invoices: {
    inputFields: [...DOCUMENT_FIELDS, 'dueDate'],
    parentFields: ['clientId', 'propertyId'],
  },
  payments: { inputFields: [], parentFields: ['clientId', 'invoiceId'] },
  activities: {
    inputFields: ['clientId', 'type', 'text', 'at'],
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

export const getLinkedShapeIds = record =>
  (record.items ?? []).flatMap(line => line.measurementIds ?? []);

/**
 * Returns the lazy `[type, parentId]` that must be in memory to edit `record`:
 * a note's timeline, or the shapes of a shape's or a draft's property.
 */
export const getRequiredChildren = (type, record) =>
  type === 'activities'
    ? ['activities', record.clientId]
    : ['measurements', record.propertyId];
