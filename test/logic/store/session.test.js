import { getWrites, launchPhone, setUpPhone, SOD_LINE } from './storeFixtures';

/** Queues a draft and a note, and then reconnects to a 401. */
const expireWithQueuedWork = async () => {
  const setup = await setUpPhone();
  const { server, phone, parentIds, client } = setup;
  await phone.saveRecord('proposals', { ...parentIds, items: [SOD_LINE] });
  await phone.saveRecord('activities', { clientId: client.id, text: 'Called' });
  server.expireSessions();
  await phone.syncRecords();
  return setup;
};

test('a cold start shows the stored records without a request', async () => {
  const { server, platform } = await setUpPhone();

  const phone = await launchPhone(platform);

  expect(phone.getRecords('clients')).toMatchObject([
    { name: 'Oak Ridge HOA' },
  ]);
  expect(server.requests).toEqual([]);
});

test('a 401 signs the user out', async () => {
  const { phone } = await expireWithQueuedWork();

  expect(phone.getSession()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'expired',
  });
});

test('work queued before a 401 syncs once after the same user signs in', async () => {
  const { server, phone, credentials } = await expireWithQueuedWork();

  await phone.signIn(credentials);
  await phone.syncRecords();

  expect(server.getRecords('proposals')).toHaveLength(2);
  expect(server.getRecords('activities')).toHaveLength(1);
});

test('another account neither sees nor sends that work', async () => {
  const { server, phone } = await expireWithQueuedWork();
  const { user, password } = server.seedAccount({ role: 'estimator' });

  await phone.signIn({ email: user.email, password });
  await phone.syncRecords();

  expect(phone.getRecords('proposals')).toHaveLength(1);
  expect(server.getRecords('activities')).toEqual([]);
});

test('wrong credentials are only a form error', async () => {
  const { phone, credentials } = await setUpPhone();

  await expect(
    phone.signIn({ ...credentials, password: 'wrong' }),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(phone.getSession().status).toBe('signedIn');
});

test('a removed member’s phone is cleared at its next contact', async () => {
  const { server, phone, platform } = await setUpPhone();
  await phone.saveRecord('clients', { name: 'Ana' });
  server.overrideRoute('*', { status: 401, code: 'membership_ended' });

  await phone.syncRecords();

  expect(await platform.listStoredKeys()).toEqual([]);
});

test('signing out with everything synced leaves nothing on the phone', async () => {
  const { phone, platform } = await setUpPhone();

  await phone.signOut();

  expect(await platform.listStoredKeys()).toEqual([]);
  expect(await platform.keychain.readToken()).toBeNull();
});

test('signing out keeps unsynced work for the next sign-in', async () => {
  const { phone, credentials } = await setUpPhone();
  await phone.saveRecord('clients', { name: 'Ana' });

  await phone.signOut();
  await phone.signIn(credentials);

  expect(phone.getPendingChanges()).toMatchObject([{ value: { name: 'Ana' } }]);
});

test('a sync response that arrives after sign-out is not stored', async () => {
  const { server, phone, platform } = await setUpPhone();
  server.seedRecord('clients', { name: 'Ana' });
  server.overrideRoute('GET /sync', { beforeHandling: phone.signOut });

  await phone.syncRecords();

  expect(await platform.listStoredKeys()).toEqual([]);
});

test('a push stops when the user signs out', async () => {
  const { server, phone } = await setUpPhone();
  await phone.saveRecord('clients', { name: 'Ana' });
  await phone.saveRecord('clients', { name: 'Ben' });
  server.overrideRoute('PUT /clients/:id', { beforeHandling: phone.signOut });

  await phone.syncRecords();

  expect(
    getWrites(server).filter(({ method }) => method === 'PUT'),
  ).toHaveLength(1);
});

test('a new user who restarts still needs a company', async () => {
  const { phone, platform } = await setUpPhone();
  await phone.signOut();
  await phone.signUp({
    displayName: 'Ana',
    email: 'ana@example.com',
    password: 'long-enough',
  });

  const restartedPhone = await launchPhone(platform);

  expect(restartedPhone.getSession().status).toBe('needsCompany');
});
