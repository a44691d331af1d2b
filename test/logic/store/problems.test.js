import {
  createSquare,
  launchPhone,
  setUpPhone,
  SOD_LINE,
} from './storeFixtures';

/** The phone and a teammate each change the client, and then the phone syncs. */
const editClientTwice = async (myFields, theirFields) => {
  const setup = await setUpPhone();
  const { id } = setup.client;
  await setup.phone.saveRecord('clients', { id, ...myFields });
  setup.server.seedRecord('clients', { id, ...theirFields });
  await setup.phone.syncRecords();
  return setup;
};

/** The phone edits the draft, `changeServer` runs, and then the phone syncs. */
const editDraftBefore = async changeServer => {
  const setup = await setUpPhone();
  await setup.phone.saveRecord('proposals', {
    id: setup.draft.id,
    notes: 'Mine',
  });
  changeServer(setup);
  await setup.phone.syncRecords();
  return setup;
};

const sendDraft = ({ server, draft }) =>
  server.seedRecord('proposals', { id: draft.id, status: 'sent' });

test('edits to different fields on two phones both reach the server', async () => {
  const { server } = await editClientTwice(
    { phone: '555-0199' },
    { notes: 'Dog' },
  );

  expect(server.getRecords('clients')).toMatchObject([
    { phone: '555-0199', notes: 'Dog' },
  ]);
});

test('a conflict overwrites neither side', async () => {
  const { server, phone, client } = await editClientTwice(
    { notes: 'Mine' },
    { notes: 'Theirs' },
  );

  expect(phone.getProblem(client.id).kind).toBe('conflict');
  expect(phone.getRecord('clients', client.id).notes).toBe('Mine');
  expect(server.getRecords('clients')[0].notes).toBe('Theirs');
});

test.each([
  ['mine', 'Mine'],
  ['theirs', 'Theirs'],
])(
  'choosing %s settles the conflict and syncs my other edit',
  async (side, expectedNotes) => {
    const { server, phone, client } = await editClientTwice(
      { notes: 'Mine', phone: '555-0199' },
      { notes: 'Theirs' },
    );

    await phone.resolveConflict(client.id, side);
    await phone.syncRecords();

    expect(server.getRecords('clients')).toMatchObject([
      { notes: expectedNotes, phone: '555-0199' },
    ]);
  },
);

test('a form does not overwrite a change that synced while it was open', async () => {
  const { server, phone, client } = await setUpPhone();
  server.seedRecord('clients', { id: client.id, notes: 'Dog' });
  await phone.syncRecords();

  const saved = await phone.saveRecord(
    'clients',
    { ...client, phone: '555-0199' },
    { base: client },
  );

  expect(saved).toMatchObject({ phone: '555-0199', notes: 'Dog' });
});

test('a draft sent meanwhile is displayed as it was sent', async () => {
  const { phone, draft } = await editDraftBefore(sendDraft);

  expect(phone.getProblem(draft.id).kind).toBe('frozen');
  expect(phone.getRecord('proposals', draft.id)).toMatchObject({
    status: 'sent',
    notes: '',
  });
});

test('edits to a draft sent meanwhile can be kept as a new draft', async () => {
  const { server, phone, draft } = await editDraftBefore(sendDraft);

  await phone.keepAsNewDraft(draft.id);
  await phone.syncRecords();

  expect(server.getRecords('proposals')).toMatchObject([
    { number: 'P-0001', status: 'sent', notes: '' },
    { number: 'P-0002', status: 'draft', notes: 'Mine', total: 216 },
  ]);
});

test('a draft deleted meanwhile is not created again without a decision', async () => {
  const { server, phone, draft } = await editDraftBefore(setup =>
    setup.server.deleteRecord('proposals', setup.draft.id),
  );

  expect(phone.getProblem(draft.id).kind).toBe('deleted');
  expect(server.getRecords('proposals')).toEqual([]);
});

test('restoring a draft after a restart also restores its deleted client and property', async () => {
  const { server, platform, draft } = await editDraftBefore(setup =>
    setup.server.deleteRecord('clients', setup.client.id),
  );
  const phone = await launchPhone(platform);

  await phone.restoreChange(draft.id);
  await phone.syncRecords();

  expect(server.getRecords('clients')).toMatchObject([
    { name: 'Oak Ridge HOA' },
  ]);
  expect(server.getRecords('proposals')).toMatchObject([{ notes: 'Mine' }]);
});

test('restoring a note brings back its soft-deleted client', async () => {
  const { server, phone, client } = await setUpPhone();
  const note = await phone.saveRecord('activities', {
    clientId: client.id,
    text: 'Called',
  });
  server.seedRecord('invoices', { clientId: client.id });
  server.deleteRecord('clients', client.id);
  await phone.syncRecords();

  await phone.restoreChange(note.id);
  await phone.syncRecords();

  expect(server.getRecords('clients')).toMatchObject([{ deletedAt: null }]);
  expect(server.getRecords('activities')).toMatchObject([{ text: 'Called' }]);
});

test('a deletion does not remove an edit that the user has not seen', async () => {
  const { server, phone, draft } = await setUpPhone();
  await phone.deleteRecord('proposals', draft.id);
  server.seedRecord('proposals', { id: draft.id, notes: 'Theirs' });

  await phone.syncRecords();

  expect(phone.getProblem(draft.id).kind).toBe('editedBeforeDeletion');
  expect(server.getRecords('proposals')).toHaveLength(1);
});

test('a record deleted during an open conflict is reported as deleted', async () => {
  const { server, phone, client } = await editClientTwice(
    { notes: 'Mine' },
    { notes: 'Theirs', phone: '555-0100' },
  );
  await phone.saveRecord('clients', { id: client.id, phone: '555-0199' });
  server.deleteRecord('clients', client.id);

  await phone.syncRecords();

  expect(phone.getProblem(client.id).kind).toBe('deleted');
});

test('a deletion does not remove their side of an open conflict', async () => {
  const { server, phone, draft } = await editDraftBefore(setup =>
    setup.server.seedRecord('proposals', {
      id: setup.draft.id,
      notes: 'Theirs',
      depositPct: 10,
    }),
  );

  await phone.deleteRecord('proposals', draft.id);
  await phone.syncRecords();

  expect(server.getRecords('proposals')).toMatchObject([{ notes: 'Theirs' }]);
});

test('editing a record whose deletion was blocked cancels the deletion', async () => {
  const { server, phone, draft } = await setUpPhone();
  await phone.deleteRecord('proposals', draft.id);
  server.seedRecord('proposals', { id: draft.id, notes: 'Theirs' });
  await phone.syncRecords();

  await phone.saveRecord('proposals', { id: draft.id, depositPct: 10 });
  await phone.syncRecords();

  expect(server.getRecords('proposals')).toMatchObject([
    { notes: 'Theirs', depositPct: 10 },
  ]);
});

test('a conflict shows the value that I entered last', async () => {
  const { phone, client } = await editClientTwice(
    { notes: 'Mine' },
    { notes: 'Theirs', phone: '555-0199' },
  );

  await phone.saveRecord('clients', { id: client.id, notes: 'Both' });

  expect(phone.getProblem(client.id).conflicts).toMatchObject([
    { mine: { notes: 'Both' }, theirs: { notes: 'Theirs' } },
  ]);
});

test('a link that the server dropped does not conflict with a typed quantity', async () => {
  const { server, phone, draft, property } = await setUpPhone();
  const shape = server.seedRecord('measurements', {
    propertyId: property.id,
    label: 'turf',
    geometry: createSquare(50),
  });
  server.seedRecord('proposals', {
    id: draft.id,
    items: [{ ...SOD_LINE, measurementIds: [shape.id] }],
  });
  await phone.syncRecords();
  await phone.saveRecord('proposals', {
    id: draft.id,
    items: [{ ...SOD_LINE, qty: 75, measurementIds: [] }],
  });
  server.deleteRecord('measurements', shape.id);

  await phone.syncRecords();

  expect(server.getRecords('proposals')[0].items[0].qty).toBe(75);
});

test('a refusal keeps its reason across a restart', async () => {
  const { phone, platform, client } = await setUpPhone();
  await phone.saveRecord('clients', { id: client.id, name: '' });
  await phone.syncRecords();

  const restartedPhone = await launchPhone(platform);

  expect(restartedPhone.getProblem(client.id)).toMatchObject({
    kind: 'refused',
    message: 'Enter a name.',
  });
});

test('discarding a refused edit shows the server’s record again', async () => {
  const { phone, client } = await setUpPhone();
  await phone.saveRecord('clients', { id: client.id, name: '' });
  await phone.syncRecords();

  await phone.discardChange(client.id);

  expect(phone.getRecord('clients', client.id).name).toBe('Oak Ridge HOA');
});

test('discarding a new client discards its property and shapes', async () => {
  const { phone } = await setUpPhone();
  const client = await phone.saveRecord('clients', { name: 'Ana' });
  const property = await phone.saveRecord('properties', {
    clientId: client.id,
    address: '1 Elm St',
  });
  await phone.saveRecord('measurements', {
    propertyId: property.id,
    label: 'turf',
    geometry: createSquare(50),
  });

  await phone.discardChange(client.id);

  expect(phone.getPendingChanges()).toEqual([]);
});
