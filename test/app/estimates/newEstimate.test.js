import { screen } from '@testing-library/react-native';
import { createPackageLine } from '../../../backend/domain/packages';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  pressControl,
  setConnected,
} from '../../support/interactions';
import { navigateTo } from '../../support/renderApp';
import {
  expectLabel,
  expectStoredLines,
  expectText,
  renderNewEstimate,
  seedProperty,
} from './estimateFixtures';

const EMPTY_JOBS_TEXT = 'No estimates yet — start one from a client.';

const toggleOffer = name => pressControl('checkbox', name);

test('adds a suggested service with one tap', async () => {
  const { server, seeded } = await renderNewEstimate();

  await toggleOffer(/^Mowing/);

  await expectStoredLines(server, [
    {
      description: 'Mowing',
      qty: 30,
      lineTotal: 1350,
      measurementIds: [seeded.shapes.lawn.id],
    },
  ]);
});

test('prices suggestions for the chosen shapes only', async () => {
  await renderNewEstimate();

  await pressControl('radio', /^Beds/);
  await pressButton('All 2 areas, Choose');
  await pressControl('checkbox', /^Side bed/);

  await expectText('5 yd³ × $95.00');
});

test('applies a package to the shapes with one tap', async () => {
  const { server } = await renderNewEstimate({
    seedMore: (fakeServer, { priceItems }) =>
      fakeServer.seedRecord('lineItemTemplates', {
        name: 'Paver patio',
        label: 'hardscape',
        items: [priceItems.Pavers, priceItems.Delivery].map(createPackageLine),
      }),
  });

  await pressControl('radio', /^Hardscape/);
  await toggleOffer(/^Paver patio/);

  await expectStoredLines(server, [
    { qty: 352, lineTotal: 1848 },
    { qty: 1, lineTotal: 85 },
  ]);
});

test('asks for the depth of a suggested service that has none', async () => {
  await renderNewEstimate({
    seedMore: (server, { priceItems }) =>
      server.seedRecord('priceItems', {
        ...priceItems['Haul-away'],
        label: 'turf',
      }),
  });

  await toggleOffer(/^Haul-away/);
  await pressButton('Add');

  await expectText('Enter a depth.');
});

test('adds a price list item with a typed quantity', async () => {
  await renderNewEstimate();

  await pressButton('Price list');
  await fillField('Search services', 'labor');
  await pressButton(/^Labor/);
  await fillField('Quantity', '4');
  await pressButton('Add · $280.00');

  await expectLabel('Total, $302.40');
});

test('accepts decimal commas in a custom item', async () => {
  const { server } = await renderNewEstimate({
    seed: fakeServer => ({ property: seedProperty(fakeServer) }),
  });

  await pressButton('Price list');
  await pressButton('Custom item');
  await fillField('Description', 'Compost');
  await fillField('Quantity', '2,5');
  await fillField('Unit price', '48,50');
  await pressButton(/^Add/);

  await expectStoredLines(server, [{ lineTotal: 121.25 }]);
});

test('stores no draft if nothing is added', async () => {
  await renderNewEstimate();

  await navigateTo('Jobs');

  await expectText(EMPTY_JOBS_TEXT);
});

test('deletes a new draft that is left without lines', async () => {
  const { server } = await renderNewEstimate();
  await toggleOffer(/^Mowing/);
  await expectText('Estimate P-0001');

  await toggleOffer(/^Mowing/);
  await pressButton('Back');

  await expectServerRecords(server, 'proposals', []);
});

test('builds and previews an estimate offline', async () => {
  const { platform } = await renderNewEstimate();
  await setConnected(platform, false);

  await toggleOffer(/^Mowing/);
  await pressButton('Preview');

  await expectText('Number pending');
  await expectLabel('Total, $1,458.00');
  expect(
    screen.getByRole('button', { name: 'Send · Needs connection' }),
  ).toBeDisabled();
});
