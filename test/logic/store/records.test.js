import { createPager } from '../../../src/store/sync/createPager';
import {
  createSquare,
  launchPhone,
  setUpPhone,
  SOD_LINE,
} from './storeFixtures';

const setUpLinkedDraft = async () => {
  const setup = await setUpPhone();
  const { server, phone, property, draft } = setup;
  const shape = server.seedRecord('measurements', {
    propertyId: property.id,
    label: 'turf',
    geometry: createSquare(10),
  });
  server.seedRecord('proposals', {
    id: draft.id,
    items: [{ ...SOD_LINE, measurementIds: [shape.id] }],
  });
  await phone.syncRecords();
  return { ...setup, shape };
};

const getFirstLine = (phone, draft) =>
  phone.getRecord('proposals', draft.id).items[0];

test('an unsynced draft has totals and no number', async () => {
  const { phone, parentIds } = await setUpPhone();

  const draft = await phone.saveRecord('proposals', {
    ...parentIds,
    items: [SOD_LINE],
  });

  expect(draft).toMatchObject({
    status: 'draft',
    number: null,
    subtotal: 200,
    tax: 16,
    total: 216,
  });
});

test('a linked quantity follows an unsynced shape edit, also after a restart', async () => {
  const { phone, platform, draft, shape } = await setUpLinkedDraft();

  await phone.saveRecord('measurements', {
    id: shape.id,
    geometry: createSquare(20),
  });

  expect(getFirstLine(phone, draft).qty).toBe(402.2);
  expect(getFirstLine(await launchPhone(platform), draft).qty).toBe(402.2);
});

test('undoing a shape’s deletion restores its link, despite a draft edit in between', async () => {
  const { phone, draft, shape } = await setUpLinkedDraft();
  await phone.deleteRecord('measurements', shape.id);
  await phone.saveRecord('proposals', { id: draft.id, notes: 'Front only' });

  await phone.saveRecord('measurements', shape);

  expect(getFirstLine(phone, draft).measurementIds).toEqual([shape.id]);
});

test('Undo during a shape’s deletion request restores its link', async () => {
  const { server, phone, shape } = await setUpLinkedDraft();
  await phone.deleteRecord('measurements', shape.id);
  server.overrideRoute('DELETE /measurements/:id', {
    beforeHandling: () => phone.saveRecord('measurements', shape),
  });

  await phone.syncRecords();

  expect(server.getRecords('proposals')[0].items[0].measurementIds).toEqual([
    shape.id,
  ]);
});

test('a deleted shape can be linked again before the unlinked draft has synced', async () => {
  const { server, phone, draft, shape } = await setUpLinkedDraft();
  const linkedLine = getFirstLine(phone, draft);
  await phone.deleteRecord('measurements', shape.id);
  server.overrideRoute('GET /sync', { status: 503, times: 1 });
  await phone.syncRecords();

  await phone.saveRecord('measurements', shape);
  await phone.saveRecord('proposals', { id: draft.id, items: [linkedLine] });
  await phone.syncRecords();

  expect(getFirstLine(phone, draft).measurementIds).toEqual([shape.id]);
});

test('restoring a draft whose client was deleted restores its linked shape', async () => {
  const { server, phone, client, draft, shape } = await setUpLinkedDraft();
  await phone.saveRecord('proposals', { id: draft.id, notes: 'Mine' });
  server.deleteRecord('clients', client.id);
  await phone.syncRecords();

  await phone.restoreChange(draft.id);
  await phone.syncRecords();

  expect(server.getRecords('proposals')[0].items[0].measurementIds).toEqual([
    shape.id,
  ]);
});

test('marking a client tax exempt offline removes the tax from their drafts', async () => {
  const { phone, client, draft } = await setUpPhone();

  await phone.saveRecord('clients', { id: client.id, isTaxExempt: true });

  expect(phone.getRecord('proposals', draft.id).total).toBe(200);
});

test('shapes are read from disk only when requested', async () => {
  const { platform, property } = await setUpLinkedDraft();

  const phone = await launchPhone(platform);

  expect(phone.getRecords('measurements')).toHaveLength(0);
  expect(await phone.loadMeasurements(property.id)).toHaveLength(1);
});

test('a synced deletion removes a shape that was not read yet', async () => {
  const { server, platform, property, shape } = await setUpLinkedDraft();
  server.deleteRecord('measurements', shape.id);

  await (await launchPhone(platform)).syncRecords();

  expect(
    await (await launchPhone(platform)).loadMeasurements(property.id),
  ).toEqual([]);
});

test('an edit keeps the identity of another client’s list of drafts', async () => {
  const { server, phone, draft } = await setUpPhone();
  const otherClient = server.seedRecord('clients', { name: 'Ana' });
  const otherProperty = server.seedRecord('properties', {
    clientId: otherClient.id,
    address: '1 Elm St',
  });
  server.seedRecord('proposals', {
    clientId: otherClient.id,
    propertyId: otherProperty.id,
  });
  await phone.syncRecords();
  const otherDrafts = phone.getChildren('proposals', otherClient.id);

  await phone.saveRecord('proposals', { id: draft.id, notes: 'Mine' });
  await phone.syncRecords();

  expect(phone.getChildren('proposals', otherClient.id)).toBe(otherDrafts);
});

test('an edit writes one storage key', async () => {
  const { phone, platform, draft } = await setUpPhone();
  const setMany = jest.spyOn(platform.storage, 'setMany');

  await phone.saveRecord('proposals', { id: draft.id, notes: 'Mine' });

  expect(
    setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
  ).toHaveLength(1);
});

test('the company keeps its identity when only its counters change', async () => {
  const { server, phone, parentIds } = await setUpPhone();
  const { company } = phone.store.getState();
  server.seedRecord('proposals', parentIds);

  await phone.syncRecords();

  expect(phone.store.getState().company).toBe(company);
});

test('nothing is pushed until the first sync has given a cursor', async () => {
  const { server, phone, credentials } = await setUpPhone();
  await phone.signOut();
  await phone.signIn(credentials);
  await phone.saveRecord('clients', { name: 'Ana' });
  server.overrideRoute('GET /sync', { status: 503 });

  await phone.syncRecords();

  expect(server.getRecords('clients', { name: 'Ana' })).toEqual([]);
});

test('a late list page does not bring back a deleted record', async () => {
  const { server, phone, draft } = await setUpPhone();
  server.deleteRecord('proposals', draft.id);
  await phone.syncRecords();
  server.overrideRoute('GET /proposals', {
    body: { items: [draft], nextCursor: null },
  });

  await phone.loadPage('proposals');

  expect(phone.getRecords('proposals')).toEqual([]);
});

test('a record that sync did not deliver can be fetched by id', async () => {
  const { server, phone, parentIds } = await setUpPhone();
  const { id } = server.seedRecord('proposals', parentIds);

  await phone.loadRecord('proposals', id);

  expect(phone.getRecord('proposals', id).number).toBe('P-0002');
});

test('loading more skips the pages that the store already holds', async () => {
  const loadPage = jest
    .fn()
    .mockResolvedValueOnce({ changedCount: 0, nextCursor: 'second' })
    .mockResolvedValueOnce({ changedCount: 7, nextCursor: 'third' });
  const pager = createPager(loadPage, 'proposals', {});

  await pager.getState().loadNextPage({ skipsKnownPages: true });

  expect(pager.getState().cursor).toBe('third');
});

test('a server restored from a backup replaces the cache but not the outbox', async () => {
  const { server, phone, client, draft } = await setUpPhone();
  const lostDraft = {
    ...draft,
    notes: 'Not in the backup',
    changeSequence: 999,
  };
  server.overrideRoute('GET /proposals', {
    body: { items: [lostDraft], nextCursor: null },
  });
  await phone.loadPage('proposals');
  await phone.saveRecord('clients', { id: client.id, notes: 'Mine' });
  server.overrideRoute('PUT /clients/:id', { status: 503 });
  server.overrideRoute('GET /sync', {
    status: 409,
    code: 'cursor_ahead',
    times: 1,
  });

  await phone.syncRecords();

  expect(phone.getRecord('proposals', draft.id).notes).toBe('');
  expect(phone.getRecord('clients', client.id).notes).toBe('Mine');
});

test('a cached query is available after a restart', async () => {
  const { phone, platform } = await setUpPhone();
  await phone.refreshQuery('members', api => api.listMembers());

  const { queries } = (await launchPhone(platform)).store.getState();

  expect(queries.members.data.items).toMatchObject([
    { displayName: 'Dana Whitfield' },
  ]);
});
