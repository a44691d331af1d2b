import { expect, onTestFinished, test } from 'vitest';
import { startImageryService } from '../faults/startImageryService.js';
import { createOwner } from '../support/accounts.js';
import { createClient, createInvoice } from '../support/records.js';
import { createRectangle } from '../support/shapes.js';
import { listDescendants, waitUntilExited } from './support/processes.js';
import { setUpDeployment } from './support/setUpDeployment.js';
import { waitUntil } from './support/waitUntil.js';

const deployment = setUpDeployment();

const waitUntilPortClosed = server =>
  waitUntil('the server refuses connections', () =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );

test('finishes a request in progress before it exits', async () => {
  const server = await deployment.startServer();
  const owner = await createOwner(server);
  const lock = await deployment.lockTable('clients');
  const pendingClient = createClient(owner, { name: 'Saved last' });
  await lock.waitUntilContended();

  const pendingExit = server.stopProcess('SIGTERM');
  await waitUntilPortClosed(server);
  await lock.releaseLock();

  expect(await pendingClient).toMatchObject({ name: 'Saved last' });
  expect(await pendingExit).toBe(0);
});

test('exits on SIGTERM while the database is down', async () => {
  const server = await deployment.startServer();
  deployment.databaseProxy.startOutage();

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

test.each(['SIGTERM', 'SIGKILL'])(
  'leaves no Chromium or inference process after %s',
  async signal => {
    const imageryService = await startImageryService();
    onTestFinished(imageryService.close);
    const server = await deployment.startServer({
      IMAGERY_URL_TEMPLATE: imageryService.urlTemplate,
    });
    const owner = await createOwner(server);
    const invoice = await createInvoice(owner);
    const boundary = createRectangle({ width: 40, height: 40 });
    await owner.get(`/invoices/${invoice.id}/pdf`).expect(200);
    await owner.post('/measure', { lat: 40, lng: -83, boundary }).expect(200);
    const descendants = listDescendants(server.processId);
    expect(descendants.length).toBeGreaterThanOrEqual(2);

    await server.stopProcess(signal);

    expect(await waitUntilExited(descendants)).toBe(true);
  },
);
