import {
  createMeasurement,
  createProperty,
  createProposal,
} from '../../../backend/test/support/records.js';
import { createRectangle } from '../../../backend/test/support/shapes.js';
import { placeRectangle } from '../../../test/e2e/support/drawing.mjs';
import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import {
  fillField,
  openJob,
  startEstimate,
} from '../../../test/e2e/support/proposals.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureScreen,
  captureScrollEnd,
  captureSheet,
  waitForText,
} from '../support/capture.mjs';
import {
  confirmDraftDeletion,
  copyDemoEstimate,
  failRequests,
  openUnmeasuredLot,
  signInToDemoCompany,
} from '../support/scenes.mjs';

/** Returns a draft of 10,000 sq ft of sod, and the shape that it is priced from. */
const createSodDraft = async (owner, fields) => {
  const property = await createProperty(owner);
  const shape = await createMeasurement(owner, { propertyId: property.id });
  const items = [
    {
      description: 'Sod, installed',
      unit: 'sqft',
      unitPrice: 1.75,
      measurementIds: [shape.id],
    },
  ];
  const draft = await createProposal(owner, { property, items, ...fields });
  return { draft, shape };
};

test('estimate builder', async ({ page }) => {
  await signInToDemoCompany(page);
  await pressButton(page, 'Jobs');
  await copyDemoEstimate(page);
  await captureScreen(page, 'estimate-builder');
  await captureSheet(page, /^Mulch/, 'estimate-line');
  await captureSheet(page, /^Mowing/, 'estimate-line-visits');
  await captureSheet(page, 'Reorder', 'estimate-reorder');
  await captureSheet(page, 'Measurement', 'estimate-services');
  await captureSheet(page, 'Price list', 'estimate-price-list');
  await captureScrollEnd(page, 'estimate-totals');
  await captureSheet(page, /^Discount/, 'estimate-discount');
  await captureSheet(page, /^Deposit/, 'estimate-deposit');
  await pressButton(page, 'Preview');
  await page.getByLabel('Aerial view of the property').waitFor();
  await captureScreen(page, 'estimate-preview');
  await captureSheet(page, 'Send', 'estimate-send');
  await pressButton(page, 'Back');
  await captureAfterPress(page, 'More actions', 'estimate-menu');
  await captureSheet(page, /^Save as a package/, 'estimate-save-package');
  await pressButton(page, 'More actions');
  await captureAfterPress(page, 'Delete estimate', 'estimate-delete');
  await confirmDraftDeletion(page);
});

test('a first estimate', async ({ page, owner }) => {
  const client = await openUnmeasuredLot(page, owner);
  await captureChildScreen(page, 'Build estimate', 'estimate-new-empty');
  await startEstimate(page, client);
  await placeRectangle(page, { length: 60, width: 40 });
  await captureScreen(page, 'measure-one-shape');
  await captureAfterPress(page, 'Build estimate', 'estimate-new-suggestions');
  await page.getByRole('checkbox', { name: /^Mowing/ }).click();
  await captureScreen(page, 'estimate-new-with-line');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');
  await captureAfterPress(page, /^Send · /, 'estimate-send-field-error');
  await fillField(page, 'Client’s email', 'bounce@example.com');
  await failRequests(page, '**/send');
  await captureAfterPress(page, /^Send · /, 'estimate-send-failed', 'Retry');
  await page.unroute('**/send');
  await captureAfterPress(page, 'Retry', 'estimate-sent', 'Sent to the client');
  await page.goto('');
  await pressButton(page, 'Jobs');
  await captureAfterPress(page, /not delivered/, 'jobs-undelivered');
});

test('a discount above the lines', async ({ page, owner }) => {
  const { draft, shape } = await createSodDraft(owner, { discount: 1000 });
  const geometry = createRectangle({ width: 20, height: 20 });
  await owner
    .put(`/measurements/${shape.id}`, { ...shape, geometry })
    .expect(200);
  await signIn(page, owner);
  await openJob(page, draft);
  await waitForText(page, 'The discount can be at most');
  await captureScreen(page, 'estimate-discount-warning');
  await captureAfterPress(page, 'Preview', 'estimate-discount-preview');
});

test('a failed snapshot', async ({ page, owner }) => {
  const { draft } = await createSodDraft(owner);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.toDataURL = () => '';
  });
  await signIn(page, owner);
  await openJob(page, draft);
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');
  await captureAfterPress(
    page,
    /^Send · /,
    'estimate-snapshot-failed',
    'Send without the picture',
  );
});
