import {
  buildClientDirectory,
  createClientSearch,
} from '../../../src/screens/clients/list/clientDirectory';

const CLIENTS = [
  { id: '1', name: 'Zimmer Farms', phone: '(614) 555-0142' },
  { id: '2', name: 'Émile Nguyễn' },
  { id: '3', name: 'de la Cruz' },
  { id: '4', name: 'Former Client', deletedAt: '2027-01-05T12:00:00.000Z' },
];

const PROPERTY = { clientId: '3', address: '1420 Oak Ridge Dr' };

const findNames = (query, properties = [PROPERTY]) =>
  createClientSearch(buildClientDirectory(CLIENTS, properties))
    .findItems(query)
    .map(entry => entry.client.name);

test('sorts by name without regard to case or accents', () => {
  expect(findNames('')).toEqual(['de la Cruz', 'Émile Nguyễn', 'Zimmer Farms']);
});

test('omits a soft-deleted client', () => {
  expect(findNames('former')).toEqual([]);
});

test.each([
  ['NGUYEN', 'Émile Nguyễn'],
  ['614.555.0142', 'Zimmer Farms'],
  ['oak ridge', 'de la Cruz'],
])('finds "%s"', (query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test('finds an unchanged client by its edited address', () => {
  findNames('oak ridge');

  expect(
    findNames('quarry', [{ ...PROPERTY, address: '9 Quarry Rd' }]),
  ).toEqual(['de la Cruz']);
});
