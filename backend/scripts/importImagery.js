import { DateTime } from 'luxon';
import { ConfigurationError } from '../config/ConfigurationError.js';
import { readRequiredVariable } from '../config/environment.js';
import { importGeoTiff } from '../imagery/sources/geotiff/importGeoTiff.js';
import { runImportCommand } from './runImportCommand.js';

const parseCaptureDate = text => {
  if (
    text &&
    !(/^\d{4}(-\d\d-\d\d)?$/.test(text) && DateTime.fromISO(text).isValid)
  ) {
    throw new ConfigurationError(
      `--captured-on must be YYYY or YYYY-MM-DD, received "${text}".`,
    );
  }
  return text || null;
};

await runImportCommand({
  usage:
    'npm run import:imagery -- PATH... [--source CREDIT] [--captured-on YYYY[-MM-DD]]',
  options: {
    source: { type: 'string', default: 'Aerial imagery' },
    'captured-on': { type: 'string' },
  },
  fileNamePattern: /\.tiff?$/i,
  createImporter: (database, options) => {
    const mediaDirectory = readRequiredVariable(process.env, 'MEDIA_DIRECTORY');
    const attribution = {
      source: options.source,
      capturedOn: parseCaptureDate(options['captured-on']),
    };
    return async filePath => {
      await importGeoTiff({ database, mediaDirectory }, filePath, attribution);
      return 'imported';
    };
  },
});
