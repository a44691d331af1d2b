/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {Schemas['RecordType']} type */
export const getCollectionPath = type =>
  `/${type.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;

const getRecordPath = (type, id) => `${getCollectionPath(type)}/${id}`;

/**
 * Every `type` is a `Schemas['RecordType']`.
 * @param {import('./httpClient').HttpClient} http
 */
export const createRecordsApi = http => ({
  /** @returns {Promise<Schemas['SyncPage']>} */
  getSyncPage: cursor => http.getJson('/sync', { cursor }),

  /** @returns {Promise<{ items: Schemas['RecordStamp'][], nextCursor: string | null }>} */
  listRecords: (type, params) => http.getJson(getCollectionPath(type), params),

  /** @returns {Promise<Schemas['RecordStamp']>} */
  getRecord: (type, id) => http.getJson(getRecordPath(type, id)),

  /** @returns {Promise<Schemas['RecordStamp']>} */
  saveRecord: (type, id, { value, version, idempotencyKey }) =>
    http.sendRequest({
      method: 'put',
      url: getRecordPath(type, id),
      data: { ...value, version },
      idempotencyKey,
    }),

  deleteRecord: (type, id, { version, idempotencyKey }) =>
    http.sendRequest({
      method: 'delete',
      url: getRecordPath(type, id),
      params: { version },
      idempotencyKey,
    }),
});
