import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { importClients, listRecords, listValues } from './support.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

test('groups the property rows of a Jobber client', async () => {
  await importClients(owner, [
    'J-ID,Display Name,Service Street 1,Service City,Service State,Service Zip code',
    '7_1,Birch Hollow,1 Birch Ln,Akron,Ohio,44301',
    '7_2,Birch Hollow,9 Birch Ln,Akron,Ohio,44301',
  ]);

  expect(await listValues(owner, 'clients', 'name')).toEqual(['Birch Hollow']);
  expect(await listValues(owner, 'properties', 'address')).toEqual([
    '1 Birch Ln, Akron, OH 44301',
    '9 Birch Ln, Akron, OH 44301',
  ]);
});

test('keeps Jobber clients with one name and different ids apart', async () => {
  const result = await importClients(owner, [
    'J-ID,Display Name',
    '7_1,Sam Lee',
    '8_2,Sam Lee',
  ]);

  expect(result.createdCount).toBe(2);
});

test('reads a QuickBooks report between its title and its footer', async () => {
  await importClients(owner, [
    'Green Acres LLC',
    'Customer Contact List',
    '',
    ',Customer full name,Phone numbers,Email,Bill address',
    ',Birch Hollow,Phone: (330) 555-0100 Fax: (330) 555-0101,,"PO Box 4\nAkron OH 44301"',
    '',
    '"Monday, March 1, 2027 08:00 AM GMT-05:00"',
  ]);

  expect(await listRecords(owner, 'clients')).toMatchObject([
    {
      name: 'Birch Hollow',
      phone: '(330) 555-0100',
      billingAddress: 'PO Box 4\nAkron OH 44301',
    },
  ]);
});

test('reads the Bill to lines of QuickBooks Desktop without the name', async () => {
  await importClients(owner, [
    'Customer,Bill to 1,Bill to 2,Bill to 3,Bill to 4,Bill to 5',
    'Birch Hollow,Birch Hollow,Attn: Sam Lee,PO Box 4,"Akron, OH 44301",',
  ]);

  expect(await listValues(owner, 'clients', 'billingAddress')).toEqual([
    'Attn: Sam Lee\nPO Box 4\nAkron, OH 44301',
  ]);
});

test('reads the Ship to lines of QuickBooks Desktop from the street on', async () => {
  await importClients(owner, [
    'Customer,Ship to 1,Ship to 2,Ship to 3,Ship to 4,Ship to 5',
    '3 Oaks HOA,3 Oaks HOA,Sam Lee,1 Birch Ln,"Akron, OH 44301",',
  ]);

  expect(await listValues(owner, 'properties', 'address')).toEqual([
    '1 Birch Ln, Akron, OH 44301',
  ]);
});

test.each([
  ['Name,Property Address,City,State,Zip', 'Sam Lee,1 Birch Ln,Akron,OH,44301'],
  ['Name,City,State,Zip,Property Address', 'Sam Lee,Akron,OH,44301,1 Birch Ln'],
])('joins the address columns of %s', async (header, row) => {
  await importClients(owner, [header, row]);

  expect(await listValues(owner, 'properties', 'address')).toEqual([
    '1 Birch Ln, Akron, OH 44301',
  ]);
});

test('reads two addresses that each have a City column', async () => {
  await importClients(owner, [
    'Name,Billing Address,City,Service Address,City',
    'Sam Lee,PO Box 4,Kent,1 Birch Ln,Akron',
  ]);

  expect([
    ...(await listValues(owner, 'clients', 'billingAddress')),
    ...(await listValues(owner, 'properties', 'address')),
  ]).toEqual(['PO Box 4, Kent', '1 Birch Ln, Akron']);
});

test('makes no property of a post office box', async () => {
  await importClients(owner, ['Name,Address', 'Birch Hollow,P.O. Box 4']);

  expect(await listRecords(owner, 'properties')).toEqual([]);
});

test('takes the coordinates of a Yardbook customer', async () => {
  await importClients(owner, [
    'id,business_name,state,address_line1,city,zip_code,latitude,longitude',
    '3,Birch Hollow,OH,1 Birch Ln,Akron,44301,41.05,-81.52',
  ]);

  expect(await listRecords(owner, 'properties')).toMatchObject([
    { address: '1 Birch Ln, Akron, OH 44301', lat: 41.05, lng: -81.52 },
  ]);
});

test.each([
  ['a longitude in accounting parentheses', '41.05,(81.52)', -81.52],
  ['0, 0 as no position', '0,0', null],
])('reads %s', async (description, cells, expectedLng) => {
  await importClients(owner, [
    'Name,Address,Latitude,Longitude',
    `Sam Lee,1 Birch Ln,${cells}`,
  ]);

  expect(await listValues(owner, 'properties', 'lng')).toEqual([expectedLng]);
});

test.each(['41.05,81.52 W', '41.05,', '410.5,-81.52'])(
  'reports the coordinates "%s"',
  async cells => {
    const result = await importClients(owner, [
      'Name,Address,Latitude,Longitude',
      `Sam Lee,1 Birch Ln,${cells}`,
    ]);

    expect(result.errors).toMatchObject([{ row: 2, field: 'lat' }]);
  },
);

test('keeps the second email of a Google contact in the notes', async () => {
  await importClients(owner, [
    'First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value',
    'Sam,Lee,,* Home,sam@example.com ::: lee@example.com',
  ]);

  expect(await listRecords(owner, 'clients')).toMatchObject([
    {
      name: 'Sam Lee',
      email: 'sam@example.com',
      notes: 'Other email: lee@example.com',
    },
  ]);
});

test('restores the leading zero of a New England ZIP code', async () => {
  await importClients(owner, [
    'Name,Street,City,State,Zip',
    'Sam Lee,2 Elm St,Acton,MA,1720',
  ]);

  expect(await listValues(owner, 'properties', 'address')).toEqual([
    '2 Elm St, Acton, MA 01720',
  ]);
});
