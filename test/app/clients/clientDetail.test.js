import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { holdRequests } from '../../support/holdRequests';
import {
  fillField,
  pressButton,
  selectOption,
  setConnected,
} from '../../support/interactions';
import { createRectangle } from '../../support/measureResult';
import { getOpenRoutes, navigateTo, renderApp } from '../../support/renderApp';

const openClient = ({ fields, seedChildren } = {}) =>
  renderApp({
    seed: server => {
      const client = server.seedRecord('clients', {
        name: 'Oak Ridge HOA',
        ...fields,
      });
      seedChildren?.(server, client.id);
      return client;
    },
    route: 'ClientDetail',
    params: client => ({ clientId: client.id }),
  });

const seedNote = (server, clientId) =>
  server.seedRecord('activities', {
    clientId,
    type: 'note',
    text: 'Gate code 4412',
  });

const requestDeletion = async () => {
  await pressButton('More actions');
  await pressButton('Delete client');
};

test('dials the phone number, with a pause before its extension', async () => {
  Linking.openURL.mockResolvedValueOnce();
  await openClient({ fields: { phone: '(614) 555-0142 ext. 7' } });

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:6145550142,7');
});

test('offers to copy an email that no app can open', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for mailto:'));
  const { platform } = await openClient({
    fields: { email: 'board@example.com' },
  });
  await pressButton('Email');

  await pressButton('Copy');

  expect(platform.clipboard.copyText).toHaveBeenCalledWith('board@example.com');
});

test('leads from a missing phone number to the client form', async () => {
  await openClient();
  await pressButton('Call');

  await pressButton('Add');

  expect(await screen.findByText('Edit client')).toBeOnTheScreen();
});

test('shows the measured totals of a property', async () => {
  const center = { lat: 40, lng: -83 };
  await openClient({
    seedChildren: (server, clientId) => {
      const property = server.seedRecord('properties', {
        clientId,
        address: '1420 Maple Ave',
        ...center,
      });
      const geometry = createRectangle(center, {
        west: 0,
        south: 0,
        east: 660,
        north: 429,
      });
      server.seedRecord('measurements', {
        propertyId: property.id,
        label: 'turf',
        geometry,
      });
    },
  });

  expect(await screen.findByText('6.54 acres turf')).toBeOnTheScreen();
});

test('logs a note with its type', async () => {
  const { server } = await openClient();
  await pressButton('Log note');
  await selectOption('Type', 'Call');
  await fillField('What happened?', 'Board meets Thursday.');

  await pressButton('Save note');

  await waitFor(() =>
    expect(server.getRecords('activities')).toMatchObject([
      { type: 'call', text: 'Board meets Thursday.' },
    ]),
  );
});

test('asks before closing the sheet on an unsaved note', async () => {
  await openClient();
  await pressButton('Log note');
  await fillField('What happened?', 'Board meets Thursday.');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('restores a deleted note on Undo', async () => {
  await openClient({ seedChildren: seedNote });
  await pressButton('Gate code 4412');
  await pressButton('Delete note');
  await screen.findByText(/^Nothing here yet/);

  await pressButton('Undo');

  expect(await screen.findByText('Gate code 4412')).toBeOnTheScreen();
});

test('offers Retry when older timeline entries fail to load', async () => {
  await openClient({
    seedChildren: server =>
      server.overrideRoute('GET /activities', { status: 500 }),
  });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('warns that proposal links stop working when a client without invoices is deleted', async () => {
  await openClient();

  await requestDeletion();

  expect(
    screen.getByText(/proposal links you sent will stop working/),
  ).toBeOnTheScreen();
});

test('says that invoices stay payable when a client with invoices is deleted', async () => {
  await openClient({
    seedChildren: (server, clientId) =>
      server.seedRecord('invoices', { clientId }),
  });

  await requestDeletion();

  expect(
    screen.getByText(/they can still pay what they owe/),
  ).toBeOnTheScreen();
});

test('removes a deleted client from the list', async () => {
  await openClient();
  await requestDeletion();

  await pressButton('Delete client');

  expect(await screen.findByText('Add your first client')).toBeOnTheScreen();
});

test('a slow deletion leaves a screen opened meanwhile in place', async () => {
  const { server } = await openClient();
  const releaseRequests = holdRequests(server, 'DELETE /clients/:id');
  await requestDeletion();
  await pressButton('Delete client');
  await pressButton('Back');
  await navigateTo('ClientForm');

  releaseRequests();
  await screen.findByText('Client deleted');

  expect(getOpenRoutes().at(-1).name).toBe('ClientForm');
});

test('needs a connection to delete a client', async () => {
  const { platform } = await openClient();
  await setConnected(platform, false);

  await pressButton('More actions');

  expect(
    screen.getByRole('button', { name: 'Delete client' }),
  ).toHaveTextContent(/Needs connection/);
});

test('shows a soft-deleted client without actions', async () => {
  await openClient({ fields: { deletedAt: '2027-01-05T12:00:00.000Z' } });

  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(['Back']);
});
