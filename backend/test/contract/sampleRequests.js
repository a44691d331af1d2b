import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createPasswordReset } from '../../models/passwordResets.js';
import {
  createEstimator,
  createUser,
  getSuccessBody,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { putNewRecord, SAMPLE_ITEMS } from '../support/records.js';
import { createRectangle } from '../support/shapes.js';

const SQUARE = createRectangle({ width: 100, height: 100 });
const SEND_BODY = { version: 1, expectedTotal: 777.6 };
const PAYMENT_BODY = { amount: 300, method: 'cash' };

const RECORD_BODY_BUILDERS = {
  clients: () => ({ name: 'Oak Ridge HOA', email: 'board@example.com' }),
  properties: async owner => ({
    clientId: await createSampleRecord(owner, 'clients'),
    address: '1420 Oak Ridge Dr',
    boundary: SQUARE,
  }),
  measurements: async owner => ({
    propertyId: await createSampleRecord(owner, 'properties'),
    label: 'turf',
    geometry: SQUARE,
  }),
  'price-items': () => ({ name: 'Mulch', unit: 'yd3', unitPrice: 95 }),
  'line-item-templates': () => ({ name: 'Spring', items: SAMPLE_ITEMS }),
  proposals: async owner => {
    const propertyId = await createSampleRecord(owner, 'properties');
    const { clientId } = await getSuccessBody(
      owner.get(`/properties/${propertyId}`),
    );
    return { clientId, propertyId, items: SAMPLE_ITEMS };
  },
  invoices: owner => RECORD_BODY_BUILDERS.proposals(owner),
  activities: async owner => ({
    clientId: await createSampleRecord(owner, 'clients'),
    text: 'Called the board',
  }),
};

const OTHER_RECORD_CREATORS = {
  members: async owner => (await createEstimator(owner)).user,
  invites: owner => getSuccessBody(owner.post('/invites', {})),
  payments: async owner => {
    const invoiceId = await createSampleRecord(owner, 'invoices');
    await getSuccessBody(
      owner.post(`/invoices/${invoiceId}/payments`, PAYMENT_BODY),
    );
    return (await owner.get('/payments').query({ invoiceId })).body.items[0];
  },
};

/** Returns the id of a new record in the owner's company. */
export const createSampleRecord = async (owner, resource) => {
  const record =
    (await OTHER_RECORD_CREATORS[resource]?.(owner)) ??
    (await getSuccessBody(
      putNewRecord(
        owner,
        resource,
        await RECORD_BODY_BUILDERS[resource](owner),
      ),
    ));
  return record.id;
};

const createCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: TEST_PASSWORD,
});

/** The parts of a valid request, for each operation that is not a PUT. */
const COMMAND_SAMPLES = {
  signUp: () => ({ body: createCredentials() }),
  signIn: () => ({ body: createCredentials() }),
  requestPasswordReset: () => ({ body: createCredentials() }),
  resetPassword: async ({ server }) => {
    const { user } = await createUser(server);
    const token = await createPasswordReset(
      server.dependencies.database,
      user.id,
    );
    return { params: { token }, body: { password: TEST_PASSWORD } };
  },
  updateAccount: () => ({ body: { displayName: 'Dana' } }),
  changePassword: () => ({
    body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  }),
  deleteAccount: () => ({ body: { password: 'not the password' } }),
  createCompany: () => ({ body: { name: 'Second Co.' } }),
  updateCompany: () => ({ body: { terms: 'Net 30' } }),
  updateMember: () => ({ body: { role: 'owner' } }),
  createInvite: () => ({ body: {} }),
  acceptInvite: () => ({ body: { inviteCode: 'AAAA-AAAA-AAAA' } }),
  sendProposal: () => ({ body: SEND_BODY }),
  sendInvoice: () => ({ body: SEND_BODY }),
  uploadMedia: () => ({
    body: '--sample--\r\n',
    contentType: 'multipart/form-data; boundary=sample',
  }),
  getMedia: () => ({ params: { fileName: 'unknown.png' } }),
  recordPayment: () => ({ body: PAYMENT_BODY }),
  reversePayment: () => ({ body: { reason: 'Mistyped' } }),
  createOnboardingLink: () => ({ body: {} }),
  receiveStripeWebhook: () => ({ body: {} }),
  acceptProposal: () => ({ body: { acceptedName: 'Pat Morgan' } }),
  declineProposal: () => ({ body: { declineReason: 'Next year' } }),
  startCheckout: () => ({ body: { portion: 'balance' } }),
  importClients: () => ({
    body: 'name,email\nOak Ridge HOA,board@example.com',
  }),
  importPriceItems: () => ({ body: 'name,unit,price\nMulch,yd3,95' }),
  exportRecords: () => ({ params: { exportType: 'clients' } }),
  searchPlaces: () => ({ query: { q: '18 cedar' } }),
  getImageryCoverage: () => ({ query: { lat: 40, lng: -83 } }),
  getImageryTile: async owner => ({
    params: { z: 19, x: 141_266, y: 198_484 },
    query: { token: (await owner.get('/imagery/access')).body.token },
  }),
  getImageryImage: async owner => ({
    query: {
      token: (await owner.get('/imagery/access')).body.token,
      west: -83,
      south: 40,
      east: -82.999,
      north: 40.001,
      width: 64,
      height: 64,
    },
  }),
  measureLot: () => ({ body: { lat: 40, lng: -83, boundary: SQUARE } }),
};

const createPublicToken = async (owner, resource) => {
  const id = await createSampleRecord(owner, resource);
  const document = await getSuccessBody(
    owner.post(`/${resource}/${id}/send`, SEND_BODY),
  );
  return document.publicToken;
};

const createPathParams = async (owner, path) => {
  const [, segment] = path.split('/');
  if (path.includes('{id}')) {
    return { id: await createSampleRecord(owner, segment) };
  }
  const resource = { p: 'proposals', i: 'invoices' }[segment];
  return {
    token: resource ? await createPublicToken(owner, resource) : 'unknown',
  };
};

/** Edits a new record with its own fields, since a record cannot change parent. */
const createEditSample = async (owner, resource) => {
  const body = await RECORD_BODY_BUILDERS[resource](owner);
  const { id, version } = await getSuccessBody(
    putNewRecord(owner, resource, body),
  );
  return { params: { id }, body: { ...body, version } };
};

/** Returns a well-formed request on new records of the owner's company. */
export const createSampleRequest = async (owner, operation) => {
  const { method, path, operationId, requestBody } = operation;
  const sample =
    method === 'put'
      ? await createEditSample(owner, path.split('/')[1])
      : await COMMAND_SAMPLES[operationId]?.(owner);
  if (requestBody && !sample) {
    throw new Error(`COMMAND_SAMPLES has no entry for ${operationId}`);
  }
  return {
    method,
    path,
    params: sample?.params ?? (await createPathParams(owner, path)),
    query: {},
    contentType: Object.keys(requestBody?.content ?? {})[0],
    ...sample,
  };
};

/** @param {{ server: object, token?: string }} sender */
export const sendSampleRequest = ({ server, token }, sample) => {
  const url = sample.path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(sample.params[name]),
  );
  return supertest(server.url)
    [sample.method](url)
    .query(sample.query)
    .set({
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(sample.contentType && { 'Content-Type': sample.contentType }),
    })
    .send(sample.body);
};
