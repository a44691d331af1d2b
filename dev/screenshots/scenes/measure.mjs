import {
  createClient,
  createProperty,
} from '../../../backend/test/support/records.js';
import { tapMap } from '../../../test/e2e/support/drawing.mjs';
import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import { startEstimate } from '../../../test/e2e/support/proposals.mjs';
import {
  captureAfterPress,
  captureScreen,
  captureSheet,
  DEVICES,
} from '../support/capture.mjs';
import {
  failRequests,
  openUnmeasuredLot,
  stallRequests,
  stubResponse,
} from '../support/scenes.mjs';

const WIDE_DEVICES = [DEVICES.landscapePhone, DEVICES.tablet];

const CROSSING_OFFSETS = [
  [-30, -30],
  [30, -30],
  [-30, 30],
  [30, 30],
];

test('auto-measure and editing', async ({ page, owner }) => {
  await openUnmeasuredLot(page, owner);
  await captureScreen(page, 'measure-empty');
  await captureAfterPress(page, 'Auto-measure', 'measure-totals', /^Turf \d/);
  await captureScreen(page, 'measure-totals', WIDE_DEVICES);
  await captureSheet(page, 'Map options', 'measure-options');
  await captureAfterPress(page, 'Show all shapes', 'measure-shape-list');
  await page.getByRole('button', { name: /sq ft/ }).first().click();
  await captureScreen(page, 'measure-shape');
  await captureScreen(page, 'measure-shape', WIDE_DEVICES);
});

test('drawing', async ({ page, owner }) => {
  await openUnmeasuredLot(page, owner);
  await pressButton(page, 'Area');
  await captureSheet(page, 'Rectangle', 'measure-rectangle');
  await tapMap(page, CROSSING_OFFSETS.slice(0, 3));
  await captureScreen(page, 'measure-drawing');
  await tapMap(page, CROSSING_OFFSETS.slice(3));
  await captureAfterPress(page, 'Finish', 'measure-crossing');
});

test('auto-measure without a result', async ({ page, context, owner }) => {
  await openUnmeasuredLot(page, owner);
  await failRequests(page, '**/measure');
  await captureAfterPress(page, 'Auto-measure', 'measure-failed', 'Retry');
  await stallRequests(page, '**/measure');
  await captureAfterPress(page, 'Retry', 'measure-working');
  await pressButton(page, /^Cancel/);
  await stubResponse(page, '**/measure', 200, {
    features: [],
    imageryMetadata: {},
  });
  await captureAfterPress(page, 'Auto-measure', 'measure-no-areas', 'No areas');
  await context.setOffline(true);
  await captureAfterPress(page, /^Auto-measure/, 'measure-offline');
});

test('auto-measure with a gap in the imagery', async ({ page, owner }) => {
  await openUnmeasuredLot(page, owner);
  await page.route('**/measure', async route => {
    const result = await (await route.fetch()).json();
    await route.fulfill({ json: { ...result, hasImageryGap: true } });
  });
  await captureAfterPress(
    page,
    'Auto-measure',
    'measure-imagery-gap',
    'Draw the rest',
  );
});

for (const [name, position] of Object.entries({
  'measure-no-imagery': { lat: 35, lng: -90 },
  'measure-no-location': { lat: null, lng: null },
})) {
  test(name, async ({ page, owner }) => {
    const client = await createClient(owner);
    await createProperty(owner, { clientId: client.id, ...position });
    await signIn(page, owner);
    await startEstimate(page, client);
    await captureScreen(page, name);
  });
}
