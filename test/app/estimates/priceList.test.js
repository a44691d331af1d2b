import { screen, waitFor } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import { holdRequests } from '../../support/holdRequests';
import {
  fillField,
  pressButton,
  pressControl,
  setConnected,
} from '../../support/interactions';
import { getOpenRoutes, renderApp } from '../../support/renderApp';
import { expectText, seedPriceList } from './estimateFixtures';

const renderPriceList = options =>
  renderApp({ route: 'PriceList', seed: seedPriceList, ...options });

const searchPriceList = query =>
  fillField('Search services and packages', query);

const addService = async name => {
  await pressButton('Add service');
  await fillField('Name', name);
  await fillField('Price', '150');
  await pressButton('Save');
};

const saveSodPackage = async () => {
  await pressButton('Add package');
  await fillField('Package name', 'New lawn');
  await pressControl('radio', 'Turf');
  await pressButton('Add item');
  await pressButton(/^Sod/);
  await pressButton('Save package');
};

const expectStoredItem = (server, name, expected) =>
  waitFor(() =>
    expect(server.getRecords('priceItems', { name })).toMatchObject(expected),
  );

test('shows an estimator the prices without edit controls', async () => {
  await renderPriceList({ role: 'estimator' });

  await expectText('Only an owner can change the price list.');
  await expectText('Mowing');
  expect(screen.queryByRole('button', { name: /Mowing|^Add/ })).toBeNull();
});

test('finds services by the name of their group', async () => {
  await renderPriceList();

  await searchPriceList('hardscape');

  await expectText('6 in deep · 20% waste');
  expect(screen.queryByText('Mowing')).toBeNull();
});

test('adds a service from a name and a price', async () => {
  const { server } = await renderPriceList();

  await addService('Stump grinding');

  await expectStoredItem(server, 'Stump grinding', [
    { unit: 'each', unitPrice: 150 },
  ]);
});

test('adds a service once when its price is corrected after a lost response', async () => {
  const { server } = await renderPriceList();
  server.overrideRoute('PUT /price-items/:id', {
    dropsResponse: true,
    times: 1,
  });
  await addService('Stump grinding');
  await expectText('Retry');

  await fillField('Price', '175');
  await pressButton('Save');

  await expectText('Stump grinding saved');
  await expectStoredItem(server, 'Stump grinding', [{ unitPrice: 175 }]);
});

test('keeps the first new service when a second is added', async () => {
  const { server } = await renderPriceList();
  await addService('Stump grinding');

  await addService('Hedge trimming');

  await expectText('Hedge trimming saved');
  await expectStoredItem(server, 'Stump grinding', [{ unitPrice: 150 }]);
});

test('edits a quantity rule under More options', async () => {
  const { server } = await renderPriceList();

  await searchPriceList('mulch');
  await pressButton(/^Mulch/);
  await pressButton(/^More options/);
  await fillField('Depth', '2');
  await pressButton('Save');

  await expectStoredItem(server, 'Mulch', [
    { quantityRule: { depthInches: 2, roundingIncrement: 0.5 } },
  ]);
});

test('changes a visit rate to a price per acre', async () => {
  const { server } = await renderPriceList();

  await pressButton(/^Mowing/);
  await pressControl('radio', 'Per acre');
  await fillField('Rate', '110');
  await pressButton('Save');

  await expectStoredItem(server, 'Mowing', [
    {
      visitPricing: {
        pricePerRateArea: 110,
        rateAreaSquareFeet: 43560,
        minimumCharge: 45,
      },
    },
  ]);
});

test('deletes a service after a confirmation', async () => {
  const { server } = await renderPriceList();

  await pressButton(/^Mowing/);
  await pressButton('Delete service');
  await pressButton('Delete');

  await expectStoredItem(server, 'Mowing', []);
});

test('needs a connection to save a service', async () => {
  const { platform } = await renderPriceList();
  await setConnected(platform, false);

  await pressButton(/^Mowing/);

  await expectText('Save · Needs connection');
});

test('builds a package from services', async () => {
  const { server } = await renderPriceList();

  await saveSodPackage();

  await expectServerRecords(server, 'lineItemTemplates', [
    {
      name: 'New lawn',
      label: 'turf',
      items: [
        { description: 'Sod', quantityRule: { measurementBasis: 'area' } },
      ],
    },
  ]);
});

test('stays on the price list when a package is saved after its editor was left', async () => {
  const { server } = await renderPriceList();
  const releaseRequests = holdRequests(server, 'PUT /line-item-templates/:id');
  await saveSodPackage();
  await pressButton('Back');
  await pressButton('Discard');

  releaseRequests();

  await expectText('New lawn saved');
  expect(getOpenRoutes().at(-1).name).toBe('PriceList');
});

test('asks for the depth of a measured package item that has none', async () => {
  await renderPriceList({
    seed: server =>
      server.seedRecord('priceItems', {
        name: 'Compost',
        unit: 'yd3',
        unitPrice: 60,
        label: 'bed',
      }),
  });
  await pressButton('Add package');
  await pressButton('Add item');

  await pressButton(/^Compost/);
  await pressButton('Add');

  await expectText('Enter a depth.');
});

test('refuses a package without items', async () => {
  await renderPriceList();

  await pressButton('Add package');
  await pressButton('Save package');

  await expectText('Choose at least one line.');
});
