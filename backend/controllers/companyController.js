import { findCompany } from '../models/companies.js';
import {
  changeCompanySettings,
  registerCompany,
} from '../services/accounts/companies.js';
import { readSyncPage } from '../services/sync.js';
import { runAccountWrite, runRequestWrite } from './requestWrites.js';

export const createCompany = async (request, response) => {
  const company = await runAccountWrite(request, write =>
    registerCompany(write, request.body),
  );
  response.status(201).json(company);
};

export const getCompany = async ({ scope }, response) => {
  response.json(await findCompany(scope.database, scope.company.id));
};

export const updateCompany = async (request, response) => {
  response.json(
    await runRequestWrite(request, write =>
      changeCompanySettings(write, request.body),
    ),
  );
};

export const getSyncPage = async (request, response) => {
  response.json(await readSyncPage(request.scope, request.query.cursor));
};
