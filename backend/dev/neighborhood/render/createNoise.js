const TABLE_SIZE = 768;

const smoothFraction = fraction => fraction * fraction * (3 - 2 * fraction);

export const interpolateValue = (start, end, fraction) =>
  start + (end - start) * fraction;

const addOctave = (table, random, cellSize, amplitude) => {
  const cellCount = TABLE_SIZE / cellSize;
  const values = new Float32Array(cellCount ** 2).map(() =>
    random.nextBetween(-amplitude, amplitude),
  );
  const getValue = (column, row) =>
    values[(row % cellCount) * cellCount + (column % cellCount)];
  for (let y = 0; y < TABLE_SIZE; y += 1) {
    const row = Math.floor(y / cellSize);
    const fractionY = smoothFraction(y / cellSize - row);
    for (let x = 0; x < TABLE_SIZE; x += 1) {
      const column = Math.floor(x / cellSize);
      const fractionX = smoothFraction(x / cellSize - column);
      table[y * TABLE_SIZE + x] += interpolateValue(
        interpolateValue(
          getValue(column, row),
          getValue(column + 1, row),
          fractionX,
        ),
        interpolateValue(
          getValue(column, row + 1),
          getValue(column + 1, row + 1),
          fractionX,
        ),
        fractionY,
      );
    }
  }
};

/**
 * Returns a repeating table of value noise, mostly between -1 and 1.
 * @param {number[]} cellSizes Of the octaves, in pixels. Each divides 768.
 */
export const createNoise = (random, cellSizes) => {
  const table = new Float32Array(TABLE_SIZE ** 2);
  cellSizes.forEach((cellSize, index) =>
    addOctave(table, random, cellSize, 0.8 ** (index + 1)),
  );
  return table;
};

export const getNoiseIndex = (x, y) =>
  (y % TABLE_SIZE) * TABLE_SIZE + (x % TABLE_SIZE);
