import {
  createPhone,
  createSquare,
  getWrites,
  launchPhone,
  setUpPhone,
  SOD_LINE,
} from './storeFixtures';

const REFUSAL = {
  status: 422,
  errors: [{ field: 'name', message: 'Enter a name.' }],
  times: 1,
};

const getTexts = server =>
  server.getRecords('activities').map(({ text }) => text);

test('a draft edited during its first upload, whose response is lost, is created once', async () => {
  const { server, phone, parentIds } = await setUpPhone();
  const { id } = await phone.saveRecord('proposals', {
    ...parentIds,
    items: [SOD_LINE],
  });
  server.overrideRoute('PUT /proposals/:id', {
    beforeHandling: () =>
      phone.saveRecord('proposals', { id, items: [{ ...SOD_LINE, qty: 150 }] }),
    dropsResponse: true,
    times: 1,
  });

  await phone.syncRecords();
  await phone.syncRecords();

  expect(server.getRecords('proposals').slice(1)).toMatchObject([
    { number: 'P-0002', items: [{ qty: 150 }] },
  ]);
  expect(phone.getPendingChanges()).toEqual([]);
});

test('a note saved before the stored outbox is read syncs after the stored note', async () => {
  const { server, phone, platform, client } = await setUpPhone();
  await phone.saveRecord('activities', { clientId: client.id, text: 'A' });

  await createPhone(platform).saveRecord('activities', {
    clientId: client.id,
    text: 'B',
  });
  await (await launchPhone(platform)).syncRecords();

  expect(getTexts(server)).toEqual(['A', 'B']);
});

test('an attempt keeps its Idempotency-Key across a restart', async () => {
  const { server, phone, platform, client } = await setUpPhone();
  await phone.saveRecord('clients', { id: client.id, phone: '555-0199' });
  server.overrideRoute('PUT /clients/:id', { dropsResponse: true, times: 1 });
  await phone.syncRecords();

  await (await launchPhone(platform)).syncRecords();

  const [firstKey, secondKey] = getWrites(server).map(
    ({ headers }) => headers['idempotency-key'],
  );
  expect(secondKey).toBe(firstKey);
});

test('autosaves of one draft are sent as one request', async () => {
  const { server, phone, draft } = await setUpPhone();

  await Promise.all(
    [110, 120, 130].map(qty =>
      phone.saveRecord('proposals', {
        id: draft.id,
        items: [{ ...SOD_LINE, qty }],
      }),
    ),
  );
  await phone.syncRecords();

  expect(getWrites(server)).toMatchObject([
    { body: { items: [{ qty: 130 }] } },
  ]);
});

test('a shape is created before an older queued draft that links to it', async () => {
  const { server, phone, draft, property } = await setUpPhone();
  await phone.saveRecord('proposals', { id: draft.id, notes: 'Front only' });
  const shape = await phone.saveRecord('measurements', {
    propertyId: property.id,
    label: 'turf',
    geometry: createSquare(50),
  });
  await phone.saveRecord('proposals', {
    id: draft.id,
    items: [{ ...SOD_LINE, measurementIds: [shape.id] }],
  });

  await phone.syncRecords();

  expect(server.getRecords('proposals')[0].items[0].measurementIds).toEqual([
    shape.id,
  ]);
});

test('a record created and deleted offline is never sent', async () => {
  const { server, phone, client } = await setUpPhone();
  const note = await phone.saveRecord('activities', {
    clientId: client.id,
    text: 'A',
  });

  await phone.deleteRecord('activities', note.id);
  await phone.syncRecords();

  expect(getWrites(server)).toEqual([]);
});

test('Undo cancels a deletion that has not synced', async () => {
  const { phone, draft } = await setUpPhone();
  await phone.deleteRecord('proposals', draft.id);

  await phone.saveRecord('proposals', draft);

  expect(phone.getPendingChanges()).toEqual([]);
});

test('saving a form replaces the pending deletion of its record', async () => {
  const { server, phone, draft } = await setUpPhone();
  await phone.deleteRecord('proposals', draft.id);

  await phone.saveRecord('proposals', { notes: 'Mine' }, { base: draft });
  await phone.syncRecords();

  expect(server.getRecords('proposals')).toMatchObject([
    { number: 'P-0001', notes: 'Mine' },
  ]);
});

test('Undo creates the record again after its deletion has synced', async () => {
  const { server, phone, draft } = await setUpPhone();
  await phone.deleteRecord('proposals', draft.id);
  await phone.syncRecords();

  await phone.saveRecord('proposals', draft);
  await phone.syncRecords();

  expect(server.getRecords('proposals')).toMatchObject([
    { id: draft.id, total: 216 },
  ]);
});

test('text that the server trimmed does not conflict with the next edit', async () => {
  const { server, phone, client } = await setUpPhone();
  await phone.saveRecord('clients', { id: client.id, notes: 'Gate ' });
  server.overrideRoute('PUT /clients/:id', {
    beforeHandling: () =>
      phone.saveRecord('clients', { id: client.id, notes: 'Gate code' }),
    times: 1,
  });

  await phone.syncRecords();

  expect(server.getRecords('clients')[0].notes).toBe('Gate code');
});

test.each([
  ['a refusal', REFUSAL],
  ['a server error', { status: 500 }],
])('%s blocks no unrelated change', async (name, override) => {
  const { server, phone, client } = await setUpPhone();
  await phone.saveRecord('clients', { id: client.id, phone: '555-0199' });
  await phone.saveRecord('activities', { clientId: client.id, text: 'A' });
  server.overrideRoute('PUT /clients/:id', override);

  await phone.syncRecords();

  expect(getTexts(server)).toEqual(['A']);
});

test('the note of a refused new client syncs once the client is fixed', async () => {
  const { server, phone } = await setUpPhone();
  const { id } = await phone.saveRecord('clients', {
    name: 'Ana',
    email: 'ana@',
  });
  await phone.saveRecord('activities', { clientId: id, text: 'A' });
  await phone.syncRecords();

  await phone.saveRecord('clients', { id, email: 'ana@example.com' });
  await phone.syncRecords();

  expect(getTexts(server)).toEqual(['A']);
});

test('a save rejects when the disk is full', async () => {
  const { phone, platform } = await setUpPhone();
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(phone.saveRecord('clients', { name: 'Ana' })).rejects.toThrow(
    'Couldn’t save on this phone.',
  );
});

test('nothing is sent until it is on disk', async () => {
  const { server, phone, platform } = await setUpPhone();
  await phone.saveRecord('clients', { name: 'Ana' });
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await phone.syncRecords();

  expect(getWrites(server)).toEqual([]);
});
