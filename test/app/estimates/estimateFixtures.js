import { screen } from '@testing-library/react-native';
import { STARTER_PRICE_ITEMS } from '../../../backend/domain/starterPriceList';
import { createOffer } from '../../../backend/domain/serviceOffers';
import { expectServerRecords } from '../../support/expectServerRecords';
import { setConnected } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const ORIGIN = { lat: 40, lng: -83 };

// On the WGS84 ellipsoid at ORIGIN.
const FEET_PER_DEGREE = { lat: 364_286.9, lng: 280_163.6 };

/** $720.00, which is $777.60 with 8% tax. */
export const SAMPLE_ITEMS = [
  {
    id: 'seed',
    description: 'Overseeding',
    qty: 5000,
    unit: 'sqft',
    unitPrice: 0.1,
  },
  {
    id: 'cleanup',
    description: 'Spring cleanup',
    qty: 1,
    unit: 'each',
    unitPrice: 200,
    markupPct: 10,
  },
];

/** Sizes are in feet. */
const AREAS = {
  lawn: { label: 'turf', name: 'Back lawn', east: 0, width: 80, height: 80 },
  poolBed: { label: 'bed', name: 'Pool bed', east: 100, width: 32, height: 16 },
  sideBed: { label: 'bed', name: 'Side bed', east: 150, width: 8, height: 16 },
  patio: {
    label: 'hardscape',
    name: 'Patio',
    east: 200,
    width: 16,
    height: 20,
  },
};

export const createGeometry = ({ east, width, height }) => ({
  type: 'Polygon',
  coordinates: [
    [
      [0, 0],
      [width, 0],
      [width, height],
      [0, height],
      [0, 0],
    ].map(([x, y]) => [
      ORIGIN.lng + (east + x) / FEET_PER_DEGREE.lng,
      ORIGIN.lat + y / FEET_PER_DEGREE.lat,
    ]),
  ],
});

/** Returns the starter price items by name. */
export const seedPriceList = server =>
  Object.fromEntries(
    STARTER_PRICE_ITEMS.map(item => [
      item.name,
      server.seedRecord('priceItems', item),
    ]),
  );

export const seedProperty = (
  server,
  { address = '18 Cedar Ct', ...clientFields } = {},
) => {
  const client = server.seedRecord('clients', {
    name: 'Cedar Court Residence',
    email: 'pat@example.com',
    ...clientFields,
  });
  return server.seedRecord('properties', {
    clientId: client.id,
    address,
    ...ORIGIN,
  });
};

export const seedProposal = (server, property, fields = {}) =>
  server.seedRecord('proposals', {
    clientId: property.clientId,
    propertyId: property.id,
    items: SAMPLE_ITEMS,
    ...fields,
  });

/** Seeds the starter price list and a property with 6,400 sq ft of turf, 640 of beds and a 320 sq ft patio. */
export const seedMeasuredProperty = (server, clientFields) => {
  const property = seedProperty(server, clientFields);
  const shapes = Object.fromEntries(
    Object.entries(AREAS).map(([key, { label, name, ...size }]) => [
      key,
      server.seedRecord('measurements', {
        propertyId: property.id,
        label,
        name,
        geometry: createGeometry(size),
      }),
    ]),
  );
  return { property, shapes, priceItems: seedPriceList(server) };
};

/** Opens a new estimate for a measured property. `seedMore(server, seeded)` adds records. */
export const renderNewEstimate = ({ seedMore, ...options } = {}) =>
  renderApp({
    seed: server => {
      const seeded = seedMeasuredProperty(server);
      seedMore?.(server, seeded);
      return seeded;
    },
    route: 'EstimateBuilder',
    params: ({ property }) => ({ propertyId: property.id }),
    ...options,
  });

/** Opens `route` for a proposal with SAMPLE_ITEMS, or with 6 yd³ of mulch linked to both beds. */
export const renderProposal = (
  route,
  { fields, client, hasMulch = false, ...options } = {},
) =>
  renderApp({
    seed: server => {
      const seeded = seedMeasuredProperty(server, client);
      const { lines } = createOffer(seeded.priceItems.Mulch, [
        seeded.shapes.poolBed,
        seeded.shapes.sideBed,
      ]);
      const items = hasMulch ? [{ ...lines[0], id: 'mulch' }] : SAMPLE_ITEMS;
      return {
        ...seeded,
        proposal: seedProposal(server, seeded.property, { items, ...fields }),
      };
    },
    route,
    params: ({ proposal }) => ({ proposalId: proposal.id }),
    ...options,
  });

/** Starts a sync. */
export const reconnectPhone = async platform => {
  await setConnected(platform, false);
  await setConnected(platform, true);
};

export const expectStoredLines = (server, items) =>
  expectServerRecords(server, 'proposals', [{ items }]);

export const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectTextBehindSheet = async text =>
  expect(
    await screen.findByText(text, { includeHiddenElements: true }),
  ).toBeOnTheScreen();

export const expectLabel = async label =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
