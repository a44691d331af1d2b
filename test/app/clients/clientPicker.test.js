import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/interactions';
import { getOpenRoutes, renderApp } from '../../support/renderApp';

const openPicker = ({ nextAction = 'estimate', addresses = [] } = {}) =>
  renderApp({
    seed: server => {
      const clientId = server.seedRecord('clients', {
        name: 'Oak Ridge HOA',
      }).id;
      const propertyIds = addresses.map(
        address =>
          server.seedRecord('properties', {
            clientId,
            address,
            lat: 40,
            lng: -83,
          }).id,
      );
      return { clientId, propertyIds };
    },
    route: 'ClientPicker',
    params: { nextAction },
  });

test('measures the only property of the selected client', async () => {
  const { seeded } = await openPicker({ addresses: ['9 Quarry Rd'] });

  await pressButton('Oak Ridge HOA');

  expect(getOpenRoutes()).toMatchObject([
    { name: 'Home' },
    { name: 'Measure', params: { propertyId: seeded.propertyIds[0] } },
  ]);
});

test('asks which of several properties to measure', async () => {
  const { seeded } = await openPicker({
    addresses: ['9 Quarry Rd', '11 Quarry Rd'],
  });
  await pressButton('Oak Ridge HOA');

  await pressButton('11 Quarry Rd');

  expect(getOpenRoutes().at(-1).params).toEqual({
    propertyId: seeded.propertyIds[1],
  });
});

test('requires an address to estimate for a client without a property', async () => {
  await openPicker();
  await pressButton('Oak Ridge HOA');

  await pressButton('Save and measure');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address.');
});

test('reaches Measure for a new client in three taps', async () => {
  await openPicker();

  await pressButton('New client');
  await fillField('Name', 'Birch Lane Dental');
  await fillField('Property address', '88 birch');
  await pressButton('88 Birch Ln, Columbus, OH 43214');
  await pressButton('Save and measure');

  expect(getOpenRoutes().map(route => route.name)).toEqual(['Home', 'Measure']);
});

test('starts an invoice for the selected client', async () => {
  const { seeded } = await openPicker({ nextAction: 'invoice' });

  await pressButton('Oak Ridge HOA');

  expect(getOpenRoutes().at(-1)).toMatchObject({
    name: 'InvoiceEditor',
    params: { clientId: seeded.clientId },
  });
});
