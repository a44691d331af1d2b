import { connect } from 'node:net';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { deleteMediaFiles } from '../../services/media.js';
import { waitUntil } from '../operations/support/waitUntil.js';
import { createOwner } from '../support/accounts.js';
import { createImage, postImage, uploadImage } from '../support/media.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const readMetadata = async url =>
  sharp((await server.request.get(url)).body).metadata();

test('re-encodes an interlaced transparent PNG', async () => {
  const url = await uploadImage(
    owner,
    createImage({ alpha: 0.5 }).png({ progressive: true }),
  );

  expect(await readMetadata(url)).toMatchObject({
    format: 'png',
    hasAlpha: true,
    isProgressive: false,
  });
});

test('re-encodes WebP bytes named logo.jpg', async () => {
  const { body } = await postImage(
    owner,
    await createImage().webp().toBuffer(),
    'logo.jpg',
  );

  expect((await readMetadata(body.url)).format).toBe('jpeg');
});

test.each(['b-w', 'cmyk'])('converts a %s JPEG to sRGB', async colorspace => {
  const url = await uploadImage(
    owner,
    createImage().toColorspace(colorspace).jpeg(),
  );

  expect((await readMetadata(url)).space).toBe('srgb');
});

test("applies a photo's orientation", async () => {
  const url = await uploadImage(
    owner,
    createImage().jpeg().withMetadata({ orientation: 6 }),
  );

  expect(await readMetadata(url)).toMatchObject({ width: 80, height: 120 });
});

test('scales a large image down', async () => {
  const url = await uploadImage(
    owner,
    createImage({ width: 3_200, height: 800 }).png(),
  );

  expect(await readMetadata(url)).toMatchObject({ width: 1_600, height: 400 });
});

test('returns the same URL for a repeated upload', async () => {
  expect(await uploadImage(owner)).toBe(await uploadImage(owner));
});

test('rejects a truncated PNG', async () => {
  const bytes = await createImage({ width: 600, height: 600 }).png().toBuffer();

  const response = await postImage(owner, bytes.subarray(0, bytes.length / 2));

  expect(response.status).toBe(422);
});

test.each([
  ['an empty file', ''],
  ['text', 'not an image'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('rejects %s', async (description, text) => {
  const response = await postImage(owner, Buffer.from(text));

  expect(response.body.errors[0].field).toBe('file');
});

test('names the size limit', async () => {
  const response = await postImage(owner, Buffer.alloc(15 * 1024 ** 2 + 1));

  expect(response.body.detail).toBe(
    'That image is larger than the limit of 15 MB.',
  );
});

test('names the pixel limit', async () => {
  const image = createImage({ width: 10_000, height: 5_001 }).jpeg();

  const response = await postImage(owner, await image.toBuffer());

  expect(response.body.detail).toBe(
    'That image is larger than the limit of 50 megapixels.',
  );
});

test('logs no failure for a download that the client abandons', async () => {
  const { hostname, port } = new URL(server.url);
  const requestText = `GET ${await uploadImage(owner)} HTTP/1.1\r\nHost: ${hostname}\r\n\r\n`;

  connect(port, hostname).end(requestText).resume();
  await waitUntil('the request is logged', () =>
    server.logLines.join().includes('Request aborted'),
  );

  expect(server.logLines.join()).not.toContain('Request failed');
});

test('no longer serves a deleted file', async () => {
  const url = await uploadImage(owner);

  await deleteMediaFiles(server.dependencies, { urls: [url] });

  expect((await server.request.get(url)).body).toMatchObject({
    status: 404,
    detail: 'This image no longer exists.',
  });
});
