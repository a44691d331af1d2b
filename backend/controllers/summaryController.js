import { summarizeInvoices, summarizeJobs } from '../services/summaries.js';

export const getJobsSummary = async (request, response) => {
  response.json(await summarizeJobs(request.scope));
};

export const getInvoicesSummary = async (request, response) => {
  response.json(await summarizeInvoices(request.scope));
};
