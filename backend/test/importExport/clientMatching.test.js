import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { createClient } from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { importClients, listRecords, listValues } from './support.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const importPins = latitudes =>
  importClients(owner, [
    'Name,Property,Latitude,Longitude',
    ...latitudes.map(lat => `Birch Hollow,Birch Ln,${lat},-81.5`),
  ]);

test('an email alone does not identify a client', async () => {
  const result = await importClients(owner, [
    'Name,Email',
    'Birch Hollow,manager@example.com',
    'Elm Court,manager@example.com',
  ]);

  expect(result.createdCount).toBe(2);
});

test('clients with one name and different emails stay apart', async () => {
  const result = await importClients(owner, [
    'Name,Email',
    'Sam Lee,sam@example.com',
    'Sam Lee,lee@example.com',
  ]);

  expect(result.createdCount).toBe(2);
});

test('refuses the 201st client of one name', async () => {
  const result = await importClients(owner, [
    'Name,Phone',
    ...range(201).map(index => `Resident,${index}`),
  ]);

  expect(result.errors).toMatchObject([{ row: 202, field: 'name' }]);
});

test('fills blank details of an existing client and overwrites none', async () => {
  await createClient(owner, {
    name: 'Sam Lee',
    email: 'sam@example.com',
    notes: 'Gate code 12',
  });

  await importClients(owner, [
    'Name,Email,Phone,Notes',
    'SAM LEE,Sam@Example.com,330-555-0100,Has a dog',
  ]);

  expect(await listRecords(owner, 'clients')).toMatchObject([
    {
      name: 'Sam Lee',
      phone: '330-555-0100',
      notes: 'Gate code 12',
      version: 2,
    },
  ]);
});

test('another spelling of an address adds no property', async () => {
  await importClients(owner, [
    'Name,Property',
    'Sam Lee,1 Birch Ln.',
    'Sam Lee,1 BIRCH LANE',
  ]);

  expect(await listValues(owner, 'properties', 'address')).toEqual([
    '1 Birch Ln.',
  ]);
});

test('adds only the new one of two pins at one address', async () => {
  await importPins([41.2]);

  await importPins([41.1, 41.2]);

  expect((await listValues(owner, 'properties', 'lat')).sort()).toEqual([
    41.1, 41.2,
  ]);
});

test('a moved pin adds no property', async () => {
  await importPins([41.1]);

  await importPins([41.2]);

  expect(await listValues(owner, 'properties', 'lat')).toEqual([41.1]);
});

test('floating-point error in a latitude adds no property', async () => {
  await importPins(['41.1', '41.10000000000001']);

  expect(await listValues(owner, 'properties', 'lat')).toEqual([41.1]);
});

test('a new client keeps the notes, emails and phones of its later rows', async () => {
  await importClients(owner, [
    'Name,Email,Phone,Notes',
    'Birch Hollow,board@example.com,330-555-0100,Gate code 12',
    'Birch Hollow,board@example.com,330-555-0101,Has a dog',
    'Birch Hollow,sam@example.com,(330) 555-0100,Gate code 12',
  ]);

  expect(await listValues(owner, 'clients', 'notes')).toEqual([
    'Gate code 12\nHas a dog\nOther phone: 330-555-0101\nOther email: sam@example.com',
  ]);
});

test('a new client keeps the billing address of a later row', async () => {
  await importClients(owner, [
    'Name,Email,Billing Address,Service Address',
    'Birch Hollow,board@example.com,1 Bank St,5 Elm St',
    'Birch Hollow,board@example.com,2 Court St,7 Elm St',
  ]);

  expect(await listValues(owner, 'clients', 'notes')).toEqual([
    'Other billing address: 2 Court St',
  ]);
});

test('skips a row that takes the notes above their limit', async () => {
  const result = await importClients(owner, [
    'Name,Notes',
    `Sam Lee,${'a'.repeat(15_000)}`,
    `Sam Lee,${'b'.repeat(15_000)}`,
  ]);

  expect(result.errors).toMatchObject([{ row: 3, field: 'notes' }]);
});

test("skips a row that has an earlier row's id and another name", async () => {
  const { id } = await createClient(owner, { name: 'Sam Lee' });

  const result = await importClients(owner, [
    'Name,Property address,Yardmark ID',
    `Sam Lee,1 Birch Ln,${id}`,
    `Ana Ruiz,2 Elm St,${id}`,
  ]);

  expect(result.errors).toEqual([
    {
      row: 3,
      field: 'name',
      message:
        '“Ana Ruiz”: This row has the ID of Sam Lee. For another client, leave the ID blank.',
    },
  ]);
});
