import { randomUUID } from 'node:crypto';

// One grass-green pixel stands for every logo, snapshot and aerial image.
const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWOILggAAAJFARwH5papAAAAAElFTkSuQmCC',
  'base64',
);

const getImage = () => ({ fileType: 'png', content: PIXEL_PNG });

const getPdf = () => ({
  fileType: 'pdf',
  content: Buffer.from('%PDF-1.4\n%%EOF\n'),
});

const importNothing = () => ({
  columns: [],
  rowCount: 0,
  createdCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  unlocatedCount: 0,
  errorCount: 0,
  errors: [],
  ignoredCount: 0,
  ignoredRows: [],
});

/** File contents are fixed. Override a route for a specific result. */
export const fileRoutes = {
  uploadMedia: () => ({ url: `/media/${randomUUID()}.png` }),
  getMedia: getImage,
  getImageryTile: getImage,
  getImageryImage: getImage,
  getProposalPdf: getPdf,
  getInvoicePdf: getPdf,
  importClients: importNothing,
  importPriceItems: importNothing,
  exportRecords: () => ({ fileType: 'csv', content: Buffer.from('Name\r\n') }),
};
