import { randomUUID } from 'node:crypto';
import { delay } from 'es-toolkit';
import { waitUntil } from '../operations/support/waitUntil.js';
import { SAMPLE_ITEMS } from '../support/records.js';
import { createRectangle } from '../support/shapes.js';
import { RETRY_OPTIONS } from './createRetryingClient.js';

const WRITE_INTERVAL_MS = 600;
const LOST_RESPONSE_PROBABILITY = 0.2;

/** Sometimes repeats an acknowledged write, as if its response had been lost. */
const sendWrite = async (client, method, path, options) => {
  const request = { ...options, key: randomUUID() };
  await delay(WRITE_INTERVAL_MS);
  if (Math.random() < LOST_RESPONSE_PROBABILITY) {
    await client.sendRequest(method, path, request);
  }
  return client.sendRequest(method, path, request);
};

const putRecord = async (client, resource, body, id = randomUUID()) =>
  (await sendWrite(client, 'put', `/${resource}/${id}`, { body })).body;

const postCommand = async (client, path, body) =>
  (await sendWrite(client, 'post', path, { body })).body;

const postForm = (client, path, body) =>
  sendWrite(client, 'post', path, { body, type: 'form' });

const sendDocument = (client, resource, { id, version, total }) =>
  postCommand(client, `/${resource}/${id}/send`, {
    version,
    expectedTotal: total,
  });

const createDraft = async (client, email) => {
  const fields = { name: 'Oak Ridge HOA', email };
  const { id: clientId, version } = await putRecord(client, 'clients', fields);
  const editedFields = { ...fields, notes: 'Gate on the left', version };
  await putRecord(client, 'clients', editedFields, clientId);
  const { id: propertyId } = await putRecord(client, 'properties', {
    clientId,
    address: '1420 Oak Ridge Dr',
    lat: 40,
    lng: -83,
  });
  await putRecord(client, 'measurements', {
    propertyId,
    label: 'turf',
    geometry: createRectangle({ width: 100, height: 100 }),
  });
  return putRecord(client, 'proposals', {
    clientId,
    propertyId,
    items: SAMPLE_ITEMS,
  });
};

const payByCard = async (client, cardProcessor, { publicToken }) => {
  const sessionId = await waitUntil(
    'the checkout opens',
    async () => {
      const { headers } = await postForm(client, `/i/${publicToken}/pay`, {
        portion: 'balance',
      });
      return headers.location.match(/\/checkout\/(.+)/)?.[1];
    },
    RETRY_OPTIONS,
  );
  cardProcessor.sessions.paySession(sessionId);
  // The stand-in never retries a webhook, so a fault here loses it.
  await cardProcessor.webhooks.deliverQueuedEvents();
};

/**
 * Takes a new client to an invoice of $777.60 that is paid $300.00 in cash and
 * the rest by card. Returns what the servers acknowledged.
 */
export const runJob = async (client, cardProcessor) => {
  const email = `${randomUUID()}@example.com`;
  const draft = await createDraft(client, email);
  const proposal = await sendDocument(client, 'proposals', draft);
  await postForm(client, `/p/${proposal.publicToken}/accept`, {
    acceptedName: 'Pat Morgan',
  });
  const invoice = await sendDocument(
    client,
    'invoices',
    await postCommand(client, `/proposals/${proposal.id}/invoice`),
  );
  await postCommand(client, `/invoices/${invoice.id}/payments`, {
    amount: 300,
    method: 'cash',
  });
  await payByCard(client, cardProcessor, invoice);
  return { email, proposal, invoice };
};
