import { runCompanyWrite } from '../../services/companyWrite.js';

/** Runs `operation` as a write to an API client's company, without a request. */
export const runDirectWrite = ({ server, company }, operation) =>
  runCompanyWrite(
    { database: server.dependencies.database, company },
    operation,
  );
