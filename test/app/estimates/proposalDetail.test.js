import { screen } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import { holdRequests } from '../../support/holdRequests';
import {
  fillField,
  pressButton,
  setConnected,
} from '../../support/interactions';
import { getOpenRoutes, navigateTo, renderApp } from '../../support/renderApp';
import {
  expectText,
  renderProposal,
  seedProperty,
  seedProposal,
} from './estimateFixtures';

const SENT_AT = '2020-04-02T17:00:00.000Z';

const renderDetail = (status, fields) =>
  renderProposal('ProposalDetail', {
    fields: {
      status,
      sentAt: SENT_AT,
      statusHistory: [{ status, at: SENT_AT }],
      recipientEmail: 'pat@example.com',
      deliveryStatus: 'sent',
      ...fields,
    },
  });

test('fetches a proposal that sync has not delivered', async () => {
  const { server } = await renderApp();
  server.overrideRoute('GET /sync', { status: 500 });
  const { id } = seedProposal(server, seedProperty(server), {
    status: 'accepted',
  });

  await navigateTo('ProposalDetail', { proposalId: id });

  await expectText('Ready to invoice');
});

test('names who accepted in the history', async () => {
  await renderDetail('accepted', { acceptedName: 'Pat Morgan' });

  await expectText('Accepted by Pat Morgan');
});

test('quotes the reason for declining in the history', async () => {
  await renderDetail('declined', { declineReason: 'Next year' });

  await expectText('Declined: “Next year”');
});

test('shows an unanswered proposal as expired after its date', async () => {
  await renderDetail('sent', { validUntil: '2020-05-02' });

  await expectText('No answer by May 2, 2020');
});

test('offers no conversion before acceptance', async () => {
  await renderDetail('viewed');

  await expectText('Resend');
  expect(screen.queryByText('Convert to invoice')).toBeNull();
});

test('converts an accepted proposal and opens the invoice', async () => {
  await renderDetail('accepted');

  await pressButton('Convert to invoice');

  await expectText('INV-0001');
});

test('opens no invoice once the user has left during the conversion', async () => {
  const { server } = await renderDetail('accepted');
  const releaseRequests = holdRequests(server, 'POST /proposals/:id/invoice');
  await pressButton('Convert to invoice');
  await pressButton('Back');

  releaseRequests();
  await navigateTo('Invoices');

  await screen.findByRole('button', { name: /INV-0001/ });
  expect(getOpenRoutes().map(({ name }) => name)).toEqual(['Home']);
});

test('needs a connection to convert', async () => {
  const { platform } = await renderDetail('accepted');

  await setConnected(platform, false);

  await expectText('Convert to invoice · Needs connection');
});

test('revises a sent proposal under the same number', async () => {
  await renderDetail('sent');

  await pressButton('Revise');

  await expectText('Estimate P-0001 rev 2');
});

test('copies an accepted proposal to a new estimate', async () => {
  await renderDetail('accepted');

  await pressButton('More actions');
  await pressButton('Copy to a new estimate');

  await expectText('Estimate P-0002');
});

test("copies the client's link", async () => {
  const { server, platform, seeded } = await renderDetail('sent');

  await pressButton('Copy link');

  expect(platform.clipboard.copyText).toHaveBeenCalledWith(
    `${server.url}/p/${seeded.proposal.publicToken}`,
  );
});

test('reports an email that was not delivered', async () => {
  await renderDetail('sent', { deliveryStatus: 'failed' });

  await expectText('Email not delivered. Check that pat@example.com is right.');
});

test('resends to a corrected address', async () => {
  const { server } = await renderDetail('sent');

  await pressButton('Resend');
  await fillField('Client’s email', 'morgan@example.com');
  await pressButton('Send · $777.60');

  await expectServerRecords(server, 'proposals', [
    { recipientEmail: 'morgan@example.com' },
  ]);
});

test('resends after a teammate’s unseen resend only on a second press', async () => {
  const { server, seeded } = await renderDetail('sent');
  await pressButton('Resend');
  server.seedRecord('proposals', {
    id: seeded.proposal.id,
    sentAt: '2020-04-03T17:00:00.000Z',
  });

  await pressButton('Send · $777.60');
  await expectText(/^This proposal was already sent/);
  await pressButton('Send · $777.60');

  await expectText('Sent to pat@example.com');
});
