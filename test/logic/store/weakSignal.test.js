import { setUpPhone } from './storeFixtures';

const createFiles = (status, content) => ({
  downloadFile: async ({ name, type }) => ({
    status,
    file: status === 200 ? { uri: 'file:///a', name, type } : null,
  }),
  readAsciiPrefix: async () => content,
});

test.each([200, 401, 403, 404, 409, 422, 511])(
  'a captive portal’s %i page counts as no connection',
  async status => {
    const { server, phone } = await setUpPhone();
    await phone.saveRecord('clients', { name: 'Ana' });
    server.overrideRoute('*', { html: true, status });

    await phone.syncRecords();

    expect(phone.store.getState()).toMatchObject({
      isServerReachable: false,
      session: { status: 'signedIn' },
    });
    expect(phone.getPendingChanges()).toMatchObject([{ problem: null }]);
  },
);

test('the next successful sync ends the offline state', async () => {
  const { server, phone } = await setUpPhone();
  server.overrideRoute('*', { html: true, times: 1 });
  await phone.syncRecords();

  await phone.syncRecords();

  expect(phone.store.getState().isServerReachable).toBe(true);
});

test('a captive portal’s page is never returned as a PDF', async () => {
  const { phone, draft } = await setUpPhone({
    files: createFiles(200, '\n<!doctype html>'),
  });

  await expect(phone.downloadPdf('proposals', draft.id)).rejects.toMatchObject({
    kind: 'offline',
  });
});

test('a download that gets 401 signs the user out', async () => {
  const { server, phone, draft } = await setUpPhone({
    files: createFiles(401),
  });
  server.expireSessions();

  await expect(phone.downloadPdf('proposals', draft.id)).rejects.toMatchObject({
    status: 401,
  });
  expect(phone.getSession().status).toBe('signedOut');
});
