import { sumBy, throttle } from 'es-toolkit';
import { formatNumber } from '../domain/formatting.js';

const PROGRESS_INTERVAL_MS = 2_000;

const describeCounts = ({ readCount, addedCount }) =>
  `${formatNumber(readCount)} read, ${formatNumber(addedCount)} added`;

export const printProgress = throttle(
  summary => console.log(`${describeCounts(summary)} so far`),
  PROGRESS_INTERVAL_MS,
  { edges: ['leading'] },
);

/**
 * Returns the report of one file, or throws it if nothing in it was usable.
 * @param {import('../services/geodata/importEntries.js').ImportSummary} summary
 */
export const describeSummary = summary => {
  if (summary.readCount === 0) {
    throw new Error('it has no rows or features');
  }
  const skips = [...summary.skipsByReason];
  const report = [
    describeCounts(summary),
    ...skips.map(
      ([reason, { count, firstPosition }]) =>
        `  ${formatNumber(count)} skipped (first: ${firstPosition}): ${reason}`,
    ),
  ].join('\n');
  if (sumBy(skips, ([, { count }]) => count) === summary.readCount) {
    throw new Error(report);
  }
  return report;
};
