/** Each function takes results of measureTile. Unlabeled pixels never count. */
import { sumNumbers } from '../../backend/domain/geometry.js';
import {
  BUILDING,
  CANOPY,
  CLASS_COUNT,
  HARDSCAPE,
  TURF,
  UNKNOWN,
} from '../../backend/imagery/segmentation/landCover.js';

const MAIN_CLASSES = [TURF, HARDSCAPE, BUILDING, CANOPY];
const MINIMUM_TURF_FRACTION = 0.1;

export const calculateMedian = values => {
  const sorted = values.toSorted((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

/** Returns pixel counts by class id, pooled over `results`. */
const countPixels = results => {
  const [expectedCounts, predictedCounts, matchCounts] = Array.from(
    { length: 3 },
    () => new Array(CLASS_COUNT).fill(0),
  );
  for (const { expected, predicted } of results) {
    expected.forEach((classId, index) => {
      if (classId !== UNKNOWN) {
        expectedCounts[classId] += 1;
        predictedCounts[predicted[index]] += 1;
        matchCounts[classId] += predicted[index] === classId ? 1 : 0;
      }
    });
  }
  return { expectedCounts, predictedCounts, matchCounts };
};

/** Returns the intersection over union by class id, and its mean over MAIN_CLASSES. */
export const calculateIou = results => {
  const { expectedCounts, predictedCounts, matchCounts } = countPixels(results);
  const byClass = matchCounts.map(
    (count, classId) =>
      count / (expectedCounts[classId] + predictedCounts[classId] - count),
  );
  return {
    byClass,
    mean:
      sumNumbers(MAIN_CLASSES.map(classId => byClass[classId])) /
      MAIN_CLASSES.length,
  };
};

export const calculatePixelAccuracy = result => {
  const { expectedCounts, matchCounts } = countPixels([result]);
  return sumNumbers(matchCounts) / sumNumbers(expectedCounts);
};

/** Returns the relative turf area error of each tile that is at least 10% turf. */
export const listTurfAreaErrors = results =>
  results
    .map(result => countPixels([result]))
    .filter(
      ({ expectedCounts }) =>
        expectedCounts[TURF] >=
        MINIMUM_TURF_FRACTION * sumNumbers(expectedCounts),
    )
    .map(({ expectedCounts, predictedCounts }) =>
      Math.abs(predictedCounts[TURF] / expectedCounts[TURF] - 1),
    );

/**
 * Returns each shape that has labeled pixels, with `isCorrect` when at least
 * half of them have its class. Ground under labeled canopy is not scored.
 */
export const scoreShapeLabels = results =>
  results.flatMap(({ shapes, expected }) =>
    shapes.flatMap(shape => {
      const labels = shape.pixelIndexes
        .map(index => expected[index])
        .filter(
          classId =>
            classId !== UNKNOWN &&
            (classId !== CANOPY || shape.classId === CANOPY),
        );
      const matchCount = labels.filter(
        classId => classId === shape.classId,
      ).length;
      return labels.length > 0
        ? [{ ...shape, isCorrect: matchCount * 2 >= labels.length }]
        : [];
    }),
  );
