import { downloadFile } from './downloadFile.js';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * @param {import('./httpClient').HttpClient} http
 * @param {import('../platform/PlatformContext').Platform} platform
 */
export const createDocumentsApi = (http, platform) => ({
  /**
   * @param {'proposals' | 'invoices'} type
   * @param {Schemas['SendRequest']} body
   * @returns {Promise<Schemas['Proposal'] | Schemas['Invoice']>}
   */
  sendDocument: (type, id, body) =>
    http.sendCommand('post', `/${type}/${id}/send`, body),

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
