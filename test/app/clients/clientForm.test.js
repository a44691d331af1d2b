import { screen } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  pressControl,
  setConnected,
} from '../../support/interactions';
import { createBox } from '../../support/measureGeometry';
import { renderApp } from '../../support/renderApp';

const MAPLE_ADDRESS = '1420 Maple Ave, Columbus, OH 43212';

const openNewClientForm = async () => {
  const app = await renderApp({ route: 'ClientForm' });
  await fillField('Name', 'Oak Ridge HOA');
  return app;
};

const seedClient = server => {
  const client = server.seedRecord('clients', { name: 'Oak Ridge HOA' });
  const property = server.seedRecord('properties', {
    clientId: client.id,
    address: MAPLE_ADDRESS,
    lat: 40,
    lng: -83,
  });
  return { clientId: client.id, propertyId: property.id };
};

const openEditForm = (seed = seedClient) =>
  renderApp({
    seed,
    route: 'ClientForm',
    params: ({ clientId }) => ({ clientId }),
  });

const selectMapleAddress = async () => {
  await fillField('Property address', '1420 map');
  await pressButton(MAPLE_ADDRESS);
};

test('saves the contact and billing details', async () => {
  const { server } = await openNewClientForm();
  await fillField('Email', ' Board@Example.com');
  await pressControl('switch', 'Tax exempt');

  await pressButton('Save client');

  await expectServerRecords(server, 'clients', [
    {
      name: 'Oak Ridge HOA',
      email: 'board@example.com',
      phone: null,
      isTaxExempt: true,
    },
  ]);
});

test('requires a name', async () => {
  await renderApp({ route: 'ClientForm' });

  await pressButton('Save client');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('locates a property by the selected suggestion', async () => {
  const { server } = await openNewClientForm();
  await selectMapleAddress();

  await pressButton('Save client');

  await expectServerRecords(server, 'properties', [
    { address: MAPLE_ADDRESS, lat: 40, lng: -83, placeId: 'place-1' },
  ]);
});

test('drops the selected location when another street is typed', async () => {
  const { server } = await openNewClientForm();
  await selectMapleAddress();
  await fillField('Property address', '9 Quarry Rd');

  await pressButton('Save client');

  await expectServerRecords(server, 'properties', [
    { address: '9 Quarry Rd', lat: null },
  ]);
});

test('says that an unmatched address can be saved as typed', async () => {
  await openNewClientForm();

  await fillField('Property address', '9 Quarry Rd');

  expect(
    await screen.findByText(/^No matching address\. Save it as typed/),
  ).toBeOnTheScreen();
});

test('retries a failed address search', async () => {
  const { server } = await openNewClientForm();
  server.overrideRoute('GET /places', { status: 500, times: 1 });
  await fillField('Property address', '1420 map');

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: MAPLE_ADDRESS }),
  ).toBeOnTheScreen();
});

test('keeps a client and a typed address on the phone while offline', async () => {
  const { platform } = await openNewClientForm();
  await setConnected(platform, false);
  await fillField('Property address', '9 Quarry Rd');

  await pressButton('Save client');

  expect(
    await screen.findByText('Offline. 2 changes are saved on this phone.'),
  ).toBeOnTheScreen();
});

test('saves several properties and skips a blank row', async () => {
  const { server } = await openNewClientForm();
  await fillField('Property address', '9 Quarry Rd');
  await pressButton('Add another property');
  await fillField('Property 2 address', '11 Quarry Rd');
  await pressButton('Add another property');

  await pressButton('Save client');

  await expectServerRecords(server, 'properties', [
    { address: '9 Quarry Rd' },
    { address: '11 Quarry Rd' },
  ]);
});

test('keeps the location of a saved property whose address is corrected', async () => {
  const { server } = await openEditForm();
  await fillField('Property address', '1420 Maple Avenue');

  await pressButton('Save client');

  await expectServerRecords(server, 'properties', [
    { address: '1420 Maple Avenue', lat: 40 },
  ]);
});

describe('another address for a measured property', () => {
  const SECOND_ADDRESS = '1428 Maple Ave, Columbus, OH 43212';

  const selectSecondAddress = async () => {
    const app = await openEditForm(server => {
      const { clientId, propertyId } = seedClient(server);
      server.seedRecord('measurements', {
        propertyId,
        label: 'turf',
        geometry: createBox(),
      });
      return { clientId };
    });
    await fillField('Property address', '1428 map');
    await pressButton(SECOND_ADDRESS);
    return app;
  };

  test('warns that the shapes stay at the old address', async () => {
    await selectSecondAddress();

    expect(
      await screen.findByText(/^1 measured shape stays at 1420 Maple Ave/),
    ).toBeOnTheScreen();
  });

  test('becomes a second property with Keep both', async () => {
    const { server } = await selectSecondAddress();

    await pressButton('Keep both');
    await pressButton('Save client');

    await expectServerRecords(server, 'properties', [
      { address: MAPLE_ADDRESS, lat: 40 },
      { address: SECOND_ADDRESS },
    ]);
  });

  test('keeps its location when its address is edited after Keep both', async () => {
    const { server } = await selectSecondAddress();
    await pressButton('Keep both');

    await fillField('Property address', '1420 Maple Ave, Unit 2');
    await pressButton('Save client');

    await expectServerRecords(server, 'properties', [
      { address: '1420 Maple Ave, Unit 2', lat: 40 },
      { address: SECOND_ADDRESS },
    ]);
  });
});

test('deletes a removed property after confirmation', async () => {
  const { server } = await openEditForm();
  await pressButton('Remove property 1');
  await pressButton('Remove property');

  await pressButton('Save client');

  await expectServerRecords(server, 'properties', []);
});

test('does not offer to remove a property that has a proposal', async () => {
  await openEditForm(server =>
    server.seedRecord('proposals', seedClient(server)),
  );

  expect(
    screen.queryByRole('button', { name: 'Remove property 1' }),
  ).toBeNull();
});

test('keeps a teammate’s edit to another field', async () => {
  const { server, seeded } = await openEditForm();
  server.seedRecord('clients', { id: seeded.clientId, phone: '614-555-0142' });
  await fillField('Notes', 'Gate code 4412');

  await pressButton('Save client');

  await expectServerRecords(server, 'clients', [
    { phone: '614-555-0142', notes: 'Gate code 4412' },
  ]);
});

test('keeps typed input when the user declines to discard it', async () => {
  await openNewClientForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oak Ridge HOA');
});
