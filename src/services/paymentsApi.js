/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {import('./httpClient').HttpClient} http */
export const createPaymentsApi = http => ({
  /** @returns {Promise<Schemas['Invoice']>} */
  recordPayment: (invoiceId, body) =>
    http.sendCommand('post', `/invoices/${invoiceId}/payments`, body),

  /** @returns {Promise<Schemas['Invoice']>} */
  reversePayment: (paymentId, body) =>
    http.sendCommand('post', `/payments/${paymentId}/reversal`, body),

  /** @returns {Promise<Schemas['JobsSummary']>} */
  getJobsSummary: () => http.getJson('/summaries/jobs'),

  /** @returns {Promise<Schemas['InvoicesSummary']>} */
  getInvoicesSummary: () => http.getJson('/summaries/invoices'),

  /** @returns {Promise<{ status: Schemas['PaymentAccountStatus'], isProcessorConfigured: boolean }>} */
  getPaymentAccount: () => http.getJson('/payment-account'),

  /** @returns {Promise<{ url: string }>} */
  createOnboardingLink: (body = {}) =>
    http.sendCommand('post', '/payment-account/onboarding-link', body),
});
