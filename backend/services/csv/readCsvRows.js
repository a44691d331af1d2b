import { PassThrough } from 'node:stream';
import Papa from 'papaparse';
import { formatNumber } from '../../domain/formatting.js';
import { createFileError, createFileErrorAtRow } from './fileErrors.js';

/**
 * @typedef {object} CsvRow
 * @property {number} rowNumber As a spreadsheet shows it.
 * @property {string[]} cells Trimmed.
 */

const MAXIMUM_COLUMN_COUNT = 16_384;
// A spreadsheet can save every one of its unused rows.
const MAXIMUM_BLANK_ROW_COUNT = 1_048_576;
// A chunk is 64 KB.
const MAXIMUM_CHUNKS_PER_ROW = 16;

const parseChunks = (textStream, dialect) => {
  const results = new PassThrough({ objectMode: true, highWaterMark: 1 });
  results.on('drain', () => textStream.resume());
  results.on('close', () => textStream.destroy());
  Papa.parse(textStream, {
    ...dialect,
    chunk: result => results.write(result) || textStream.pause(),
    complete: () => results.end(),
    error: error => results.destroy(error),
  });
  return results;
};

/** @returns {AsyncGenerator<string[][]>} The rows of each chunk of the file. */
async function* readChunks(textStream, dialect) {
  let rowCount = 0;
  let pendingChunkCount = 0;
  for await (const { data, errors } of parseChunks(textStream, dialect)) {
    // An error past the last row belongs to a row that the next chunk completes.
    const quoteError = errors.find(error => error.row < data.length);
    if (quoteError) {
      throw createFileErrorAtRow(
        rowCount + quoteError.row + 1,
        'has a quotation mark that is misplaced or never closed',
      );
    }
    pendingChunkCount = data.length === 0 ? pendingChunkCount + 1 : 0;
    if (pendingChunkCount > MAXIMUM_CHUNKS_PER_ROW) {
      throw createFileErrorAtRow(
        rowCount + 1,
        'is longer than 1 MB. Check it for a quotation mark that is never closed',
      );
    }
    yield data;
    rowCount += data.length;
  }
}

/** @returns {AsyncGenerator<CsvRow>} The rows that are not blank. */
export async function* readCsvRows(textStream, dialect) {
  let rowNumber = 0;
  let blankRowCount = 0;
  for await (const chunkRows of readChunks(textStream, dialect)) {
    for (const values of chunkRows) {
      rowNumber += 1;
      if (values.length > MAXIMUM_COLUMN_COUNT) {
        throw createFileErrorAtRow(
          rowNumber,
          `has more than ${formatNumber(MAXIMUM_COLUMN_COUNT)} columns`,
        );
      }
      const cells = values.map(value => value.trim());
      if (cells.some(Boolean)) {
        yield { rowNumber, cells };
      } else {
        blankRowCount += 1;
      }
    }
    if (blankRowCount > MAXIMUM_BLANK_ROW_COUNT) {
      throw createFileError('This file has more than a million blank rows.');
    }
  }
}
