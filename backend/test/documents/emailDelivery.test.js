import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { claimEmail } from '../../models/emails.js';
import { requeueEmails } from '../../services/emails/deliverEmails.js';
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
import { setUpTestServer } from '../support/setUpTestServer.js';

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

  test('keeps a line break in the company name out of the headers', async () => {
    await owner.patch('/company', { name: 'Acme\r\nBcc: other@example.com' });

    const email = await sendAndReadEmail();

    expect(email.subject).toBe(
      'Proposal P-0001 from Acme Bcc: other@example.com',
    );
    expect(email.recipients).toHaveLength(1);
  });

  test('shows markup in the message as text', async () => {
    const email = await sendAndReadEmail({ message: '<b>Hi</b>\nPat' });

    expect(email.html).toContain('&lt;b&gt;Hi&lt;/b&gt;<br>Pat');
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
    const { database } = server.dependencies;
    const [emailId] = await database('emails')
      .where({ recipient: proposal.recipientEmail })
      .pluck('id');
    await claimEmail(database, emailId, '2026-03-10T18:01:30Z');

    await runDeliveriesAt('2026-03-10T18:01:00Z');
    expect(await readDeliveryStatus(proposal)).toBe('queued');
    await runDeliveriesAt('2026-03-10T18:02:00Z');
    expect(await readDeliveryStatus(proposal)).toBe('sent');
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
