import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { encodeGeoTiff } from '../../dev/encodeGeoTiff.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  COLORS,
  createGeographicTags,
  createRaster,
  writeTestFile,
} from './support.js';

const server = setUpTestServer();

const runScript = (scriptName, ...scriptArguments) => {
  const { databaseUrl, mediaDirectory } = server.dependencies.config;
  const scriptPath = fileURLToPath(
    new URL(`../../scripts/${scriptName}.js`, import.meta.url),
  );
  return spawnSync(process.execPath, [scriptPath, ...scriptArguments], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
    },
    encoding: 'utf8',
  });
};

test('import:addresses prints its counts', async () => {
  const filePath = await writeTestFile(
    server,
    'csv',
    'LON,LAT,NUMBER,STREET\n-83,40,2,ELM ST',
  );

  expect(runScript('importAddresses', filePath)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('1 read, 1 added'),
  });
});

test('import:parcels fails for a file without parcels', async () => {
  const filePath = await writeTestFile(
    server,
    'geojson',
    '{"type":"Feature","geometry":null}',
  );

  expect(runScript('importParcels', filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not a Polygon'),
  });
});

test('import:imagery continues after an unreadable file', async () => {
  const brokenPath = await writeTestFile(server, 'tif', 'not a TIFF');
  const validPath = await writeTestFile(
    server,
    'tif',
    encodeGeoTiff(
      createRaster({}, () => COLORS.red),
      createGeographicTags([-83, 40]),
    ),
  );

  const { status } = runScript(
    'importImagery',
    brokenPath,
    validPath,
    '--source',
    'State survey',
    '--captured-on',
    '2026-04-02',
  );

  expect(status).toBe(1);
  expect(
    await server.dependencies.imagery.findCoverage({
      lat: 39.9999,
      lng: -82.9999,
    }),
  ).toMatchObject({
    source: 'State survey',
    capturedOn: '2026-04-02',
  });
});

test('import:imagery refuses a truncated file', async () => {
  const bytes = encodeGeoTiff(
    createRaster({}, () => COLORS.red),
    createGeographicTags([-84, 40]),
  );
  const filePath = await writeTestFile(server, 'tif', bytes.subarray(0, -100));

  expect(runScript('importImagery', filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('it is truncated'),
  });
});
