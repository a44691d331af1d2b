/**
 * @typedef {object} Entry One row or feature of a file.
 * @property {string} position Such as `Row 12`.
 * @property {object[]} [values] What to store.
 * @property {string} [skipReason] Set instead of `values`.
 *
 * @typedef {object} ImportSummary
 * @property {number} readCount
 * @property {number} addedCount
 * @property {Map<string, { count: number, firstPosition: string }>} skipsByReason
 */

/**
 * Stores a stream of entries in batches, so that memory stays constant.
 * @param {AsyncIterable<Entry>} entries
 * @param {object} options
 * @param {number} options.batchSize
 * @param {(values: object[]) => Promise<number>} options.insertBatch Returns
 *   how many values were new.
 * @param {(summary: ImportSummary) => void} [options.onProgress]
 * @returns {Promise<ImportSummary>}
 */
export const importEntries = async (
  entries,
  { batchSize, insertBatch, onProgress },
) => {
  const summary = { readCount: 0, addedCount: 0, skipsByReason: new Map() };
  const batch = [];
  for await (const { position, values, skipReason } of entries) {
    summary.readCount += 1;
    if (skipReason) {
      const { count = 0, firstPosition = position } =
        summary.skipsByReason.get(skipReason) ?? {};
      summary.skipsByReason.set(skipReason, {
        count: count + 1,
        firstPosition,
      });
    } else {
      batch.push(...values);
    }
    if (batch.length >= batchSize) {
      summary.addedCount += await insertBatch(batch.splice(0));
      onProgress?.(summary);
    }
  }
  summary.addedCount += await insertBatch(batch);
  return summary;
};
