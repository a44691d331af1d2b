import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './accounts.js';
import { createRectangle } from './shapes.js';

/** $720.00, which is $777.60 with 8% tax. */
export const SAMPLE_ITEMS = [
  { description: 'Overseeding', qty: 5000, unit: 'sqft', unitPrice: 0.1 },
  {
    description: 'Spring cleanup',
    qty: 1,
    unit: 'each',
    unitPrice: 200,
    markupPct: 10,
  },
];

/** A measurement's stored fields, but for `propertyId`. */
export const SAMPLE_SHAPE_FIELDS = {
  label: 'turf',
  kind: 'area',
  value: 100,
  geometry: createRectangle({ width: 10, height: 10 }),
};

/** Returns the pending response of a PUT with a new id. */
export const putNewRecord = (api, resource, body) =>
  api.put(`/${resource}/${randomUUID()}`, body);

const createRecord = (api, resource, body) =>
  getSuccessBody(putNewRecord(api, resource, body));

export const createClient = (api, fields = {}) =>
  createRecord(api, 'clients', {
    name: 'Oak Ridge HOA',
    email: `${randomUUID()}@example.com`,
    ...fields,
  });

export const createProperty = async (api, fields = {}) =>
  createRecord(api, 'properties', {
    clientId: fields.clientId ?? (await createClient(api)).id,
    address: '1420 Oak Ridge Dr',
    lat: 40,
    lng: -83,
    ...fields,
  });

/** Defaults to 10,000 sq ft of turf. */
export const createMeasurement = async (api, fields = {}) =>
  createRecord(api, 'measurements', {
    propertyId: fields.propertyId ?? (await createProperty(api)).id,
    label: 'turf',
    geometry: createRectangle({ width: 100, height: 100 }),
    ...fields,
  });

export const createProposal = async (api, { property, ...fields } = {}) => {
  const { id, clientId } = property ?? (await createProperty(api));
  return createRecord(api, 'proposals', {
    clientId,
    propertyId: id,
    items: SAMPLE_ITEMS,
    ...fields,
  });
};

export const createInvoice = async (api, fields = {}) =>
  createRecord(api, 'invoices', {
    clientId: fields.clientId ?? (await createClient(api)).id,
    items: SAMPLE_ITEMS,
    ...fields,
  });
