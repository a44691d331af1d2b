import { ConfigurationError } from '../config/ConfigurationError.js';
import {
  assertDatabaseMigrated,
  assertDatabaseReachable,
  createDatabase,
} from '../config/database.js';
import { readRequiredVariable } from '../config/environment.js';
import { runCommand } from '../config/runCommand.js';
import { advanceRestoredCompanies } from '../models/restores.js';

const parseSkipCount = (text = '') => {
  if (!/^\d{1,6}$/.test(text)) {
    throw new ConfigurationError(
      'Usage: npm run finish:restore -- SKIP_COUNT, where SKIP_COUNT exceeds the number of proposals or invoices that any company created after the backup.',
    );
  }
  return Number(text);
};

await runCommand(async () => {
  const skipCount = parseSkipCount(process.argv[2]);
  const databaseUrl = readRequiredVariable(process.env, 'DATABASE_URL');
  await assertDatabaseReachable(databaseUrl);
  const database = createDatabase(databaseUrl);
  await assertDatabaseMigrated(database);
  const companyCount = await advanceRestoredCompanies(database, skipCount);
  await database.destroy();
  console.log(
    `Companies restored: ${companyCount}. Their phones will sync from the start, and ${skipCount} document numbers are skipped.`,
  );
});
