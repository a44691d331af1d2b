import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { claimEmail } from '../../models/emails.js';
import {
  deliverEmail,
  requeueEmails,
} from '../../services/emails/deliverEmails.js';
import { waitUntil } from '../operations/support/waitUntil.js';
import { createOwner } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import {
  createSentInvoice,
  createSentProposal,
  postAcceptance,
  postSend,
  readTimeline,
  reloadDocument,
} from '../support/documents.js';
import { readEmails } from '../support/inbox.js';
import { uploadImage } from '../support/media.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { insertPayment } from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const startOutage = () => {
  server.standIns.inbox.setAvailable(false);
  onTestFinished(() => server.standIns.inbox.setAvailable(true));
};

const runDeliveriesAt = async instant => {
  setCurrentTime(instant);
  await requeueEmails(server.dependencies);
  await server.runJobs();
};

const readDeliveryStatus = async document =>
  (await reloadDocument(owner, document)).deliveryStatus;

const findQueuedEmail = conditions =>
  server.dependencies.database('emails').where(conditions).first();

const findEmailId = async ({ recipientEmail }) =>
  (await findQueuedEmail({ recipient: recipientEmail })).id;

describe('content', () => {
  const sendAndReadEmail = async sendFields => {
    const proposal = await createSentProposal(owner, {}, sendFields);
    return (await readEmails(server, proposal.recipientEmail))[0];
  };

  test('directs replies to the company', async () => {
    await owner.patch('/company', { email: 'office@example.com' });

    expect((await sendAndReadEmail()).replyTo).toEqual({
      name: 'Northfield Landscape Co.',
      address: 'office@example.com',
    });
  });

  test('shows no negative balance on an overpaid invoice', async () => {
    const invoice = await createSentInvoice(owner);
    await insertPayment(owner, invoice, { amount: 800 });

    await postSend(owner, invoice, { recipientEmail: 'paid@example.com' });

    const [email] = await readEmails(server, 'paid@example.com');
    expect(email.text).toContain('Balance due: $0.00');
  });

  test('embeds the snapshot', async () => {
    const email = await sendAndReadEmail({
      snapshotUrl: await uploadImage(owner),
    });

    expect(email.attachmentTypes).toEqual(['image/jpeg']);
  });

  test("is listed by the inbox's JSON API", async () => {
    const { recipients } = await sendAndReadEmail();

    const response = await fetch(
      `${server.standIns.inbox.url}/api/messages?to=${recipients[0]}`,
    );

    expect(await response.json()).toMatchObject([
      { subject: 'Proposal P-0001 from Northfield Landscape Co.' },
    ]);
  });
});

describe('delivery', () => {
  beforeEach(() => setCurrentTime('2026-03-10T18:00:00Z'));

  test('stays queued during an SMTP outage', async () => {
    startOutage();
    const proposal = await createSentProposal(owner);

    await server.runJobs();

    expect(await readDeliveryStatus(proposal)).toBe('queued');
  });

  test('happens once after an SMTP outage', async () => {
    startOutage();
    const proposal = await createSentProposal(owner);
    await server.runJobs();
    server.standIns.inbox.setAvailable(true);

    await runDeliveriesAt('2026-03-11T06:00:00Z');
    await runDeliveriesAt('2026-03-11T07:00:00Z');

    expect(await readEmails(server, proposal.recipientEmail)).toHaveLength(1);
  });

  test('fails when the outage lasts two days', async () => {
    startOutage();
    const proposal = await createSentProposal(owner);

    await runDeliveriesAt('2026-03-12T18:01:00Z');

    expect(await readDeliveryStatus(proposal)).toBe('failed');
  });

  test('resumes when the process that claimed the email never finishes', async () => {
    const proposal = await createSentProposal(owner);
    await claimEmail(
      server.dependencies.database,
      await findEmailId(proposal),
      '2026-03-10T18:01:30Z',
    );

    await runDeliveriesAt('2026-03-10T18:01:00Z');
    expect(await readDeliveryStatus(proposal)).toBe('queued');
    await runDeliveriesAt('2026-03-10T18:02:00Z');
    expect(await readDeliveryStatus(proposal)).toBe('sent');
  });

  test('is not repeated by a second worker while the first waits for the company lock', async () => {
    const proposal = await createSentProposal(owner);
    const emailId = await findEmailId(proposal);
    const attempts = [];

    await runDirectWrite(owner, async () => {
      attempts.push(deliverEmail(server.dependencies, { emailId }));
      await waitUntil(
        'the email is marked as sent',
        async () => (await findQueuedEmail({ id: emailId })).sentAt,
      );
      setCurrentTime('2026-03-10T18:02:00Z');
      attempts.push(deliverEmail(server.dependencies, { emailId }));
      await waitUntil('the email is claimed again', () =>
        findQueuedEmail({ id: emailId, attemptCount: 2 }),
      );
    });
    await Promise.all(attempts);

    expect(await readEmails(server, proposal.recipientEmail)).toHaveLength(1);
  });

  test("is repeated with the same Message-ID when the SMTP server's reply is lost", async () => {
    const proposal = await createSentProposal(owner);
    const emailId = await findEmailId(proposal);
    const mailer = {
      sendMail: async message => {
        await server.dependencies.mailer.sendMail(message);
        throw new Error('Connection closed');
      },
    };
    await deliverEmail({ ...server.dependencies, mailer }, { emailId });

    await runDeliveriesAt('2026-03-10T18:02:00Z');

    expect(await readEmails(server, proposal.recipientEmail)).toMatchObject([
      { messageId: `<${emailId}@yardmark.test>` },
      { messageId: `<${emailId}@yardmark.test>` },
    ]);
  });

  test('happens for an email queued before the sent_at migration', async () => {
    const { migrate } = server.dependencies.database;
    const name = '20270110002100_add_email_sent_at.js';
    await migrate.down({ name });
    const proposal = await createSentProposal(owner);

    await migrate.up({ name });

    expect(await readEmails(server, proposal.recipientEmail)).toHaveLength(1);
  });

  test('reports a refused address on the timeline', async () => {
    const invoice = await createSentInvoice(
      owner,
      {},
      { recipientEmail: 'bounce@example.com' },
    );

    await server.runJobs();

    expect(await readTimeline(owner, invoice)).toContain(
      'Invoice INV-0001 could not be delivered to bounce@example.com',
    );
  });

  test('succeeds on a resend to a corrected address', async () => {
    const invoice = await createSentInvoice(
      owner,
      {},
      { recipientEmail: 'bounce@example.com' },
    );
    await server.runJobs();

    await postSend(owner, invoice, { recipientEmail: 'pat@example.com' });
    await server.runJobs();

    expect(await readDeliveryStatus(invoice)).toBe('sent');
  });
});

describe('after 2,000 emails in a day', () => {
  let proposal;

  beforeEach(async () => {
    setCurrentTime('2026-03-10T18:00:00Z');
    proposal = await createSentProposal(owner);
    await server.dependencies
      .database('rateLimits')
      .where({ key: `emails:${owner.company.id}:2026-03-10` })
      .update({ hitCount: 1_999 });
    await postSend(owner, proposal).expect(200);
  });

  test('sending is refused with the limit named', async () => {
    expect((await postSend(owner, proposal)).body).toMatchObject({
      status: 429,
      detail: 'The limit is 2,000 emails a day. Try again tomorrow.',
    });
  });

  test('a client can still accept', async () => {
    expect((await postAcceptance(server, proposal)).status).toBe(303);
  });

  test("sending resumes at the company's midnight", async () => {
    setCurrentTime('2026-03-11T07:00:00Z');

    expect((await postSend(owner, proposal)).status).toBe(200);
  });
});
