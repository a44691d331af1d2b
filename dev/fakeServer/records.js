import { randomUUID } from 'node:crypto';
import {
  buildDocumentDetails,
  getPricedShapes,
} from '../../backend/domain/documentDetails.js';
import {
  buildDocumentNumber,
  NUMBER_COUNTER_FIELDS,
} from '../../backend/domain/documentNumbers.js';
import { priceDraft } from '../../backend/domain/pricing.js';
import { NEW_PRICE_ITEM } from '../../backend/domain/pricingSchemas.js';
import {
  getInvoiceBalance,
  getInvoiceStatus,
} from '../../backend/domain/statuses.js';
import {
  deriveMeasurement,
  getRecordDefaults,
  hasLivePricing,
} from '../../src/store/records/recordDefaults.js';
import {
  DOCUMENT_TYPES,
  RECORD_TYPES,
} from '../../src/store/records/recordTypes.js';

const PARENT_FIELDS = { clients: 'clientId', properties: 'propertyId' };

const SERVER_ONLY_DEFAULTS = {
  priceItems: { ...NEW_PRICE_ITEM, unitPrice: 0 },
  lineItemTemplates: { label: null },
  payments: {
    method: 'cash',
    externalId: null,
    reference: null,
    refundedAmount: 0,
    reversedAt: null,
    reversalReason: null,
    disputeStatus: null,
    chargebackAmount: 0,
  },
};

const ANONYMOUS_USER = { id: null, displayName: null };

const createDocumentIdentity = (database, type, id) => {
  const counterField = NUMBER_COUNTER_FIELDS[type];
  const sequenceNumber = database.company[counterField];
  database.updateCompany({ [counterField]: sequenceNumber + 1 });
  return {
    number: buildDocumentNumber(type, sequenceNumber),
    publicToken: randomUUID(),
    pdfUrl: `/${type}/${id}/pdf`,
  };
};

const createBlankRecord = (database, type, id, user) => {
  const createdAt = new Date().toISOString();
  return {
    ...getRecordDefaults(type, { company: database.company, user, createdAt }),
    ...SERVER_ONLY_DEFAULTS[type],
    ...(type === 'payments' && { paidAt: createdAt }),
    ...(DOCUMENT_TYPES.includes(type) &&
      createDocumentIdentity(database, type, id)),
    id,
    version: database.deletionsById.get(id)?.version ?? 0,
  };
};

const deriveDocument = (database, type, fields, previous) => {
  const context = {
    company: database.company,
    client: database.getRecord('clients', fields.clientId),
    property: database.findRecord('properties', fields.propertyId),
    measurements: database.findRecords('measurements', {
      propertyId: fields.propertyId,
    }),
  };
  const isPriced = previous
    ? !hasLivePricing(previous)
    : 'itemsTotal' in fields;
  const document = { ...fields, ...(!isPriced && priceDraft(fields, context)) };
  if (type === 'invoices') {
    document.issuedAt ??=
      document.status === 'draft' ? null : document.createdAt;
    document.voidedAt ??=
      document.status === 'void' ? document.createdAt : null;
    document.balance = getInvoiceBalance(document);
    document.status = getInvoiceStatus(document, database.getToday());
  }
  if (document.status !== 'draft') {
    const pricedShapes = getPricedShapes(document.items, context.measurements);
    document.frozenDetails ??= buildDocumentDetails({
      ...context,
      pricedShapes,
    });
  }
  return document;
};

const storeRecord = (database, type, record) => {
  if (DOCUMENT_TYPES.includes(type)) {
    const previous = database.findRecord(type, record.id);
    return database.putRecord(
      type,
      deriveDocument(database, type, record, previous),
    );
  }
  return database.putRecord(
    type,
    type === 'measurements' ? deriveMeasurement(record) : record,
  );
};

/** Changes fields as the server does, leaving `version` unchanged. */
export const patchRecord = (database, type, id, fields) =>
  storeRecord(database, type, {
    ...database.getRecord(type, id),
    updatedAt: new Date().toISOString(),
    ...fields,
  });

export const repriceDrafts = (database, filter) =>
  DOCUMENT_TYPES.forEach(type =>
    database
      .findRecords(type, filter)
      .filter(hasLivePricing)
      .forEach(draft => storeRecord(database, type, draft)),
  );

/** Creates a record, or changes its fields as a user does. */
export const saveRecord = (database, type, fields, user = ANONYMOUS_USER) => {
  const id = fields.id ?? randomUUID();
  const current =
    database.findRecord(type, id) ??
    createBlankRecord(database, type, id, user);
  const record = storeRecord(database, type, {
    ...current,
    updatedAt: new Date().toISOString(),
    ...fields,
    ...(fields.items && {
      items: fields.items.map(line => ({
        ...line,
        id: line.id ?? randomUUID(),
      })),
    }),
    id,
    version: current.version + 1,
  });
  if (type === 'measurements') {
    repriceDrafts(database, { propertyId: record.propertyId });
  } else if (type === 'clients') {
    repriceDrafts(database, { clientId: id });
  }
  return record;
};

/** Also removes the record's children. A client with invoices is only marked. */
export const removeRecord = (database, type, id) => {
  const { propertyId } = database.getRecord(type, id);
  if (
    type === 'clients' &&
    database.findRecords('invoices', { clientId: id }).length > 0
  ) {
    patchRecord(database, type, id, { deletedAt: new Date().toISOString() });
    return;
  }
  Object.keys(RECORD_TYPES)
    .filter(childType =>
      RECORD_TYPES[childType].parentFields.includes(PARENT_FIELDS[type]),
    )
    .forEach(childType =>
      database
        .findRecords(childType, { [PARENT_FIELDS[type]]: id })
        .forEach(child => removeRecord(database, childType, child.id)),
    );
  database.deleteRecord(type, id);
  if (type === 'measurements') {
    repriceDrafts(database, { propertyId });
  }
};
