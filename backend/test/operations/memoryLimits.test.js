import { gzipSync } from 'node:zlib';
import { range, uniq } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { beforeEach, expect, test, vi } from 'vitest';
import { insertRecords } from '../../models/records.js';
import { runCompanyWrite } from '../../services/companyWrite.js';
import { postCsv } from '../importExport/support.js';
import { createOwner, postSignIn } from '../support/accounts.js';
import { createImage, postImage } from '../support/media.js';
import {
  createProperty,
  putNewRecord,
  SAMPLE_ITEMS,
  SAMPLE_SHAPE_FIELDS,
} from '../support/records.js';
import { createRectangle } from '../support/shapes.js';
import { setUpDeployment } from './support/setUpDeployment.js';

const MEGABYTE = 1024 ** 2;
const MAXIMUM_RSS_MEGABYTES = 768;

vi.setConfig({ testTimeout: 300_000 });

const deployment = setUpDeployment();
let server;
let owner;

beforeEach(async () => {
  server = await deployment.startServer();
  owner = await createOwner(server);
});

/** Returns the distinct `field` values of the responses other than 503, "busy". */
const sendConcurrently = async (count, sendRequest, field = 'status') => {
  const responses = await Promise.all(range(count).map(() => sendRequest()));
  return uniq(
    responses
      .filter(({ status }) => status !== 503)
      .map(response => get(response, field)),
  );
};

const expectServerRecovered = async () => {
  // This is answered 503 if earlier requests kept their reserved memory.
  await postImage(owner, Buffer.alloc(16 * MEGABYTE)).expect(413);
  const { peakRssMegabytes } = await server.measureMemory();
  expect(peakRssMegabytes).toBeLessThan(MAXIMUM_RSS_MEGABYTES);
};

test('names the limit that each extreme input exceeds', async () => {
  const { id: propertyId, clientId } = await createProperty(owner);
  const coordinates = range(100_000).map(index => [index / 1e6, 0]);
  const imageBomb = await createImage({ width: 10_000, height: 10_000 })
    .extractChannel(0)
    .png()
    .toBuffer();

  const responses = await Promise.all([
    putNewRecord(owner, 'clients', { name: 'x'.repeat(50 * MEGABYTE) }),
    postImage(owner, Buffer.alloc(50 * MEGABYTE)),
    postImage(owner, imageBomb),
    postCsv(owner, 'clients', Buffer.alloc(50 * MEGABYTE)),
    postCsv(owner, 'clients', `Name\n${'a\n'.repeat(9 * MEGABYTE)}`),
    putNewRecord(owner, 'measurements', {
      propertyId,
      label: 'fence',
      geometry: { type: 'LineString', coordinates },
    }),
    putNewRecord(owner, 'invoices', {
      clientId,
      items: Array(20_000).fill(SAMPLE_ITEMS[0]),
    }),
    owner.post('/measure', {
      lat: 40,
      lng: -83,
      boundary: createRectangle({ width: 50_000, height: 50_000 }),
    }),
  ]);

  expect(responses.map(({ body }) => body.detail)).toEqual(
    [
      '2 MB',
      '15 MB',
      '50 megapixels',
      '20 MB',
      '50,000 rows',
      '5,000 points',
      '500 items',
      '50 acres',
    ].map(limit => expect.stringContaining(limit)),
  );
  await expectServerRecovered();
});

test('names the limit to 100 shapes at once on a full property', async () => {
  const shape = {
    ...SAMPLE_SHAPE_FIELDS,
    propertyId: (await createProperty(owner)).id,
  };
  await runCompanyWrite(
    { database: deployment.database, company: owner.company },
    write => insertRecords(write, 'measurements', Array(2_000).fill(shape)),
  );
  const putShape = () => putNewRecord(owner, 'measurements', shape);

  expect(await sendConcurrently(100, putShape, 'body.detail')).toEqual([
    'A property can have up to 2,000 shapes.',
  ]);
  await expectServerRecovered();
});

test('names the limit to 100 sign-ins at once after ten failures', async () => {
  const postWrongPassword = () => postSignIn(server, owner.user.email, 'wrong');
  await sendConcurrently(10, postWrongPassword);

  expect(await sendConcurrently(100, postWrongPassword, 'body.detail')).toEqual(
    ['The limit is 10 failed attempts in 15 minutes. Try again later.'],
  );
  await expectServerRecovered();
});

test("names the limit to 100 emails at once after the day's 2,000", async () => {
  const postInvite = () =>
    owner.post('/invites', { email: 'crew@example.com' });
  await postInvite().expect(201);
  await deployment
    .database('rateLimits')
    .whereLike('key', `emails:${owner.company.id}:%`)
    .update({ hitCount: 2_000 });

  expect(await sendConcurrently(100, postInvite, 'body.detail')).toEqual([
    'The limit is 2,000 emails a day. Try again tomorrow.',
  ]);
  await expectServerRecovered();
});

test('survives 100 oversized images at once', async () => {
  const bytes = Buffer.alloc(16 * MEGABYTE);

  expect(await sendConcurrently(100, () => postImage(owner, bytes))).toEqual([
    413,
  ]);
  await expectServerRecovered();
});

test('survives 200 anonymous gzip bombs at once', async () => {
  const body = gzipSync(Buffer.alloc(100 * MEGABYTE));

  const statuses = await sendConcurrently(200, () =>
    fetch(`${server.url}/auth/sign-up`, {
      method: 'POST',
      headers: { 'Content-Type': 'text/csv', 'Content-Encoding': 'gzip' },
      body,
    }),
  );

  expect(statuses).toEqual([413]);
  await expectServerRecovered();
});

test('survives 50 bodies at once that expand when parsed', async () => {
  const body = JSON.stringify({
    propertyId: (await createProperty(owner)).id,
    label: 'fence',
    geometry: { type: 'LineString', coordinates: Array(340_000).fill([0, 0]) },
  });

  const statuses = await sendConcurrently(50, () =>
    putNewRecord(owner, 'measurements').type('json').send(body),
  );

  expect(statuses).toEqual([422]);
  await expectServerRecovered();
});

// An interlaced image is decoded whole, not in strips.
test('survives interlaced images at the pixel limit', async () => {
  const bytes = await createImage({ width: 7_000, height: 7_000 })
    .toColorspace('rgb16')
    .png({ progressive: true, compressionLevel: 1 })
    .toBuffer();

  expect(await sendConcurrently(2, () => postImage(owner, bytes))).toEqual([
    201,
  ]);
  await expectServerRecovered();
});
