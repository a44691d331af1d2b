import { Logger, runMigrations } from 'graphile-worker';
import { assertDatabaseReachable, createDatabase } from './database.js';

/** Migrates the app's and the job queue's schemas; returns the new files. */
export const migrateDatabase = async databaseUrl => {
  await assertDatabaseReachable(databaseUrl);
  await runMigrations({
    connectionString: databaseUrl,
    logger: new Logger(() => () => {}),
  });
  const database = createDatabase(databaseUrl);
  try {
    const [, fileNames] = await database.migrate.latest();
    return fileNames;
  } finally {
    await database.destroy();
  }
};
