import supertest from 'supertest';
import { createOwner, getSuccessBody } from './accounts.js';

/** Returns the pending response of recording $300.00 in cash. */
export const postPayment = (api, invoice, fields = {}) =>
  api.post(`/invoices/${invoice.id}/payments`, {
    amount: 300,
    method: 'cash',
    ...fields,
  });

export const postReversal = (api, payment, reason = 'Wrong amount') =>
  api.post(`/payments/${payment.id}/reversal`, { reason });

/** Returns the invoice's payments, newest first. */
export const listPayments = async (api, invoice) =>
  (await getSuccessBody(api.get(`/payments?invoiceId=${invoice.id}`))).items;

export const createOnboardingUrl = async owner =>
  (await getSuccessBody(owner.post('/payment-account/onboarding-link', {})))
    .url;

/** Completes the stand-in's onboarding, and returns the updated company. */
export const connectPaymentAccount = async owner => {
  await fetch(await createOnboardingUrl(owner), { method: 'POST' });
  return getSuccessBody(owner.get('/company'));
};

export const createConnectedOwner = async (server, companyFields) => {
  const owner = await createOwner(server, companyFields);
  return { ...owner, company: await connectPaymentAccount(owner) };
};

/** Presses a Pay button on the invoice page, and describes where it leads. */
export const startCheckout = async (server, invoice, portion = 'balance') => {
  const { headers } = await supertest(server.url)
    .post(`/i/${invoice.publicToken}/pay`)
    .type('form')
    .send({ portion })
    .expect(303);
  const url = new URL(headers.location, server.url);
  return {
    url: url.href,
    notice: url.searchParams.get('notice'),
    sessionId: url.pathname.match(/^\/checkout\/(.+)/)?.[1],
  };
};
