import { gzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';
import { suggestPlaces } from '../../services/geodata/suggestPlaces.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { importAddressFile, importAddressRows } from './support.js';

const ROW = '-71.43,42.48,2,ELM ST,ACTON,MA,01720';
const FEATURE = {
  type: 'Feature',
  properties: {
    number: '2',
    street: 'ELM ST',
    city: 'ACTON',
    region: 'MA',
    postcode: '01720',
  },
  geometry: { type: 'Point', coordinates: [-71.43, 42.48] },
};

const server = setUpTestServer();

beforeEach(() => server.dependencies.database('streets').delete());

test.each([
  [
    'GeoJSON lines',
    'geojson',
    `${JSON.stringify({ ...FEATURE, geometry: null })}\n${JSON.stringify(FEATURE)}\n`,
  ],
  ['gzipped GeoJSON lines', 'geojson.gz', gzipSync(JSON.stringify(FEATURE))],
  [
    'the National Address Database',
    'txt',
    'Add_Number,AddNo_Full,St_Name,StNam_Full,Inc_Muni,Post_City,State,Zip_Code,Longitude,Latitude\n2,2,Elm,Elm St,Acton,Not stated,MA,01720,-71.43,42.48',
  ],
  [
    'a CSV with formatted numbers',
    'csv',
    'LON,LAT,NUMBER,STREET,CITY,REGION,POSTCODE\n\u221271.43,4.248E+01,2.0,Elm St,Acton,MA,"1,720"',
  ],
  [
    'a CSV that a spreadsheet saved',
    'csv',
    'Town addresses\r\n\r\nLon;Lat;Number;Street;City;Region;Postcode\r\n-71,43;42,48;2;Elm St;Acton;MA;1720\r\n;;;;;;\r\n',
  ],
])('reads %s', async (description, extension, content) => {
  await importAddressFile(server, extension, content);

  expect(
    await suggestPlaces(server.dependencies.database, 'elm', null),
  ).toMatchObject([
    { address: '2 Elm St, Acton, MA 01720', lat: 42.48, lng: -71.43 },
  ]);
});

test('a second run adds nothing', async () => {
  await importAddressRows(server, [ROW]);

  expect((await importAddressRows(server, [ROW])).addedCount).toBe(0);
});

test('another spelling of a street adds nothing', async () => {
  const summary = await importAddressRows(server, [
    ROW,
    ROW.replace('ELM ST', 'Elm Street'),
  ]);

  expect(summary.addedCount).toBe(1);
});

test('counts skipped rows by reason', async () => {
  const summary = await importAddressRows(server, [
    ROW,
    ',,4,ELM ST,,,',
    '700000,4400000,6,ELM ST,,,',
    '-71.43,42.48,,ELM ST,,,',
  ]);

  expect(Object.fromEntries(summary.skipsByReason)).toEqual({
    'no valid longitude and latitude': { count: 2, firstPosition: 'Row 3' },
    'no house number or street': { count: 1, firstPosition: 'Row 5' },
  });
});

test.each([
  ['csv', 'LON,LAT,NUMBER,STREET\n-71.43,42.48,2,Peña St'],
  ['geojson', JSON.stringify(FEATURE).replace('ELM', 'Peña')],
])('skips a Windows-1252 address in a %s file', async (extension, text) => {
  const summary = await importAddressFile(
    server,
    extension,
    Buffer.from(text, 'latin1'),
  );

  expect([...summary.skipsByReason.keys()]).toEqual([
    expect.stringContaining('save the file as UTF-8'),
  ]);
});

test('skips a row with an overlong value and imports the rest', async () => {
  const summary = await importAddressRows(server, [
    ROW.replace('ELM', 'A'.repeat(3_000)),
    ROW,
  ]);

  expect([summary.addedCount, ...summary.skipsByReason.keys()]).toEqual([
    1,
    'a value is longer than 200 characters',
  ]);
});

test('leaves out a placeholder city in GeoJSON', async () => {
  await importAddressFile(
    server,
    'geojson',
    JSON.stringify(FEATURE).replace('ACTON', 'Unincorporated'),
  );

  expect(
    await suggestPlaces(server.dependencies.database, 'elm', null),
  ).toMatchObject([{ address: '2 Elm St, MA 01720' }]);
});

test('names the columns that a file lacks', async () => {
  await expect(importAddressFile(server, 'csv', 'Name\nSam')).rejects.toThrow(
    'LON, LAT, NUMBER and STREET',
  );
});
