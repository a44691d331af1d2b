import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createImagery } from '../../imagery/createImagery.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  COLORS,
  createGeographicTags,
  createRaster,
  getBoundsAround,
  importRaster,
  listRowColors,
} from './support.js';

// Spans the edge between tile columns 131071 and 131072 of zoom 19.
const REQUEST = {
  bounds: getBoundsAround([-90, 45], 5e-5),
  width: 64,
  height: 64,
};

const server = setUpTestServer();

const sendTile = async (response, background = 'lime') =>
  response.end(
    await sharp({
      create: { width: 256, height: 256, channels: 3, background },
    })
      .png()
      .toBuffer(),
  );

const startService = async (
  handleRequest,
  { template = '/{z}/{x}/{y}', timeoutMs } = {},
) => {
  const urls = [];
  const service = createServer((request, response) => {
    urls.push(request.url);
    handleRequest(response, request.url);
  });
  await once(service.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => service.close().closeAllConnections());
  const config = {
    ...server.dependencies.config,
    imageryUrlTemplate: `http://127.0.0.1:${service.address().port}${template}`,
    imageryCredit: 'Tile service',
  };
  return {
    urls,
    imagery: createImagery({ ...server.dependencies, config, timeoutMs }),
  };
};

test('joins XYZ tiles at their positions', async () => {
  const { imagery } = await startService((response, url) =>
    sendTile(response, url.startsWith('/19/131071/') ? 'red' : 'blue'),
  );

  expect(listRowColors(await imagery.readImage(REQUEST))).toEqual([
    'red',
    'blue',
  ]);
});

test('asks a bounding-box service for Web Mercator meters', async () => {
  const { imagery, urls } = await startService(response => sendTile(response), {
    template: '/{bbox},{width},{height}',
  });

  await imagery.findCoverage({ lat: 0.0005, lng: 0.0005 });

  expect(urls[0].slice(1).split(',').map(Math.round)).toEqual([
    0, 0, 153, 153, 512, 512,
  ]);
});

test('credits the service', async () => {
  const { imagery } = await startService(response => sendTile(response));

  expect(await imagery.findCoverage({ lat: 45, lng: -90 })).toEqual({
    source: 'Tile service',
    capturedOn: null,
    metersPerPixel: 0.211,
  });
});

test('downloads each tile once', async () => {
  const { imagery, urls } = await startService(response => sendTile(response));

  await Promise.all([imagery.readImage(REQUEST), imagery.readImage(REQUEST)]);
  await imagery.readImage(REQUEST);

  expect(urls).toEqual([...new Set(urls)]);
});

test('treats 404 as no imagery', async () => {
  const { imagery } = await startService(response =>
    response.writeHead(404).end(),
  );

  expect(await imagery.readImage(REQUEST)).toBeNull();
});

test.each([
  ['status 500', response => response.writeHead(500).end()],
  ['a reply that is not an image', response => response.end('{"error":{}}')],
  ['a dropped connection', response => response.destroy()],
  ['a timeout', () => {}],
])('treats %s as an outage', async (description, handleRequest) => {
  const { imagery } = await startService(handleRequest, { timeoutMs: 500 });

  await expect(imagery.readImage(REQUEST)).rejects.toMatchObject({
    status: 503,
    code: 'imagery_unavailable',
  });
});

test('stops calling the service after a timeout', async () => {
  const { imagery, urls } = await startService(() => {}, { timeoutMs: 500 });
  await expect(imagery.readImage(REQUEST)).rejects.toThrow();

  await expect(
    imagery.findCoverage({ lat: 0.0003, lng: 0.0003 }),
  ).rejects.toThrow();

  expect(urls).not.toContain('/19/262144/262143');
});

test('does not cache an outage', async () => {
  const { imagery, urls } = await startService(response =>
    urls.length === 1 ? response.writeHead(502).end() : sendTile(response),
  );
  const point = { lat: 0.0003, lng: 0.0003 };
  await expect(imagery.findCoverage(point)).rejects.toThrow();

  expect(await imagery.findCoverage(point)).not.toBeNull();
});

test('does not call the service where an imported file has imagery', async () => {
  const { imagery, urls } = await startService(response => sendTile(response));
  await importRaster(
    server,
    createRaster({}, () => COLORS.red),
    createGeographicTags([-83, 40]),
  );

  await imagery.findCoverage({ lat: 39.9999, lng: -82.9999 });

  expect(urls).toEqual([]);
});

test('refuses a template without placeholders', async () => {
  await expect(startService(() => {}, { template: '/tiles' })).rejects.toThrow(
    'IMAGERY_URL_TEMPLATE must be',
  );
});
