import { intersection, union } from 'polyclip-ts';
import { beforeAll, describe, expect, test } from 'vitest';
import { loadDemoNeighborhood } from '../../dev/neighborhood/loadDemoNeighborhood.js';
import { calculatePolygonArea, sumNumbers } from '../../domain/geometry.js';
import { findGeometryError } from '../../domain/shapeValidation.js';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import { createRectangle } from '../support/shapes.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;
let lots;

const findLot = street => lots.find(lot => lot.address.startsWith(street));

const postMeasure = ({ lat, lng }) => owner.post('/measure', { lat, lng });

const sumAreas = polygons => sumNumbers(polygons.map(calculatePolygonArea));

const calculateIou = (first, second) =>
  sumAreas(intersection(first, second)) / sumAreas(union(first, second));

beforeAll(async () => {
  owner = await createOwner(server);
  lots = await loadDemoNeighborhood(server.dependencies);
});

describe('the real model on a demo house with a pool', () => {
  let lot;
  let result;

  beforeAll(async () => {
    lot = findLot('18 Cedar Ct');
    result = await getSuccessBody(postMeasure(lot));
  });

  test('measures inside the parcel', () => {
    expect(result.boundarySource).toBe('parcel');
  });

  test.each([
    ['turf', 0.8],
    ['building', 0.8],
    ['hardscape', 0.6],
    ['water', 0.6],
    ['bed', 0.4],
  ])('finds %s with an IoU above %f', (label, minimumIou) => {
    const [actual, expected] = [
      result.features.filter(feature => feature.properties.label === label),
      lot.shapes.filter(shape => shape.label === label),
    ].map(shapes => shapes.map(shape => shape.geometry.coordinates));

    expect(calculateIou(actual, expected)).toBeGreaterThan(minimumIou);
  });

  test('returns only shapes that can be saved', () => {
    expect(
      new Set(
        result.features.map(feature => findGeometryError(feature.geometry)),
      ),
    ).toEqual(new Set([null]));
  });
});

test('estimates a lot line close to the true one when there is no parcel', async () => {
  const lot = findLot('52 Maple St');

  const { body } = await postMeasure(lot);

  expect(
    calculateIou(body.boundary.coordinates, lot.boundary.coordinates),
  ).toBeGreaterThan(0.65);
});

test('answers with no shapes and no metadata where there is no imagery', async () => {
  const { body } = await postMeasure({ lat: 10, lng: 10 });

  expect(body).toEqual({
    type: 'FeatureCollection',
    features: [],
    boundary: null,
    boundarySource: null,
    imageryMetadata: null,
  });
});

test('names the 50-acre limit in a field error', async () => {
  const boundary = createRectangle({ width: 1_500, height: 1_500 });

  const { body } = await owner.post('/measure', {
    lat: 40,
    lng: -83,
    boundary,
  });

  expect(body).toMatchObject({
    status: 422,
    errors: [
      {
        field: 'boundary',
        message: 'Auto-measure covers up to 50 acres. Draw a smaller lot line.',
      },
    ],
  });
});

test('measures again after the inference process is killed', async () => {
  const lot = findLot('12 Cedar Ct');
  const expected = await getSuccessBody(postMeasure(lot));

  process.kill(server.dependencies.autoMeasurer.getProcessId(), 'SIGKILL');

  expect(await getSuccessBody(postMeasure(lot))).toEqual(expected);
});
