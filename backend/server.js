import {
  assertDatabaseMigrated,
  assertDatabaseReachable,
} from './config/database.js';
import { createDependencies } from './config/dependencies.js';
import { readConfig } from './config/environment.js';
import { runCommand } from './config/runCommand.js';
import { startServer, stopOnSignal } from './config/startServer.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  await assertDatabaseReachable(config.databaseUrl);
  const dependencies = createDependencies(config);
  await assertDatabaseMigrated(dependencies.database);
  stopOnSignal(await startServer(dependencies));
});
