import { beforeAll, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { createSentInvoice } from '../support/documents.js';
import { postPayment, startCheckout } from '../support/payments.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer({
  getEnvironment: () => ({ STRIPE_SECRET_KEY: '' }),
});
let owner;

// The company was connected before the operator removed the key.
beforeAll(async () => {
  owner = await createOwner(server);
  await runDirectWrite(owner, server.standIns.cardProcessor.connectCompany);
});

test('reports that no processor is configured', async () => {
  const response = await owner.get('/payment-account');

  expect(response.body).toEqual({
    status: 'not_connected',
    isProcessorConfigured: false,
  });
});

test('refuses onboarding with an explanation', async () => {
  const response = await owner.post('/payment-account/onboarding-link', {});

  expect(response.body.detail).toBe(
    'Card payments are not set up on this server. You can still record cash and checks.',
  );
});

test('tells the client that cards are unavailable', async () => {
  const { notice } = await startCheckout(
    server,
    await createSentInvoice(owner),
  );

  expect(notice).toBe('card_unavailable');
});

test('still records cash', async () => {
  const response = await postPayment(owner, await createSentInvoice(owner));

  expect(response.body.balance).toBe(477.6);
});
