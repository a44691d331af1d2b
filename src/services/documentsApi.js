import { downloadFile } from './downloadFile.js';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * @param {import('./httpClient').HttpClient} http
 * @param {import('../platform/PlatformContext').Platform} platform
 */
export const createDocumentsApi = (http, platform) => ({
  /**
   * A retry can carry a newer `version` or `snapshotUrl`, so only the email
   * identifies the command.
   * @param {'proposals' | 'invoices'} type
   * @param {Schemas['SendRequest']} body
   * @returns {Promise<Schemas['Proposal'] | Schemas['Invoice']>}
   */
  async sendDocument(type, id, body) {
    const email = [body.recipientEmail, body.message];
    try {
      return await http.sendCommand('post', `/${type}/${id}/send`, body, email);
    } catch (error) {
      if (error.code !== 'idempotency_key_reused') {
        throw error;
      }
      // The earlier attempt was applied, and only its response was lost.
      return http.getJson(`/${type}/${id}`);
    }
  },

  /** @returns {Promise<Schemas['Proposal']>} */
  createRevision: id => http.sendCommand('post', `/proposals/${id}/revisions`),

  /** @returns {Promise<Schemas['Invoice']>} */
  convertProposal: id => http.sendCommand('post', `/proposals/${id}/invoice`),

  /** @returns {Promise<{ url: string, invoice: Schemas['Invoice'] }>} */
  createPayLink: id => http.sendCommand('post', `/invoices/${id}/pay-link`),

  /** @returns {Promise<Schemas['Invoice']>} */
  voidInvoice: id => http.sendCommand('post', `/invoices/${id}/void`),

  /** `snapshotUrl` is an uploaded snapshot to print on a draft. */
  downloadPdf: (type, id, { name, snapshotUrl }) =>
    downloadFile({
      http,
      platform,
      path: `/${type}/${id}/pdf`,
      params: { snapshotUrl },
      name,
      type: 'application/pdf',
    }),
});
