import { beforeEach, describe, expect, test } from 'vitest';
import { sendReminders } from '../../services/documents/sendReminders.js';
import { createOwner } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import {
  createSentInvoice,
  createSentProposal,
  postAcceptance,
  postDecline,
  postRevision,
  postSend,
  postVoid,
} from '../support/documents.js';
import { readSubjects } from '../support/inbox.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { insertPayment } from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

beforeEach(() => setCurrentTime('2026-06-01T18:00:00Z'));

const runRemindersAt = instant => {
  setCurrentTime(instant);
  return sendReminders(server.dependencies);
};

const readReminders = async document =>
  (await readSubjects(server, document.recipientEmail)).filter(subject =>
    subject.startsWith('Reminder'),
  );

/** Runs the task on each day of June, and returns the days with a reminder. */
const findReminderDays = async ({ clientId }) => {
  for (let day = 1; day <= 30; day += 1) {
    await runRemindersAt(Date.UTC(2026, 5, day, 19));
  }
  const { body } = await owner.get(`/activities?clientId=${clientId}`);
  return body.items
    .filter(({ event }) => event === 'reminder_sent')
    .map(({ at }) => new Date(at).getUTCDate())
    .reverse();
};

describe('a proposal', () => {
  test('gets one reminder, three days after it is sent', async () => {
    expect(await findReminderDays(await createSentProposal(owner))).toEqual([
      4,
    ]);
  });

  test('that expires sooner gets it on its last day', async () => {
    const proposal = await createSentProposal(owner, {
      validUntil: '2026-06-02',
    });

    expect(await findReminderDays(proposal)).toEqual([2]);
  });

  test.each([
    ['accepted', postAcceptance],
    ['declined', postDecline],
  ])('gets none once %s', async (status, postAnswer) => {
    const proposal = await createSentProposal(owner);
    await postAnswer(server, proposal);

    expect(await findReminderDays(proposal)).toEqual([]);
  });

  test('gets none once replaced', async () => {
    const proposal = await createSentProposal(owner);
    const { body: draft } = await postRevision(owner, proposal);
    await postSend(owner, draft, { remindersEnabled: false });

    expect(await findReminderDays(proposal)).toEqual([]);
  });

  test("gets none when the company's default is off", async () => {
    await owner.patch('/company', { remindersEnabled: false });

    expect(await findReminderDays(await createSentProposal(owner))).toEqual([]);
  });
});

describe('an invoice', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createSentInvoice(owner, { dueDate: '2026-06-05' });
  });

  test('gets reminders on its due date and 7 and 14 days after', async () => {
    expect(await findReminderDays(invoice)).toEqual([5, 12, 19]);
  });

  test('gets none on the day that staff send it again', async () => {
    setCurrentTime('2026-06-05T15:00:00Z');
    await postSend(owner, invoice);

    expect(await findReminderDays(invoice)).toEqual([12, 19]);
  });

  test('gets none once paid', async () => {
    await insertPayment(owner, invoice, { amount: 777.6 });

    expect(await findReminderDays(invoice)).toEqual([]);
  });

  test('gets none once void', async () => {
    await postVoid(owner, invoice);

    expect(await findReminderDays(invoice)).toEqual([]);
  });

  test.each([
    ['08:59', 0],
    ['09:00', 1],
    ['17:00', 0],
  ])("at %s in the company's zone gets %d", async (time, count) => {
    await runRemindersAt(`2026-06-05T${time}:00-07:00`);

    expect(await readReminders(invoice)).toHaveLength(count);
  });

  test('gets one reminder from two simultaneous runs', async () => {
    await Promise.all([
      runRemindersAt('2026-06-05T19:00:00Z'),
      runRemindersAt('2026-06-05T19:00:00Z'),
    ]);

    expect(await readReminders(invoice)).toEqual([
      'Reminder: Invoice INV-0001 from Northfield Landscape Co. is due today',
    ]);
  });

  test("gets its reminder when another company's reminders fail", async () => {
    const otherInvoice = await createSentInvoice(await createOwner(server), {
      dueDate: '2026-06-05',
    });
    await server.dependencies
      .database('invoices')
      .where({ id: otherInvoice.id })
      .update({ frozenDetails: {} });

    await runRemindersAt('2026-06-05T19:00:00Z');

    expect(await readReminders(invoice)).toHaveLength(1);
  });

  test('gets only the latest of the reminders that were missed', async () => {
    await runRemindersAt('2026-06-13T19:00:00Z');
    await runRemindersAt('2026-06-13T20:00:00Z');

    expect(await readReminders(invoice)).toEqual([
      'Reminder: Invoice INV-0001 from Northfield Landscape Co. is past due',
    ]);
  });
});
