import { downloadFile } from './downloadFile.js';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

// The response arrives after the last of up to 50,000 rows is saved.
const IMPORT_TIMEOUT_MS = 180_000;

/**
 * @param {import('./httpClient').HttpClient} http
 * @param {import('../platform/PlatformContext').Platform} platform
 */
export const createImportExportApi = (http, platform) => ({
  /**
   * @param {'clients' | 'price-items'} importType
   * @returns {Promise<Schemas['ImportResult']>}
   */
  importCsv: async (importType, file, { dryRun, onProgress } = {}) =>
    http.sendRequest({
      method: 'post',
      url: `/imports/${importType}`,
      params: { dryRun },
      data: await platform.files.readBytes(file),
      headers: { 'Content-Type': 'text/csv' },
      idempotencyKey: platform.createId(),
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress:
        onProgress && (event => onProgress(event.progress ?? 0)),
    }),

  /** @param {'clients' | 'price-items' | 'invoices' | 'payments'} exportType */
  exportCsv: exportType =>
    downloadFile({
      http,
      platform,
      path: `/exports/${exportType}`,
      name: `${exportType}.csv`,
      type: 'text/csv',
    }),
});
