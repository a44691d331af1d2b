import { fileURLToPath } from 'node:url';
import createPrettyStream from 'pino-pretty';
import { createLogger } from '../config/logger.js';
import { runCommand } from '../config/runCommand.js';
import { stopOnSignal } from '../config/startServer.js';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from './databases.js';
import { seedDemoCompany } from './demoCompany/seedDemoCompany.js';
import { printAddresses } from './printAddresses.js';
import { startDevelopmentServer } from './startDevelopmentServer.js';

await runCommand(async () => {
  const environment = {
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    PORT: '4000',
    ...process.env,
  };
  const port = Number(environment.PORT);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const server = await startDevelopmentServer({
    environment,
    dataDirectory: fileURLToPath(new URL('data', import.meta.url)),
    standInPorts: { inbox: port + 1, cardProcessor: port + 2 },
    logger: createLogger(environment.LOG_LEVEL ?? 'warn', createPrettyStream()),
  });
  stopOnSignal(server.close);
  console.log('Loading the demo data…');
  await seedDemoCompany(server);
  printAddresses(server);
});
