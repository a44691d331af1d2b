import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ConfigurationError } from '../config/ConfigurationError.js';
import {
  assertDatabaseMigrated,
  assertDatabaseReachable,
  createDatabase,
} from '../config/database.js';
import { readRequiredVariable } from '../config/environment.js';
import { runCommand } from '../config/runCommand.js';

const parseArguments = ({ usage, options }) => {
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new ConfigurationError(`${error.message}\nUsage: ${usage}`);
  }
};

const listFiles = async (argument, fileNamePattern) => {
  // npm runs scripts in the package's directory and names the caller's in INIT_CWD.
  const inputPath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!existsSync(inputPath)) {
    throw new ConfigurationError(`${inputPath} does not exist.`);
  }
  if (!(await stat(inputPath)).isDirectory()) {
    return [inputPath];
  }
  return (await readdir(inputPath, { recursive: true }))
    .filter(fileName => fileNamePattern.test(fileName))
    .sort()
    .map(fileName => path.join(inputPath, fileName));
};

/**
 * Imports every file and directory that the command line names. A file that
 * fails is reported, sets exit status 1 and does not stop the others.
 * @param {object} command
 * @param {string} command.usage
 * @param {object} [command.options] For `parseArgs`.
 * @param {RegExp} command.fileNamePattern Selects the files of a directory.
 * @param {(database: import('knex').Knex, optionValues: object) =>
 *   (filePath: string) => Promise<string>} command.createImporter The importer
 *   returns the file's summary.
 */
export const runImportCommand = command =>
  runCommand(async () => {
    const { positionals, values } = parseArguments(command);
    const filePaths = (
      await Promise.all(
        positionals.map(argument =>
          listFiles(argument, command.fileNamePattern),
        ),
      )
    ).flat();
    if (filePaths.length === 0) {
      throw new ConfigurationError(
        `No files to import.\nUsage: ${command.usage}`,
      );
    }
    const databaseUrl = readRequiredVariable(process.env, 'DATABASE_URL');
    await assertDatabaseReachable(databaseUrl);
    const database = createDatabase(databaseUrl);
    await assertDatabaseMigrated(database);
    const importFile = command.createImporter(database, values);
    for (const filePath of filePaths) {
      try {
        console.log(
          `${path.basename(filePath)}: ${await importFile(filePath)}`,
        );
      } catch (error) {
        console.error(`Cannot import ${filePath}: ${error.message}`);
        process.exitCode = 1;
      }
    }
    await database.destroy();
  });
