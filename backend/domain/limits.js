const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: 2 * MEGABYTE,
  imageBytes: 15 * MEGABYTE,
  imagePixels: 50_000_000,
  csvBytes: 20 * MEGABYTE,
  csvRows: 50_000,
  verticesPerShape: 5_000,
  shapesPerProperty: 2_000,
  linesPerDocument: 500,
  linkedShapeBytes: 10 * MEGABYTE,
  autoMeasureAcres: 50,
  failedSignIns: 10,
  passwordResetsPerEmail: 5,
  authRequestsPerIpAddress: 2_000,
  emailsPerDay: 2_000,
  amount: 999_999_999.99,
};
