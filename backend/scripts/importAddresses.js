import { importAddresses } from '../services/geodata/importAddresses.js';
import { describeSummary, printProgress } from './reportImport.js';
import { runImportCommand } from './runImportCommand.js';

await runImportCommand({
  usage: 'npm run import:addresses -- PATH...',
  fileNamePattern: /\.(csv|geojsonl?|ndjson)(\.gz)?$/i,
  createImporter: database => async filePath =>
    describeSummary(await importAddresses(database, filePath, printProgress)),
});
