/** Scores the server's final polygons against labeled tiles. */
import { findGeometryError } from '../backend/domain/shapeValidation.js';
import {
  CLASS_NAMES,
  ROAD,
} from '../backend/imagery/segmentation/landCover.js';
import { loadModel } from '../backend/imagery/segmentation/loadModel.js';
import { readTiles } from './data/readTiles.js';
import { measureTile } from './evaluation/measureTile.js';
import {
  calculateIou,
  calculateMedian,
  calculatePixelAccuracy,
  listTurfAreaErrors,
  scoreShapeLabels,
} from './evaluation/scores.js';
import { writeContactSheet } from './evaluation/writeContactSheet.js';
import { parseOptions, REQUIRED } from './parseOptions.js';

const WORST_TILE_COUNT = 12;

const options = parseOptions({
  data: REQUIRED,
  model: undefined,
  worstImage: null,
});

const formatPercent = fraction => `${(fraction * 100).toFixed(1)}%`;

const describeErrorRate = shapes =>
  `${formatPercent(shapes.filter(shape => !shape.isCorrect).length / shapes.length)} of ${shapes.length}`;

const runModel = await loadModel(options.model);
const results = [];
for (const tile of await readTiles(options.data)) {
  const result = await measureTile(runModel, tile);
  results.push({ tile, ...result, accuracy: calculatePixelAccuracy(result) });
}

const iou = calculateIou(results);
const turfErrors = listTurfAreaErrors(results);
const geometries = results.flatMap(({ shapes }) =>
  shapes.map(shape => shape.geometry),
);
const scoredShapes = scoreShapeLabels(results);
const scores = {
  'Mean IoU': iou.mean.toFixed(3),
  ...Object.fromEntries(
    CLASS_NAMES.slice(0, ROAD).map((name, classId) => [
      `IoU ${name}`,
      iou.byClass[classId].toFixed(3),
    ]),
  ),
  'Median turf area error': `${formatPercent(calculateMedian(turfErrors))} over ${turfErrors.length} tiles`,
  Shapes: `${geometries.length} on ${results.length} tiles`,
  'Invalid shapes': geometries.filter(findGeometryError).length,
  'Median vertex count': calculateMedian(
    geometries.map(
      ({ coordinates }) => coordinates.flat().length - coordinates.length,
    ),
  ),
  'Wrong label, marked for review': describeErrorRate(
    scoredShapes.filter(shape => shape.properties.needsReview),
  ),
  'Wrong label, not marked': describeErrorRate(
    scoredShapes.filter(shape => !shape.properties.needsReview),
  ),
};
for (const [name, value] of Object.entries(scores)) {
  console.log(`${name.padEnd(32)}${value}`);
}

if (options.worstImage) {
  results.sort((first, second) => first.accuracy - second.accuracy);
  await writeContactSheet(
    options.worstImage,
    results.slice(0, WORST_TILE_COUNT),
  );
}
