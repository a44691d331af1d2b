const DOCUMENT_FIELDS = [
  'clientId',
  'propertyId',
  'items',
  'discount',
  'notes',
];

/** The fields of each record type that a PUT sets. */
export const INPUT_FIELDS = {
  clients: ['name', 'email', 'phone', 'billingAddress', 'notes', 'isTaxExempt'],
  properties: [
    'clientId',
    'address',
    'lat',
    'lng',
    'placeId',
    'boundary',
    'boundarySource',
  ],
  measurements: [
    'propertyId',
    'label',
    'name',
    'geometry',
    'source',
    'edited',
    'needsReview',
    'areaUnderCanopy',
  ],
  priceItems: [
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
  lineItemTemplates: ['name', 'label', 'items'],
  proposals: [...DOCUMENT_FIELDS, 'depositPct', 'validUntil'],
  invoices: [...DOCUMENT_FIELDS, 'dueDate'],
  activities: ['clientId', 'type', 'text', 'at'],
};

/** The fields of a line in `items` that a PUT sets. The others are derived. */
export const LINE_INPUT_FIELDS = [
  'id',
  'description',
  'qty',
  'unit',
  'unitPrice',
  'unitCost',
  'markupPct',
  'isTaxable',
  'isOptional',
  'isSelected',
  'priceItemId',
  'quantityRule',
  'visitPricing',
  'measurementIds',
  'hasDeletedShapes',
];
