import { createPhone, launchPhone, setUpPhone } from './storeFixtures';

const getRecordDatabase = ({ platform, getSession }, type) =>
  platform.openStorage(`${type}-${getSession().user.id}`);

/** Restarts the app, and holds its read of the proposals until `finishRead`. */
const launchWithSlowRead = async firstPhone => {
  const database = getRecordDatabase(firstPhone, 'proposals');
  const keys = await database.getAllKeys();
  const readStart = new Promise(reportStart =>
    jest
      .spyOn(database, 'getAllKeys')
      .mockImplementationOnce(() => new Promise(reportStart)),
  );
  const phone = createPhone(firstPhone.platform);
  const resolveKeys = await readStart;
  return { phone, finishRead: () => resolveKeys(keys) };
};

test('clients are displayed before the documents are read', async () => {
  const setup = await setUpPhone();

  const { phone } = await launchWithSlowRead(setup.phone);

  expect(phone.getSession().status).toBe('signedIn');
  expect(phone.getRecords('clients')).toMatchObject([
    { name: 'Oak Ridge HOA' },
  ]);
});

test('those clients include their unsynced edits', async () => {
  const setup = await setUpPhone();
  await setup.phone.saveRecord('clients', { id: setup.client.id, name: 'Ana' });

  const { phone } = await launchWithSlowRead(setup.phone);

  expect(phone.getRecords('clients')).toMatchObject([{ name: 'Ana' }]);
});

test('an edited draft that is not read yet is not reported as deleted', async () => {
  const { phone: firstPhone, draft } = await setUpPhone();
  await firstPhone.saveRecord('proposals', { id: draft.id, notes: 'Mine' });

  const { phone } = await launchWithSlowRead(firstPhone);

  expect(phone.getProblem(draft.id)).toBeUndefined();
});

test('nothing syncs before the documents are read', async () => {
  const setup = await setUpPhone();
  const { phone } = await launchWithSlowRead(setup.phone);

  await phone.syncRecords();

  expect(setup.server.requests).toEqual([]);
});

test('an edit waits for the stored copy of its draft', async () => {
  const { phone: firstPhone, draft } = await setUpPhone();
  const { phone, finishRead } = await launchWithSlowRead(firstPhone);

  const save = phone.saveRecord('proposals', { id: draft.id, notes: 'Mine' });
  finishRead();

  expect(await save).toMatchObject({ number: 'P-0001', notes: 'Mine' });
});

test('unreadable documents lead to sign-in and keep the outbox', async () => {
  const { phone: firstPhone, platform, credentials } = await setUpPhone();
  await firstPhone.saveRecord('clients', { name: 'Ana' });
  jest
    .spyOn(getRecordDatabase(firstPhone, 'proposals'), 'getAllKeys')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  const phone = await launchPhone(platform);
  expect(phone.getSession().status).toBe('signedOut');
  await phone.signIn(credentials);

  expect(phone.getPendingChanges()).toMatchObject([{ value: { name: 'Ana' } }]);
});

test('a record stored without a cursor does not outlive its deletion', async () => {
  const { server, phone, platform, credentials, draft } = await setUpPhone();
  await phone.signOut();
  await phone.signIn(credentials);
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await phone.syncRecords();
  server.deleteRecord('proposals', draft.id);

  const restartedPhone = await launchPhone(platform);
  await restartedPhone.syncRecords();

  expect(restartedPhone.getRecords('proposals')).toEqual([]);
});
