import { beforeEach, expect, test } from 'vitest';
import { getInstantAfter } from '../../utils/instants.js';
import {
  createEstimator,
  createOwner,
  getSuccessBody,
} from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import { readSubjects } from '../support/inbox.js';
import {
  connectPaymentAccount,
  createOnboardingUrl,
} from '../support/payments.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;
let processor;

beforeEach(async () => {
  owner = await createOwner(server);
  processor = server.standIns.cardProcessor;
  processor.setAvailable(true);
});

const getStatus = async () =>
  (await getSuccessBody(owner.get('/payment-account'))).status;

const getCompany = () => getSuccessBody(owner.get('/company'));

const connectAndDeauthorize = async () => {
  const { paymentAccountId } = await connectPaymentAccount(owner);
  processor.accounts.deauthorizeAccount(paymentAccountId);
};

test('starts as not connected', async () => {
  expect(await getStatus()).toBe('not_connected');
});

test('needs details until onboarding is finished', async () => {
  await createOnboardingUrl(owner);

  expect(await getStatus()).toBe('needs_details');
});

test('is connected by the webhook that follows onboarding', async () => {
  const company = await connectPaymentAccount(owner);

  expect(company.paymentAccountStatus).toBe('connected');
});

test('retrieves a status whose webhook never came', async () => {
  await createOnboardingUrl(owner);

  processor.accounts.setCapabilityStatus(
    (await getCompany()).paymentAccountId,
    'active',
  );

  expect(await getStatus()).toBe('connected');
});

test('continues onboarding with the same account', async () => {
  await createOnboardingUrl(owner);
  const { paymentAccountId } = await getCompany();

  await createOnboardingUrl(owner);

  expect(await getCompany()).toMatchObject({ paymentAccountId });
});

test('replaces an onboarding link that was already opened', async () => {
  const url = await createOnboardingUrl(owner);
  await fetch(url);

  const response = await fetch(url);

  expect(response.url).not.toBe(url);
  expect(await response.text()).toContain('Submit details');
});

test('does not replace an onboarding link after an hour', async () => {
  const url = await createOnboardingUrl(owner);
  setCurrentTime(getInstantAfter({ minutes: 61 }));

  const response = await fetch(url);

  expect(await response.text()).toContain('This setup link has expired');
});

test('leads back to the app after onboarding', async () => {
  const response = await fetch(await createOnboardingUrl(owner), {
    method: 'POST',
  });

  expect(await response.text()).toContain('href="yardmark://card-payments"');
});

test('refuses onboarding to an estimator', async () => {
  const estimator = await createEstimator(owner);

  const response = await estimator.post('/payment-account/onboarding-link', {});

  expect(response.status).toBe(403);
});

test('refuses a country in which no account can be opened', async () => {
  const response = await owner.post('/payment-account/onboarding-link', {
    country: 'ZZ',
  });

  expect(response.body.errors).toEqual([
    { field: 'country', message: 'Choose a country.' },
  ]);
});

test('tells the owner when the processor is down', async () => {
  processor.setAvailable(false);

  const response = await owner.post('/payment-account/onboarding-link', {});

  expect(response.body).toMatchObject({
    status: 503,
    detail:
      'Stripe is not responding. Try again in a few minutes. You can still record cash and checks.',
  });
});

test('forgets a deauthorized account', async () => {
  await connectAndDeauthorize();

  await processor.webhooks.deliverQueuedEvents();

  expect(await getCompany()).toMatchObject({
    paymentAccountId: null,
    paymentAccountStatus: 'not_connected',
  });
});

test('emails the owner about a deauthorization', async () => {
  await connectAndDeauthorize();

  await processor.webhooks.deliverQueuedEvents();

  expect(await readSubjects(server, owner.user.email)).toEqual([
    'Card payments are off',
  ]);
});

test('connects a new account after a deauthorization whose webhook never came', async () => {
  await connectAndDeauthorize();
  processor.webhooks.takeEvents();

  await connectPaymentAccount(owner);

  expect(await getStatus()).toBe('connected');
});
