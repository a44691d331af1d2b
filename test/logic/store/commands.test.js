import { randomUUID } from 'node:crypto';
import { launchPhone, setUpPhone, SOD_LINE } from './storeFixtures';

const PAYMENT = { amount: 50, method: 'cash' };
const EMAIL = { recipientEmail: 'board@example.com', message: '' };
const MULCH = { id: randomUUID(), name: 'Mulch', unit: 'yd3', unitPrice: 95 };

/** Runs a command that the server applies, but whose response never arrives. */
const runWithLostResponse = async (server, route, runCommand) => {
  server.overrideRoute(route, { dropsResponse: true, times: 1 });
  await expect(runCommand()).rejects.toMatchObject({ isRetryable: true });
};

const setUpInvoice = async () => {
  const setup = await setUpPhone();
  const invoice = setup.server.seedRecord('invoices', {
    clientId: setup.client.id,
    items: [SOD_LINE],
  });
  return { ...setup, invoice };
};

test('retrying a payment whose response was lost records it once', async () => {
  const { server, phone, invoice } = await setUpInvoice();
  await runWithLostResponse(server, 'POST /invoices/:id/payments', () =>
    phone.recordPayment(invoice.id, PAYMENT),
  );

  await phone.recordPayment(invoice.id, PAYMENT);

  expect(server.getRecords('payments')).toHaveLength(1);
});

test('a second identical payment after a success is recorded too', async () => {
  const { phone, invoice } = await setUpInvoice();
  await phone.recordPayment(invoice.id, PAYMENT);

  await phone.recordPayment(invoice.id, PAYMENT);

  expect(phone.getRecord('invoices', invoice.id).amountPaid).toBe(100);
});

test('a setting changed back after two lost responses is applied', async () => {
  const { server, phone } = await setUpPhone();
  const saveTaxRate = taxRatePct => phone.updateCompany({ taxRatePct });
  await runWithLostResponse(server, 'PATCH /company', () => saveTaxRate(7));
  await runWithLostResponse(server, 'PATCH /company', () => saveTaxRate(9));

  await saveTaxRate(7);

  expect(server.getCompany().taxRatePct).toBe(7);
});

test('a command without a network fails without a request', async () => {
  const { server, phone, draft } = await setUpPhone();
  phone.setNetworkState(false);

  await expect(phone.sendDocument('proposals', draft, EMAIL)).rejects.toThrow(
    'Needs connection',
  );
  expect(server.requests).toEqual([]);
});

test('a draft that has never synced can be sent', async () => {
  const { phone, parentIds } = await setUpPhone();
  const previewed = await phone.saveRecord('proposals', {
    ...parentIds,
    items: [SOD_LINE],
  });

  await phone.sendDocument('proposals', previewed, EMAIL);

  expect(phone.getRecord('proposals', previewed.id)).toMatchObject({
    number: 'P-0002',
    status: 'sent',
  });
});

test('send includes the user’s own unsynced edit', async () => {
  const { phone, draft } = await setUpPhone();
  const previewed = await phone.saveRecord('proposals', {
    id: draft.id,
    notes: 'Mine',
  });

  expect(await phone.sendDocument('proposals', previewed, EMAIL)).toMatchObject(
    { status: 'sent', notes: 'Mine' },
  );
});

test('send is refused when a teammate’s edit was merged after the preview', async () => {
  const { server, phone, draft } = await setUpPhone();
  const previewed = await phone.saveRecord('proposals', {
    id: draft.id,
    depositPct: 10,
  });
  server.seedRecord('proposals', { id: draft.id, notes: 'Theirs' });

  await expect(
    phone.sendDocument('proposals', previewed, EMAIL),
  ).rejects.toMatchObject({ status: 409 });
});

test('send is refused while the draft has a conflict', async () => {
  const { server, phone, draft } = await setUpPhone();
  await phone.saveRecord('proposals', { id: draft.id, notes: 'Mine' });
  server.seedRecord('proposals', { id: draft.id, notes: 'Theirs' });
  await phone.syncRecords();

  const sending = phone.sendDocument(
    'proposals',
    phone.getRecord('proposals', draft.id),
    EMAIL,
  );

  await expect(sending).rejects.toMatchObject({ code: 'unsynced_changes' });
});

test('send is refused when a teammate sent the draft without the user’s edit', async () => {
  const { server, phone, draft } = await setUpPhone();
  const previewed = await phone.saveRecord('proposals', {
    id: draft.id,
    notes: 'Mine',
  });
  server.seedRecord('proposals', { id: draft.id, status: 'sent' });

  await expect(
    phone.sendDocument('proposals', previewed, EMAIL),
  ).rejects.toMatchObject({ code: 'unsynced_changes' });
});

test('a send that is repeated after a lost response and a restart is refused', async () => {
  const { server, phone, platform, draft } = await setUpPhone();
  await runWithLostResponse(server, 'POST /proposals/:id/send', () =>
    phone.sendDocument('proposals', draft, EMAIL),
  );
  const restartedPhone = await launchPhone(platform);

  await expect(
    restartedPhone.sendDocument('proposals', draft, EMAIL),
  ).rejects.toMatchObject({ code: 'already_sent' });
});

test('retrying a new price item whose response was lost creates it once', async () => {
  const { server, phone } = await setUpPhone();
  await runWithLostResponse(server, 'PUT /price-items/:id', () =>
    phone.saveRecordOnline('priceItems', MULCH),
  );
  await phone.syncRecords();

  await phone.saveRecordOnline('priceItems', MULCH);

  expect(server.getRecords('priceItems')).toHaveLength(1);
});

test('a price item edit merges with a teammate’s edit to another field', async () => {
  const { server, phone } = await setUpPhone();
  const base = await phone.saveRecordOnline('priceItems', MULCH);
  server.seedRecord('priceItems', { id: base.id, name: 'Dark mulch' });

  const saved = await phone.saveRecordOnline(
    'priceItems',
    { ...base, unitPrice: 99 },
    { base },
  );

  expect(saved).toMatchObject({ name: 'Dark mulch', unitPrice: 99 });
});

test('deleting a client also removes its drafts from the phone', async () => {
  const { phone, client } = await setUpPhone();

  await phone.deleteClient(client.id);

  expect(phone.getRecords('proposals')).toEqual([]);
});
