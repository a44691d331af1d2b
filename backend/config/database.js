import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { camelCase, mapKeys, memoize } from 'es-toolkit';
import knex from 'knex';
import pg from 'pg';
import { ConfigurationError } from './ConfigurationError.js';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows hold the API's representations: numbers, YYYY-MM-DD and ISO instants.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());

// A machine that vanishes in a transaction loses its company lock after about
// 25 s, and requests that wait for the lock give up their connections.
const SESSION_OPTIONS = [
  '-c tcp_keepalives_idle=10',
  '-c tcp_keepalives_interval=5',
  '-c tcp_keepalives_count=3',
  '-c lock_timeout=15s',
].join(' ');

const convertToCamelCase = memoize(camelCase);

export const convertToSnakeCase = memoize(identifier =>
  identifier.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

const convertRowKeys = row =>
  row?.constructor === Object
    ? mapKeys(row, (value, key) => convertToCamelCase(key))
    : row;

const createKnexLogger = logger => ({
  debug: message => logger.debug(message),
  deprecate: message => logger.warn(message),
  warn: message => logger.warn(message),
  error: message => logger.error(message),
});

/**
 * Returns a knex instance. The query builder takes and returns camelCase names;
 * `raw` SQL and its `rows` keep the schema's snake_case.
 * @param {import('pino').Logger} [logger] Defaults to the console.
 */
export const createDatabase = (databaseUrl, logger) =>
  knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      options: SESSION_OPTIONS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      types,
    },
    log: logger && createKnexLogger(logger),
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 10_000,
    migrations: { directory: MIGRATION_DIRECTORY },
    // Without this, a failed query's message would hold its bound values.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) =>
      quoteIdentifier(convertToSnakeCase(identifier)),
    postProcessResponse: result =>
      Array.isArray(result)
        ? result.map(convertRowKeys)
        : convertRowKeys(result),
  });

/** Returns a connected pg client, or throws a one-sentence ConfigurationError. */
export const connectToPostgres = async databaseUrl => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}); start it or correct DATABASE_URL.`,
      { cause: error },
    );
  }
};

export const assertDatabaseReachable = async databaseUrl => {
  const client = await connectToPostgres(databaseUrl);
  await client.end();
};

export const assertDatabaseMigrated = async database => {
  const [appliedMigrations, pendingMigrations] = await database.migrate.list({
    disableMigrationsListValidation: true,
  });
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const unknownMigration = appliedMigrations.find(
    ({ name }) => !fileNames.includes(name),
  );
  if (unknownMigration) {
    throw new ConfigurationError(
      `The database has the migration ${unknownMigration.name}, which this code lacks; deploy the newer code.`,
    );
  }
  if (pendingMigrations.length > 0) {
    throw new ConfigurationError(
      `The database lacks ${pendingMigrations.length} migration(s); run "npm run migrate".`,
    );
  }
};
