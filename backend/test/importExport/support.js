import { sortBy } from 'es-toolkit';
import { getSuccessBody } from '../support/accounts.js';

/** `content` is a Buffer, a string or an array of lines. */
export const postCsv = (api, importType, content) =>
  api
    .post(`/imports/${importType}`)
    .type('text/csv')
    .send(Array.isArray(content) ? content.join('\n') : content);

export const importClients = (api, content) =>
  getSuccessBody(postCsv(api, 'clients', content));

export const importPriceItems = (api, content) =>
  getSuccessBody(postCsv(api, 'price-items', content));

export const listRecords = async (api, resource) =>
  sortBy((await getSuccessBody(api.get(`/${resource}?limit=500`))).items, [
    'name',
    'address',
  ]);

export const listValues = async (api, resource, field) =>
  (await listRecords(api, resource)).map(record => record[field]);

export const findPriceItem = async (api, name) =>
  (await listRecords(api, 'price-items')).find(item => item.name === name);

export const readExport = async (api, exportType) =>
  (await api.get(`/exports/${exportType}`)).text;
