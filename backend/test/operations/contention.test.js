import { EventEmitter, once } from 'node:events';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { hashPassword } from '../../services/accounts/passwords.js';
import { createOwner } from '../support/accounts.js';
import { putNewRecord } from '../support/records.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

test("saves for one company while 20 writes wait for another's lock", async () => {
  const blockedOwner = await createOwner(server);
  const owner = await createOwner(server);
  const lock = new EventEmitter();
  const pendingRelease = once(lock, 'release');
  const pendingWrites = range(20).map(() =>
    runDirectWrite(blockedOwner, () => pendingRelease),
  );

  const response = await putNewRecord(owner, 'clients', { name: 'Pat Morgan' });
  lock.emit('release');
  await Promise.all(pendingWrites);

  expect(response.status).toBe(200);
});

test('answers a request before the passwords ahead of it are hashed', async () => {
  const pendingHashes = Promise.all(
    range(40).map(() => hashPassword('secret')),
  );

  const firstResult = await Promise.race([
    pendingHashes,
    server.request.get('/health'),
  ]);
  await pendingHashes;

  expect(firstResult.status).toBe(200);
});
