import { migrateDatabase } from '../../config/migrateDatabase.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';

/** Migrates once; each test file then gets its own copy of the database. */
const createTemplateDatabase = async project => {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
};

export default createTemplateDatabase;
