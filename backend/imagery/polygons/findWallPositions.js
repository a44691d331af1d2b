/** In samples; a shorter step in a wall is noise. */
export const MINIMUM_WALL_SPACING = 3;

/** Returns the area that is wrong if each strip between two walls takes its majority. */
const sumMinorities = (start, end) => {
  let total = 0;
  for (let strip = 0; strip < end.roof.length; strip += 1) {
    total += Math.min(
      end.roof[strip] - start.roof[strip],
      end.other[strip] - start.other[strip],
    );
  }
  return total;
};

/**
 * Positions walls along one axis by dynamic programming, so that the wrong
 * area plus `penalty` for each wall is least. Every wall cuts all strips.
 *
 * @param {object} options
 * @param {(index: number, end: number) => number[]} options.getStrip The
 *   rectangle of one strip from 0 to `end`, as arguments of the two sums.
 * @returns {number[]} Ascending, from 0 to `length`.
 */
export const findWallPositions = ({
  length,
  stripCount,
  getStrip,
  sumRoof,
  sumOther,
  penalty,
}) => {
  const totals = Array.from({ length: length + 1 }, (_, end) => {
    const roof = new Float64Array(stripCount);
    const other = new Float64Array(stripCount);
    for (let index = 0; index < stripCount; index += 1) {
      const strip = getStrip(index, end);
      roof[index] = sumRoof(...strip);
      other[index] = sumOther(...strip);
    }
    return { roof, other };
  });

  const solutions = [{ cost: 0, positions: [0] }];
  for (let end = 1; end <= length; end += 1) {
    const costs = solutions.map(({ cost }, start) =>
      end - start < MINIMUM_WALL_SPACING
        ? Infinity
        : cost + penalty + sumMinorities(totals[start], totals[end]),
    );
    const cost = Math.min(...costs);
    solutions.push({
      cost,
      positions: [...solutions[costs.indexOf(cost)].positions, end],
    });
  }
  return solutions[length].positions;
};
