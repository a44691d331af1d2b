import { beforeAll, expect, test } from 'vitest';
import { insertRecords } from '../../models/records.js';
import { createOwner } from '../support/accounts.js';
import {
  createProperty,
  putNewRecord,
  SAMPLE_ITEMS,
  SAMPLE_SHAPE_FIELDS,
} from '../support/records.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { getPosition } from '../support/shapes.js';

const VERTEX_COUNT = 5_000;

const server = setUpTestServer();
let owner;
let property;
let shapeIds;

const createCircle = () => {
  const ring = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    return getPosition([500 * Math.cos(angle), 500 * Math.sin(angle)]);
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
};

beforeAll(async () => {
  owner = await createOwner(server);
  property = await createProperty(owner);
  const shape = {
    ...SAMPLE_SHAPE_FIELDS,
    propertyId: property.id,
    geometry: createCircle(),
  };
  const shapes = await runDirectWrite(owner, write =>
    insertRecords(write, 'measurements', Array(150).fill(shape)),
  );
  shapeIds = shapes.map(({ id }) => id);
});

const getPage = async cursor =>
  (await owner.get('/measurements').query({ limit: 500, cursor })).body;

test('a page of large shapes ends before its limit', async () => {
  expect((await getPage()).items.length).toBeLessThan(100);
});

test('the shortened pages hold every shape once', async () => {
  const listedIds = [];
  let page = {};
  do {
    page = await getPage(page.nextCursor);
    listedIds.push(...page.items.map(({ id }) => id));
  } while (page.nextCursor);

  expect(listedIds.sort()).toEqual(shapeIds.toSorted());
});

test('refuses a draft that links more than 10 MB of outlines', async () => {
  const response = await putNewRecord(owner, 'proposals', {
    clientId: property.clientId,
    propertyId: property.id,
    items: [{ ...SAMPLE_ITEMS[0], measurementIds: shapeIds }],
  });

  expect(response.body.detail).toBe(
    'The outlines of these shapes pass the limit of 10 MB. Use fewer or simpler shapes.',
  );
});
