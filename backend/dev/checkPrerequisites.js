import { runCommand } from '../config/runCommand.js';
import { findChromium } from '../integrations/findChromium.js';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from './databases.js';

// Runs before Metro and the preview start, so that their output hides no error.
await runCommand(async () => {
  findChromium(process.env.CHROMIUM_PATH);
  await createDatabaseIfMissing(getDevelopmentDatabaseUrl());
});
