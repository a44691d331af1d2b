import { readRequiredVariable } from '../config/environment.js';
import { migrateDatabase } from '../config/migrateDatabase.js';
import { runCommand } from '../config/runCommand.js';

await runCommand(async () => {
  const fileNames = await migrateDatabase(
    readRequiredVariable(process.env, 'DATABASE_URL'),
  );
  fileNames.forEach(fileName => console.log(`Applied ${fileName}`));
  console.log('The database is up to date.');
});
