import { startFakeServer } from '../../../dev/fakeServer/startFakeServer';
import { createAppStore } from '../../../src/store/createAppStore';
import { createHeadlessPlatform } from '../../support/createHeadlessPlatform';
import { createRectangle } from '../../support/measureResult';

const CENTER = { lat: 40, lng: -83 };

const openServers = [];

afterEach(() =>
  Promise.all(openServers.splice(0).map(server => server.close())),
);

export const SOD_LINE = {
  id: 'sod',
  description: 'Sod',
  qty: 100,
  unit: 'sqft',
  unitPrice: 2,
};

export const createSquare = sideFeet =>
  createRectangle(CENTER, {
    west: 0,
    south: 0,
    east: sideFeet,
    north: sideFeet,
  });

/** Returns the store's actions and readers, without waiting for its disk reads. */
export const createPhone = (platform, axiosConfig) => {
  const { store, actions, api } = createAppStore(platform, axiosConfig);
  const getView = () => store.getState().replica.view;
  return {
    ...actions,
    store,
    api,
    platform,
    getRecord: (type, id) => getView().getRecord(type, id),
    getRecords: type => getView().getRecords(type),
    getChildren: (type, parentId) => getView().getChildren(type, parentId),
    getPendingChanges: () => getView().getPendingChanges(),
    getProblem: id => getView().getPendingChange(id)?.problem,
    getSession: () => store.getState().session,
  };
};

/** Starts the app on the storage of `platform`, as after a restart. */
export const launchPhone = async (platform, axiosConfig) => {
  const phone = createPhone(platform, axiosConfig);
  await phone.store.getState().sessionRestore;
  return phone;
};

/** Returns a synced phone, and a server with one client, property and draft. */
export const setUpPhone = async ({
  axiosConfig,
  ...platformOverrides
} = {}) => {
  const server = await startFakeServer();
  openServers.push(server);
  const account = server.seedAccount();
  const client = server.seedRecord('clients', {
    name: 'Oak Ridge HOA',
    email: 'board@example.com',
  });
  const property = server.seedRecord('properties', {
    clientId: client.id,
    address: '200 Oak Ridge Dr',
    ...CENTER,
  });
  const parentIds = { clientId: client.id, propertyId: property.id };
  const draft = server.seedRecord('proposals', {
    ...parentIds,
    items: [SOD_LINE],
  });

  const platform = createHeadlessPlatform({
    apiUrl: server.url,
    ...platformOverrides,
  });
  const phone = await launchPhone(platform, axiosConfig);
  const credentials = { email: account.user.email, password: account.password };
  await phone.signIn(credentials);
  await phone.syncRecords();
  server.requests.length = 0;
  return {
    server,
    phone,
    platform,
    credentials,
    client,
    property,
    draft,
    parentIds,
  };
};

export const getWrites = server =>
  server.requests.filter(({ method }) => method !== 'GET');
