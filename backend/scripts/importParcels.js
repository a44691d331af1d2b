import { importParcels } from '../services/geodata/importParcels.js';
import { describeSummary, printProgress } from './reportImport.js';
import { runImportCommand } from './runImportCommand.js';

await runImportCommand({
  usage: 'npm run import:parcels -- PATH...',
  fileNamePattern: /\.(geojsonl?|ndjson)(\.gz)?$/i,
  createImporter: database => async filePath =>
    describeSummary(await importParcels(database, filePath, printProgress)),
});
