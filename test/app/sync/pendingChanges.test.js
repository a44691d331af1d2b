import { screen, waitFor } from '@testing-library/react-native';
import { createAppStore } from '../../../src/store/createAppStore';
import {
  fillField,
  pressButton,
  setConnected,
} from '../../support/interactions';
import { launchApp, navigateTo, renderApp } from '../../support/renderApp';

const SOD = {
  id: 'sod',
  description: 'Sod',
  qty: 100,
  unit: 'sqft',
  unitPrice: 2,
};

const seedDraft = server => {
  const { id: clientId } = server.seedRecord('clients', {
    name: 'Oak Ridge HOA',
  });
  const { id: propertyId } = server.seedRecord('properties', {
    clientId,
    address: '200 Oak Ridge Dr',
  });
  const { id: draftId } = server.seedRecord('proposals', {
    clientId,
    propertyId,
    items: [SOD],
  });
  return { clientId, draftId };
};

/** Relaunches the app after `arrangeChanges` has edited the phone and the server. */
const launchWithChanges = async arrangeChanges => {
  const { server, platform, seeded } = await renderApp({ seed: seedDraft });
  screen.unmount();
  const { store, actions } = createAppStore(platform);
  await store.getState().sessionRestore;
  await arrangeChanges({ ...actions, ...seeded, server, platform });
  await launchApp(platform);
  return { server, platform };
};

const openProblems = () => pressButton(/your attention/);

const arrangeQuantityConflict = async ({ saveRecord, server, draftId }) => {
  await saveRecord('proposals', { id: draftId, items: [{ ...SOD, qty: 150 }] });
  server.seedRecord('proposals', {
    id: draftId,
    items: [{ ...SOD, qty: 120 }],
  });
};

const arrangeRefusedEmail = ({ saveRecord, clientId }) =>
  saveRecord('clients', { id: clientId, email: 'board@' });

const arrangeOfflineNote = async ({ saveRecord, clientId, platform }) => {
  platform.network.setConnected(false);
  await saveRecord('activities', { clientId, text: 'Wants a quote for sod' });
};

const arrangeDeletedClient = async ({
  saveRecord,
  server,
  clientId,
  draftId,
}) => {
  await saveRecord('proposals', { id: draftId, notes: 'Mine' });
  server.deleteRecord('clients', clientId);
};

test('the offline banner opens the list of pending changes', async () => {
  await launchWithChanges(arrangeOfflineNote);

  await pressButton(/1 change is saved on this phone/);

  expect(screen.getByText('Wants a quote for sod')).toBeOnTheScreen();
});

test('the list empties after reconnecting', async () => {
  const { platform } = await launchWithChanges(arrangeOfflineNote);
  await navigateTo('PendingChanges');

  await setConnected(platform, true);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a conflict shows both values', async () => {
  await launchWithChanges(arrangeQuantityConflict);

  await openProblems();

  expect(screen.getByText('Sod · Quantity')).toBeOnTheScreen();
  expect(screen.getByText('150 sq ft')).toBeOnTheScreen();
  expect(screen.getByText('120 sq ft')).toBeOnTheScreen();
});

test.each([
  ['Keep mine', 150],
  ['Use theirs', 120],
])('%s settles the quantity at %i', async (label, expectedQty) => {
  const { server } = await launchWithChanges(arrangeQuantityConflict);
  await openProblems();

  await pressButton(label);

  await screen.findByText('Everything is synced');
  expect(server.getRecords('proposals')[0].items[0].qty).toBe(expectedQty);
});

test('a refused change names its field and reason', async () => {
  await launchWithChanges(arrangeRefusedEmail);

  await openProblems();

  expect(
    screen.getByText('Email: Enter an email like name@company.com.'),
  ).toBeOnTheScreen();
});

test('a refused change syncs once it is fixed', async () => {
  const { server } = await launchWithChanges(arrangeRefusedEmail);
  await openProblems();

  await pressButton('Fix');
  await fillField('Email', 'board@example.com');
  await pressButton(/^Save/);

  await waitFor(() =>
    expect(server.getRecords('clients')[0].email).toBe('board@example.com'),
  );
});

test('a change is discarded after a confirmation', async () => {
  await launchWithChanges(arrangeRefusedEmail);
  await openProblems();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('edits to an estimate that was sent meanwhile become a new draft', async () => {
  const { server } = await launchWithChanges(
    async ({ saveRecord, draftId, server: { seedRecord } }) => {
      await saveRecord('proposals', { id: draftId, notes: 'Mine' });
      seedRecord('proposals', { id: draftId, status: 'sent' });
    },
  );
  await openProblems();

  await pressButton('Keep as new draft');

  await screen.findByText('Everything is synced');
  expect(server.getRecords('proposals', { status: 'draft' })).toMatchObject([
    { notes: 'Mine' },
  ]);
});

test('an estimate whose client was deleted can be restored from the Jobs tab', async () => {
  const { server } = await launchWithChanges(arrangeDeletedClient);
  await navigateTo('Jobs');
  await waitFor(() => expect(screen.queryByText('Oak Ridge HOA')).toBeNull());
  await openProblems();

  await pressButton('Restore');

  await screen.findByText('Everything is synced');
  expect(server.getRecords('proposals')).toMatchObject([{ notes: 'Mine' }]);
});
