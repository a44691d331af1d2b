import { screen, waitFor } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  pressButton,
  pressControl,
  setConnected,
} from '../../support/interactions';
import { getCorners } from '../../support/measureGeometry';
import { createMeasureResult } from '../../support/measureResult';
import { queryMapElements } from './mapEvents';
import { applyTool, openMeasure } from './openMeasure';

const RESULT = createMeasureResult({ lat: 40, lng: -83 });
const ESTIMATED_LOT = {
  boundary: RESULT.boundary,
  boundarySource: 'estimated',
};

const createLawnResult = properties => {
  const [lawn] = RESULT.features;
  return {
    ...RESULT,
    features: [{ ...lawn, properties: { ...lawn.properties, ...properties } }],
  };
};

const runAutoMeasure = async options => {
  const app = await openMeasure(options);
  await pressButton('Auto-measure');
  return app;
};

test('draws the detected areas and the lot line, with a total for each label', async () => {
  await runAutoMeasure();

  expect(
    await screen.findAllByLabelText(
      /^(Turf|Beds|Hardscape|Building), 1 area, [\d,.]+ sq ft$/,
    ),
  ).toHaveLength(4);
  expect(queryMapElements('map-polygon')).toHaveLength(5);
});

test('one undo removes the whole result', async () => {
  const { server } = await runAutoMeasure();
  await expectServerRecords(server, 'measurements', [{}, {}, {}, {}]);

  await pressButton('Undo');

  await expectServerRecords(server, 'measurements', []);
});

test('says how much turf is assumed under trees', async () => {
  await runAutoMeasure({
    measureResult: createLawnResult({ areaUnderCanopy: 312.4 }),
  });

  expect(
    await screen.findByText('312 sq ft assumed under trees'),
  ).toBeOnTheScreen();
});

test('says when part of the lot has no aerial photo', async () => {
  await runAutoMeasure({ measureResult: { ...RESULT, hasImageryGap: true } });

  expect(
    await screen.findByText(
      'The aerial photo covers only part of this lot. Draw the rest.',
    ),
  ).toBeOnTheScreen();
});

test('relabels an unsure shape with one tap', async () => {
  const { server } = await runAutoMeasure({
    measureResult: createLawnResult({ needsReview: true }),
  });
  await pressButton('Check 1 area');

  await pressControl('radio', 'Beds');

  await expectServerRecords(server, 'measurements', [
    { label: 'bed', needsReview: false },
  ]);
});

test('removes an unsure shape with one tap', async () => {
  await runAutoMeasure({
    measureResult: createLawnResult({ needsReview: true }),
  });
  await pressButton('Check 1 area');

  await pressButton('Delete shape');

  expect(screen.getByText('Nothing measured yet')).toBeOnTheScreen();
});

test('says when the lot line is estimated', async () => {
  await runAutoMeasure({ measureResult: { ...RESULT, ...ESTIMATED_LOT } });

  expect(await screen.findByText('Lot line is estimated')).toBeOnTheScreen();
});

test('does not send a lot line that is not the user’s own', async () => {
  const measureResult = jest.fn(createMeasureResult);

  await runAutoMeasure({ property: ESTIMATED_LOT, measureResult });

  await screen.findByLabelText(/^Turf, /);
  expect(measureResult.mock.calls[0][0].boundary ?? null).toBeNull();
});

test('saves an adjusted lot line and measures inside it', async () => {
  const measureResult = jest.fn(createMeasureResult);
  const { server } = await openMeasure({
    property: ESTIMATED_LOT,
    measureResult,
  });
  await pressButton('Adjust');

  await pressButton('Save and measure');

  await expectServerRecords(server, 'properties', [{ boundarySource: 'user' }]);
  await screen.findByLabelText(/^Turf, /);
  expect(measureResult).toHaveBeenCalledWith({
    lat: 40,
    lng: -83,
    boundary: RESULT.boundary,
  });
});

test('ignores the result of a canceled run', async () => {
  let releaseResponse;
  const beforeHandling = () =>
    new Promise(resolve => {
      releaseResponse = resolve;
    });
  const { server } = await runAutoMeasure({
    routeOverrides: { 'POST /measure': { beforeHandling } },
  });
  await waitFor(() => expect(releaseResponse).toBeDefined());

  await pressButton('Cancel');
  releaseResponse();
  await applyTool('Area', getCorners());

  await expectServerRecords(server, 'measurements', [{ source: 'drawn' }]);
  expect(queryMapElements('map-polygon')).toHaveLength(1);
});

test.each([
  ['No areas detected — draw manually.', { features: [] }],
  [
    'No aerial photo to auto-measure here. Draw the areas instead.',
    { features: [], imageryMetadata: null },
  ],
])('explains an empty result: %s', async (message, fields) => {
  await runAutoMeasure({ measureResult: { ...RESULT, ...fields } });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('offers Retry after a server failure', async () => {
  await runAutoMeasure({
    routeOverrides: { 'POST /measure': { status: 500, times: 1 } },
  });
  await screen.findByText(/Auto-measure didn’t finish/);

  await pressButton('Retry');

  expect(await screen.findByLabelText(/^Turf, /)).toBeOnTheScreen();
});

test('says that it needs a connection when offline', async () => {
  const { platform } = await openMeasure();
  await setConnected(platform, false);

  await pressButton('Auto-measure · Needs connection');

  expect(
    screen.getByText('Auto-measure needs a connection. You can still draw.'),
  ).toBeOnTheScreen();
});
