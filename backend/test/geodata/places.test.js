import { beforeAll, expect, test } from 'vitest';
import { locateAddresses } from '../../services/geodata/locateAddresses.js';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { importAddressRows } from './support.js';

const OAK_RIDGE = '1420 Oak Ridge Dr, Dublin, OH 43017';
const OHIO_MAIN = '10 N Main St, Dublin, OH 43017';
const CALIFORNIA_MAIN = '10 N Main St, Dublin, CA 94568';

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
  await importAddressRows(server, [
    '-83.11,40.09,1420,OAK RIDGE DR,DUBLIN,OH,43017',
    '-83.12,40.10,10,N MAIN ST,DUBLIN,OH,43017',
    '-121.93,37.70,10,N MAIN ST,DUBLIN,CA,94568',
    '-81.52,41.05,7,5TH AVE NW,AKRON,,',
    "-81.53,41.06,123 1/2,O'NEIL CT,MCDONALD,OH,44437",
    '-106.6,35.1,3,Calle Peña,Santa Fe,NM,87501',
  ]);
});

const searchAddresses = async (q, origin = {}) =>
  (
    await getSuccessBody(owner.get('/places').query({ q, ...origin }))
  ).items.map(place => place.address);

test('returns a place with its position and id', async () => {
  const response = await owner.get('/places').query({ q: '1420 oak' });

  expect(response.body.items).toEqual([
    {
      address: OAK_RIDGE,
      lat: 40.09,
      lng: -83.11,
      placeId: expect.any(String),
    },
  ]);
});

test.each([
  ['the start of a house number', '142'],
  ['the start of a word', '1420 oak ri'],
  ['a street without a number', 'oak ridge'],
  ['a suffix in full', '1420 Oak Ridge Drive'],
  ['the whole address', '1420 Oak Ridge Dr., Dublin, Ohio 43017-1234, USA'],
  ['a unit', '1420 Oak Ridge Dr Apt 4B, Dublin'],
  ['swapped letters', '1420 oak rigde'],
  ['a missing letter', '1420 oak rige dr'],
  ['a typo in the city', '1420 oak ridge dr dublen'],
])('finds an address by %s', async (description, q) => {
  expect(await searchAddresses(q)).toEqual([OAK_RIDGE]);
});

test.each([
  ['7 fifth avenue northwest', '7 5th Ave NW, Akron'],
  ['5th ave', '7 5th Ave NW, Akron'],
  ['7 5th Ave NW, Akron, OH 44301', '7 5th Ave NW, Akron'],
  ['123 1/2 oneil', "123 1/2 O'Neil Ct, McDonald, OH 44437"],
  ['3 calle pena', '3 Calle Peña, Santa Fe, NM 87501'],
])('completes "%s" to %s', async (q, address) => {
  expect(await searchAddresses(q)).toEqual([address]);
});

test.each([
  [{ lat: 40, lng: -83 }, [OHIO_MAIN, CALIFORNIA_MAIN]],
  [{ lat: 37, lng: -122 }, [CALIFORNIA_MAIN, OHIO_MAIN]],
])('orders by the distance from %o', async (origin, addresses) => {
  expect(await searchAddresses('10 main', origin)).toEqual(addresses);
});

test.each([',', '999 oak ridge', "' & !:* \\ %"])(
  'finds nothing for "%s"',
  async q => {
    expect(await searchAddresses(q)).toEqual([]);
  },
);

test.each([
  ['10 North Main Street, Dublin, California', CALIFORNIA_MAIN],
  ['10 N Main St 43017', OHIO_MAIN],
  ['1420 Oak Ridge Dr', OAK_RIDGE],
])('locates "%s"', async (text, address) => {
  expect(
    await locateAddresses(server.dependencies.database, [text]),
  ).toMatchObject([{ address }]);
});

test.each([
  ['in two states', '10 N Main St, Dublin'],
  ['in another state', '1420 Oak Ridge Dr, Dublin, GA'],
  ['in another city', '1420 Oak Ridge Dr, Akron, OH'],
  ['with a typo', '1420 Oak Rigde Dr, Dublin, OH'],
])('does not locate an address %s', async (description, text) => {
  expect(await locateAddresses(server.dependencies.database, [text])).toEqual([
    null,
  ]);
});
