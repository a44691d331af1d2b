import { createAccountApi } from './accountApi.js';
import { createCompanyApi } from './companyApi.js';
import { createDocumentsApi } from './documentsApi.js';
import { createGeodataApi } from './geodataApi.js';
import { createHttpClient } from './httpClient.js';
import { createImportExportApi } from './importExportApi.js';
import { createMediaApi } from './mediaApi.js';
import { createPaymentsApi } from './paymentsApi.js';
import { createRecordsApi } from './recordsApi.js';
import { createTeamApi } from './teamApi.js';

/**
 * Every call resolves with the response body or rejects with an ApiError.
 * @param {Parameters<typeof createHttpClient>[0]} options
 */
export const createApi = options => {
  const http = createHttpClient(options);
  return {
    ...createAccountApi(http),
    ...createCompanyApi(http),
    ...createTeamApi(http),
    ...createRecordsApi(http),
    ...createPaymentsApi(http),
    ...createGeodataApi(http),
    ...createDocumentsApi(http, options.platform),
    ...createMediaApi(http, options.platform),
    ...createImportExportApi(http, options.platform),
  };
};
