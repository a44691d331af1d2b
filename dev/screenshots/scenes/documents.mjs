import { getDateInZone } from '../../../backend/domain/dates.js';
import {
  createSentInvoice,
  createSentProposal,
  postSend,
} from '../../../backend/test/support/documents.js';
import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import { openJob } from '../../../test/e2e/support/proposals.mjs';
import {
  captureScreen,
  captureWebPage,
  waitForText,
} from '../support/capture.mjs';
import { captureClientPage, capturePdf } from '../support/captureDocuments.mjs';
import { findDemoDocument } from '../support/scenes.mjs';

// These zones are 26 hours apart, so a date in the first has passed in the second.
const WESTERN_TIME_ZONE = 'Etc/GMT+12';
const EASTERN_TIME_ZONE = 'Etc/GMT-14';

const DEMO_PAGES = [
  ['proposals', 'June Nakamura', 'proposal-accepted'],
  ['proposals', 'Walter Brandt', 'proposal-declined'],
  ['invoices', 'Grace Parsonage', 'invoice-partially-paid'],
  ['invoices', 'Willow Bend', 'invoice-overdue'],
  ['invoices', 'Nadia Haddad', 'invoice-paid'],
  ['proposals', 'Cedar Court', 'proposal-open'],
];

test('client pages and PDFs', async ({ page, server }) => {
  for (const [resource, clientName, name] of DEMO_PAGES) {
    const document = await findDemoDocument(server, resource, clientName);
    await captureClientPage(page, server, document, name);
    await capturePdf(server, document, name);
  }
  await pressButton(page, 'Accept');
  await captureWebPage(page, 'proposal-open-accept');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Decline');
  await captureWebPage(page, 'proposal-open-decline');
});

test('closed documents', async ({ page, server, owner }) => {
  await owner.patch('/company', { timeZone: WESTERN_TIME_ZONE });
  const proposal = await createSentProposal(owner, {
    validUntil: getDateInZone(WESTERN_TIME_ZONE),
  });
  await owner.patch('/company', { timeZone: EASTERN_TIME_ZONE });
  await captureClientPage(page, server, proposal, 'proposal-expired');
  await signIn(page, owner);
  await openJob(page, proposal);
  await captureScreen(page, 'jobs-expired');

  const revision = await owner.post(`/proposals/${proposal.id}/revisions`);
  await postSend(owner, revision.body).expect(200);
  await waitForText(page, 'Open the newer revision');
  await captureScreen(page, 'jobs-replaced');
  await captureClientPage(page, server, proposal, 'proposal-replaced');

  const invoice = await createSentInvoice(owner);
  await owner.post(`/invoices/${invoice.id}/void`);
  await captureClientPage(page, server, invoice, 'invoice-void');

  await page.goto(`${server.url}/p/unknown`);
  await captureWebPage(page, 'unknown-link');
});
