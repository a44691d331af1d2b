import { expect, test } from 'vitest';
import { createDatabase } from '../../config/database.js';
import { createLogger } from '../../config/logger.js';
import { describeProblem } from '../../middlewares/describeProblem.js';
import { createOwner, createUser } from '../support/accounts.js';
import { createSentInvoice } from '../support/documents.js';
import { putNewRecord } from '../support/records.js';
import { requestPasswordReset } from './support/requestPasswordReset.js';
import { waitUntilLogged } from './support/serverProcess.js';
import { setUpDeployment } from './support/setUpDeployment.js';
import { waitUntil } from './support/waitUntil.js';

const deployment = setUpDeployment();

test('answers 503 when the connection is lost during a write', async () => {
  const owner = await createOwner(await deployment.startServer());
  const lock = await deployment.lockTable('clients');

  const [response] = await Promise.all([
    putNewRecord(owner, 'clients', { name: 'Interrupted' }),
    lock.waitUntilContended().then(deployment.databaseProxy.startOutage),
  ]);

  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
  });
});

test('answers 503 when a stopped PostgreSQL has removed its socket', async () => {
  const database = createDatabase(
    `postgresql://yardmark@localhost/yardmark?host=${deployment.environment.TMPDIR}`,
    createLogger('silent'),
  );

  const problem = await database.raw('select 1').catch(describeProblem);

  expect(problem.status).toBe(503);
});

test('prints only JSON lines during an outage', async () => {
  const server = await deployment.startServer();
  deployment.databaseProxy.startOutage();

  await fetch(`${server.url}/health`);
  await fetch(`${server.url}/health`);
  await server.stopProcess('SIGKILL');

  expect(server.output.stdout + server.output.stderr).toMatch(/^(\{.*\}\n)+$/);
});

test('runs jobs again after one was interrupted by an outage', async () => {
  const server = await deployment.startServer();
  const lock = await deployment.lockTable('passwordResets');
  await requestPasswordReset(await createUser(server));
  await lock.waitUntilContended();
  deployment.databaseProxy.startOutage();
  await waitUntilLogged(server, 'Background query failed');
  deployment.databaseProxy.endOutage();

  const invoice = await createSentInvoice(await createOwner(server));

  expect(await deployment.waitForEmail(invoice.recipientEmail)).toMatchObject({
    subject: 'Invoice INV-0001 from Northfield Landscape Co.',
  });
});

test('does not repeat an email that went out as the database failed', async () => {
  const owner = await createOwner(await deployment.startServer());
  deployment.inbox.setAvailable(false);
  const invoice = await createSentInvoice(owner);
  const lock = await deployment.lockTable('invoices');
  deployment.inbox.setAvailable(true);
  await lock.waitUntilContended();

  deployment.databaseProxy.startOutage();
  await lock.releaseLock();
  deployment.databaseProxy.endOutage();
  await waitUntil('the delivery is recorded', () =>
    deployment
      .database('invoices')
      .where({ id: invoice.id, deliveryStatus: 'sent' })
      .first(),
  );

  expect(deployment.inbox.listMessages(invoice.recipientEmail)).toHaveLength(1);
});
