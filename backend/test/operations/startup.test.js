import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../config/environment.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createMailer } from '../../integrations/mailer.js';
import { setUpDeployment } from './support/setUpDeployment.js';

const deployment = setUpDeployment();

const readConfigWith = (name, value) =>
  readConfig({ ...deployment.environment, PORT: '4000', [name]: value });

const readStartFailure = async overrides => {
  const server = await deployment.spawnServer(overrides);
  expect(await server.pendingExit).toBe(1);
  return server.output.stdout + server.output.stderr;
};

test('stops with the name of a missing setting', async () => {
  expect(await readStartFailure({ SMTP_URL: undefined })).toBe(
    'The environment variable SMTP_URL is not set.\n',
  );
});

test.each([
  'DATABASE_URL',
  'HOST',
  'PORT',
  'PUBLIC_URL',
  'SIGNING_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'MEDIA_DIRECTORY',
])('requires %s', name => {
  expect(() => readConfigWith(name, '')).toThrow(
    `The environment variable ${name} is not set.`,
  );
});

test.each([
  ['DATABASE_URL', 'yardmark'],
  ['PUBLIC_URL', 'yardmark.example.com'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['PORT', 'http'],
  ['SIGNING_SECRET', 'short'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readConfigWith(name, value)).toThrow(`${name} must`);
});

test('refuses a MAIL_FROM that is not an address', () => {
  expect(() => createMailer({ mailFrom: 'Yardmark' })).toThrow(
    'MAIL_FROM must be an email address, received "Yardmark".',
  );
});

test('does not print the password of a malformed URL', async () => {
  expect(
    await readStartFailure({ SMTP_URL: 'smtp://user:se#cret@127.0.0.1' }),
  ).toBe(
    'SMTP_URL must be a valid URL that starts with smtps:// or smtp://.\n',
  );
});

test('reports an unreachable database in one sentence', async () => {
  deployment.databaseProxy.startOutage();

  expect(await readStartFailure()).toMatch(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \(.+\); start it or correct DATABASE_URL\.\n$/,
  );
});

test('reports an unmigrated database in one sentence', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  expect(await readStartFailure({ DATABASE_URL: databaseUrl })).toMatch(
    /^The database lacks \d+ migration\(s\); run "npm run migrate"\.\n$/,
  );
});

test('reports a database that is newer than the code in one sentence', async () => {
  const migration = { name: '20990101000000_add_crews.js' };
  await deployment.database('knexMigrations').insert(migration);
  onTestFinished(async () => {
    await deployment.database('knexMigrations').where(migration).delete();
  });

  expect(await readStartFailure()).toBe(
    'The database has the migration 20990101000000_add_crews.js, which this code lacks; deploy the newer code.\n',
  );
});

test('reports an unwritable media directory in one sentence', async () => {
  expect(await readStartFailure({ MEDIA_DIRECTORY: '/dev/null/media' })).toBe(
    'Cannot write to /dev/null/media (ENOTDIR); correct its permissions or MEDIA_DIRECTORY.\n',
  );
});

test('reports a port in use in one sentence', async () => {
  const { port } = new URL(deployment.inbox.url);

  expect(await readStartFailure({ PORT: port })).toBe(
    `Cannot listen on 127.0.0.1:${port} (EADDRINUSE); correct HOST or PORT.\n`,
  );
});
