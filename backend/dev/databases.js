import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { ConfigurationError } from '../config/ConfigurationError.js';
import { connectToPostgres } from '../config/database.js';

// Linux packages trust local users only on this socket; macOS ones on TCP too.
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const INSUFFICIENT_PRIVILEGE = '42501';

export const getDevelopmentDatabaseUrl = () =>
  process.env.DATABASE_URL ??
  `postgresql://${encodeURIComponent(userInfo().username)}@localhost/yardmark_dev${
    existsSync(LINUX_SOCKET_DIRECTORY) ? `?host=${LINUX_SOCKET_DIRECTORY}` : ''
  }`;

const getDatabaseName = databaseUrl =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const quoteDatabaseName = databaseUrl =>
  pg.escapeIdentifier(getDatabaseName(databaseUrl));

const replaceDatabaseName = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

const runMaintenanceQuery = async (databaseUrl, sql, values) => {
  const client = await connectToPostgres(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  try {
    return await client.query(sql, values);
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      throw new ConfigurationError(
        `The PostgreSQL role "${client.user}" needs CREATEDB (${error.message}).`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
};

export const createDatabaseIfMissing = async databaseUrl => {
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${quoteDatabaseName(databaseUrl)}`,
    );
  }
};

/** Returns the URL of a new database, empty or a copy of `templateUrl`. */
export const createTemporaryDatabase = async ({ templateUrl } = {}) => {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `yardmark_test_${randomBytes(6).toString('hex')}`,
  );
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
  return databaseUrl;
};

export const dropDatabase = databaseUrl =>
  runMaintenanceQuery(
    databaseUrl,
    `drop database ${quoteDatabaseName(databaseUrl)}`,
  );
