import { findRecordPage } from '../models/recordLists.js';
import { getRecord } from '../models/records.js';
import { removeRecord, saveRecord } from '../services/records/editRecords.js';
import { runRequestWrite } from './requestWrites.js';

export const listRecords = recordType => async (request, response) => {
  response.json(await findRecordPage(request.scope, recordType, request.query));
};

export const readRecord = recordType => async (request, response) => {
  response.json(await getRecord(request.scope, recordType, request.params.id));
};

export const putRecord = resource => async (request, response) => {
  response.json(
    await runRequestWrite(request, write =>
      saveRecord(write, resource, request.params.id, request.body),
    ),
  );
};

export const deleteRecord = resource => async (request, response) => {
  await runRequestWrite(request, write =>
    removeRecord(write, resource, request.params.id, request.query.version),
  );
  response.status(204).end();
};
