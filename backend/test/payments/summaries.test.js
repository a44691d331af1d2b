import { beforeEach, describe, expect, test } from 'vitest';
import { deleteCompany } from '../../models/companies.js';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import {
  createAcceptedProposal,
  createSentInvoice,
  createSentProposal,
  postDecline,
  postRevision,
  postSend,
  postVoid,
} from '../support/documents.js';
import {
  listPayments,
  postPayment,
  postReversal,
} from '../support/payments.js';
import { createInvoice, createProposal } from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createDepositInvoice } from './support/createDepositInvoice.js';

// The company is in America/Los_Angeles.
const LAST_MINUTE_OF_MARCH = '2027-04-01T06:59:00Z';
const FIRST_MINUTE_OF_APRIL = '2027-04-01T07:00:00Z';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  setCurrentTime(LAST_MINUTE_OF_MARCH);
  owner = await createOwner(server);
});

const getSummary = name => getSuccessBody(owner.get(`/summaries/${name}`));

describe('jobs summary', () => {
  test('counts only sent, unanswered proposals as awaiting a reply', async () => {
    await createProposal(owner);
    await createAcceptedProposal(owner);
    await createSentProposal(owner);
    await createSentProposal(owner);

    expect(await getSummary('jobs')).toMatchObject({
      awaitingReplyCount: 2,
      awaitingReplyTotal: 1555.2,
    });
  });

  test('leaves out a replaced revision', async () => {
    const proposal = await createSentProposal(owner);
    const revision = await getSuccessBody(postRevision(owner, proposal));
    await postSend(owner, revision).expect(200);

    expect((await getSummary('jobs')).awaitingReplyCount).toBe(1);
  });

  test.each([
    [1, LAST_MINUTE_OF_MARCH],
    [0, FIRST_MINUTE_OF_APRIL],
  ])(
    'counts %i proposal valid until March 31 at %s',
    async (expectedCount, instant) => {
      await createSentProposal(owner, { validUntil: '2027-03-31' });
      setCurrentTime(instant);

      expect((await getSummary('jobs')).awaitingReplyCount).toBe(expectedCount);
    },
  );

  test("counts the answers since the month began in the company's time zone", async () => {
    await createAcceptedProposal(owner);
    setCurrentTime(FIRST_MINUTE_OF_APRIL);
    await createAcceptedProposal(owner);
    await postDecline(server, await createSentProposal(owner));

    expect(await getSummary('jobs')).toMatchObject({
      wonThisMonthTotal: 777.6,
      wonThisMonthCount: 1,
      answeredThisMonthCount: 2,
    });
  });
});

describe('invoices summary', () => {
  test('sums the balances of issued invoices that are not void', async () => {
    await createInvoice(owner);
    await createSentInvoice(owner);
    await postPayment(owner, await createSentInvoice(owner));
    await postPayment(owner, await createSentInvoice(owner), { amount: 777.6 });
    await postVoid(owner, await createSentInvoice(owner));

    expect(await getSummary('invoices')).toMatchObject({
      outstandingTotal: 1255.2,
      outstandingCount: 2,
    });
  });

  test.each([
    [0, LAST_MINUTE_OF_MARCH],
    [777.6, FIRST_MINUTE_OF_APRIL],
  ])(
    'counts %d due on March 31 as overdue at %s',
    async (expectedTotal, instant) => {
      await createSentInvoice(owner, { dueDate: '2027-03-31' });
      setCurrentTime(instant);

      expect((await getSummary('invoices')).overdueTotal).toBe(expectedTotal);
    },
  );

  test('counts an invoice with no due date as outstanding, not overdue', async () => {
    await createDepositInvoice(owner);

    expect(await getSummary('invoices')).toMatchObject({
      outstandingCount: 1,
      overdueCount: 0,
    });
  });

  test("splits the money collected at midnight in the company's time zone", async () => {
    const invoice = await createSentInvoice(owner);
    await postPayment(owner, invoice, { amount: 1, paidOn: '2026-10-31' });
    await postPayment(owner, invoice, { amount: 2, paidOn: '2026-11-01' });
    await postPayment(owner, invoice, { amount: 40.1 });
    setCurrentTime(FIRST_MINUTE_OF_APRIL);
    await postPayment(owner, invoice, { amount: 80.2 });

    expect((await getSummary('invoices')).collectedByMonth).toEqual([
      { month: '2026-11', amount: 2 },
      { month: '2026-12', amount: 0 },
      { month: '2027-01', amount: 0 },
      { month: '2027-02', amount: 0 },
      { month: '2027-03', amount: 40.1 },
      { month: '2027-04', amount: 80.2 },
    ]);
  });

  test('follows a change of time zone', async () => {
    await postPayment(owner, await createSentInvoice(owner));

    await owner.patch('/company', { timeZone: 'Pacific/Auckland' }).expect(200);

    expect((await getSummary('invoices')).collectedByMonth.at(-1)).toEqual({
      month: '2027-04',
      amount: 300,
    });
  });

  test('does not count a reversed payment as collected', async () => {
    const invoice = await createSentInvoice(owner);
    await postPayment(owner, invoice);

    await postReversal(owner, (await listPayments(owner, invoice))[0]);

    expect((await getSummary('invoices')).collectedByMonth.at(-1).amount).toBe(
      0,
    );
  });
});

test('deletes the totals with their company', async () => {
  const { database } = server.dependencies;
  await postPayment(owner, await createSentInvoice(owner));

  await deleteCompany({ database, company: owner.company });

  expect(
    await database('dailyTotals').where({ companyId: owner.company.id }),
  ).toEqual([]);
});
