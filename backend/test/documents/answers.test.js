import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import {
  createAcceptedProposal,
  createSentProposal,
  postAcceptance,
  postDecline,
  postSend,
  readTimeline,
  reloadDocument,
} from '../support/documents.js';
import { readEmails, readSubjects } from '../support/inbox.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { ITEMS_WITH_OPTIONS } from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const readStatuses = async proposal =>
  (await reloadDocument(owner, proposal)).statusHistory.map(
    ({ status }) => status,
  );

const postView = ({ publicToken }) =>
  server.request.post(`/p/${publicToken}/viewed`);

describe('viewing', () => {
  test('no HEAD or GET changes the proposal', async () => {
    const proposal = await createSentProposal(owner);

    for (const suffix of [
      '',
      '?step=accept&acceptedName=Pat',
      '?step=decline',
      '/viewed',
      '/accept',
      '/decline',
    ]) {
      await server.request.head(`/p/${proposal.publicToken}${suffix}`);
      await server.request.get(`/p/${proposal.publicToken}${suffix}`);
    }

    expect(await readStatuses(proposal)).toEqual(['draft', 'sent']);
  });

  test('a POST records the view once', async () => {
    const proposal = await createSentProposal(owner);

    await Promise.all([postView(proposal), postView(proposal)]);

    expect(await readStatuses(proposal)).toEqual(['draft', 'sent', 'viewed']);
  });

  test('a late view leaves an accepted proposal accepted', async () => {
    const proposal = await createAcceptedProposal(owner);

    await postView(proposal);

    expect(await readStatuses(proposal)).toEqual(['draft', 'sent', 'accepted']);
  });
});

describe('accepting', () => {
  test('stores the name and time', async () => {
    setCurrentTime('2026-03-10T18:00:00Z');

    expect(await createAcceptedProposal(owner)).toMatchObject({
      status: 'accepted',
      acceptedName: 'Pat Morgan',
      answeredAt: '2026-03-10T18:00:00.000Z',
    });
  });

  test('adds one timeline entry for two simultaneous posts', async () => {
    const proposal = await createSentProposal(owner);

    await Promise.all([
      postAcceptance(server, proposal),
      postAcceptance(server, proposal),
    ]);

    expect(await readTimeline(owner, proposal)).toEqual([
      'Proposal P-0001 accepted',
      'Proposal P-0001 sent · $777.60',
    ]);
  });

  test('emails both sides', async () => {
    const proposal = await createAcceptedProposal(owner);

    expect(await readSubjects(server, owner.user.email)).toEqual([
      'Oak Ridge HOA accepted P-0001',
    ]);
    expect(await readSubjects(server, proposal.recipientEmail)).toContain(
      'You accepted proposal P-0001 from Northfield Landscape Co.',
    );
  });

  test('asks for a name and keeps the chosen options', async () => {
    const proposal = await createSentProposal(owner, {
      items: ITEMS_WITH_OPTIONS,
    });

    const response = await postAcceptance(server, proposal, {
      acceptedName: ' ',
      selectedItemIds: ['aeration'],
    });

    expect(response.status).toBe(422);
    expect(response.text).toContain('Type your name to accept.');
    expect(response.text).toContain('$885.60');
  });

  test.each([
    [[], 777.6, 194.4],
    [['aeration'], 885.6, 221.4],
    [['aeration', 'mowing', 'unknown'], 1101.6, 275.4],
  ])(
    'recomputes the total and deposit for the options %j',
    async (selectedItemIds, total, depositAmount) => {
      const proposal = await createAcceptedProposal(
        owner,
        { items: ITEMS_WITH_OPTIONS, depositPct: 25 },
        { selectedItemIds },
      );

      expect(proposal).toMatchObject({ total, depositAmount });
    },
  );

  test('counts each of 500 chosen options', async () => {
    const items = Array.from({ length: 500 }, () => ({
      ...ITEMS_WITH_OPTIONS.at(-1),
      id: randomUUID(),
    }));

    const proposal = await createAcceptedProposal(
      owner,
      { items },
      { selectedItemIds: items.map(({ id }) => id) },
    );

    expect(proposal.total).toBe(108_000);
  });

  test.each([
    ['201 characters', 'a'.repeat(201)],
    ['a null character', 'Pat\0'],
  ])('rejects a name with %s', async (description, acceptedName) => {
    const proposal = await createSentProposal(owner);

    const response = await postAcceptance(server, proposal, { acceptedName });

    expect(response.status).toBe(422);
  });

  test('requires one line when every line is optional', async () => {
    const proposal = await createSentProposal(owner, {
      items: ITEMS_WITH_OPTIONS.filter(line => line.isOptional),
    });

    const response = await postAcceptance(server, proposal);

    expect(response.text).toContain('Choose at least one item.');
  });

  test.each([
    ['2026-03-16T06:59:00Z', 'accepted'],
    ['2026-03-16T07:00:00Z', 'expired'],
  ])(
    'at %s leaves a proposal valid until March 15 %s',
    async (instant, status) => {
      setCurrentTime('2026-03-10T18:00:00Z');
      const proposal = await createSentProposal(owner, {
        validUntil: '2026-03-15',
      });
      setCurrentTime(instant);

      await postAcceptance(server, proposal);

      expect((await reloadDocument(owner, proposal)).status).toBe(status);
    },
  );
});

describe('accepting with a deposit', () => {
  const readInvoices = async () => (await owner.get('/invoices')).body.items;

  test('issues an invoice with no due date and no reminders', async () => {
    await createAcceptedProposal(owner, { depositPct: 25 });

    expect(await readInvoices()).toMatchObject([
      {
        status: 'sent',
        depositAmount: 194.4,
        dueDate: null,
        remindersEnabled: false,
      },
    ]);
  });

  test('leads to the same invoice page on every post', async () => {
    const proposal = await createSentProposal(owner, { depositPct: 25 });

    const first = await postAcceptance(server, proposal);
    const second = await postAcceptance(server, proposal);

    const [invoice] = await readInvoices();
    expect(first.headers.location).toBe(`/i/${invoice.publicToken}`);
    expect(second.headers.location).toBe(`/i/${invoice.publicToken}`);
  });

  test('sets the due date and reminders when staff send the invoice', async () => {
    setCurrentTime('2026-03-10T18:00:00Z');
    await createAcceptedProposal(owner, { depositPct: 25 });
    const [invoice] = await readInvoices();

    const response = await postSend(owner, invoice);

    expect(response.body).toMatchObject({
      dueDate: '2026-04-09',
      remindersEnabled: true,
    });
  });
});

describe('declining', () => {
  test('emails the reason to the owner', async () => {
    await postDecline(server, await createSentProposal(owner), {
      declineReason: 'Over budget',
    });

    const [email] = await readEmails(server, owner.user.email);

    expect(email.text).toContain('Their reason: “Over budget”');
  });

  test('cannot be followed by an acceptance', async () => {
    const proposal = await createSentProposal(owner);

    await server.request.post(`/p/${proposal.publicToken}/decline`);
    await postAcceptance(server, proposal);

    expect(await readStatuses(proposal)).toEqual(['draft', 'sent', 'declined']);
  });

  test('cannot follow an acceptance', async () => {
    const response = await postDecline(
      server,
      await createAcceptedProposal(owner),
    );

    expect(response.status).toBe(409);
  });
});
