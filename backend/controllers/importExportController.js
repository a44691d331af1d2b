import { pipeline } from 'node:stream/promises';
import { findIdempotencyKey } from '../models/idempotencyKeys.js';
import { clientImporter } from '../services/importExport/clients/clientImporter.js';
import { exportCsv } from '../services/importExport/exportCsv.js';
import { importCsv } from '../services/importExport/importCsv.js';
import { priceItemImporter } from '../services/importExport/priceItems/priceItemImporter.js';
import { hashText } from '../utils/tokens.js';
import { runRequestWrite } from './requestWrites.js';

/** An import commits in batches, so its Idempotency-Key is stored after the last. */
const importOncePerKey = async (request, importer, bytes) => {
  const key = request.get('Idempotency-Key');
  const isRepeat = key && (await findIdempotencyKey(request.scope, key));
  const result = isRepeat
    ? null
    : await importCsv(request.scope, importer, bytes, { isDryRun: false });
  request.rawBody = hashText(bytes);
  return runRequestWrite(request, () => result);
};

const importRequestBody = (request, importer) => {
  const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  return request.query.dryRun
    ? importCsv(request.scope, importer, bytes, { isDryRun: true })
    : importOncePerKey(request, importer, bytes);
};

export const importClients = async (request, response) => {
  response.json(await importRequestBody(request, clientImporter));
};

export const importPriceItems = async (request, response) => {
  response.json(await importRequestBody(request, priceItemImporter));
};

export const exportRecords = async (request, response) => {
  const { exportType } = request.params;
  response.attachment(`${exportType}.csv`).set('Cache-Control', 'no-store');
  await pipeline(exportCsv(request.scope, exportType), response);
};
