import { PassThrough } from 'node:stream';
import Papa from 'papaparse';
import { formatNumber } from '../../domain/formatting.js';
import { normalizeSearchText } from '../../domain/search.js';
import { ValidationError } from '../../domain/ValidationError.js';

/**
 * @typedef {object} CsvRow
 * @property {number} rowNumber As a spreadsheet shows it.
 * @property {string[]} cells Trimmed.
 */

const MAXIMUM_HEADER_LINE_NUMBER = 30;
const MAXIMUM_COLUMN_COUNT = 16_384;
// A spreadsheet can save every one of its unused rows.
const MAXIMUM_BLANK_ROW_COUNT = 1_048_576;
// A chunk is 64 KB.
const MAXIMUM_CHUNKS_PER_ROW = 16;

export const createFileError = message => new ValidationError('file', message);

/** Makes `E-mail`, `email` and `EMAIL ` the same column name. */
export const normalizeHeader = header =>
  normalizeSearchText(header).replaceAll(' ', '');

const parseChunks = (textStream, delimiter) => {
  const results = new PassThrough({ objectMode: true, highWaterMark: 1 });
  results.on('drain', () => textStream.resume());
  results.on('close', () => textStream.destroy());
  Papa.parse(textStream, {
    delimiter,
    chunk: result => results.write(result) || textStream.pause(),
    complete: () => results.end(),
    error: error => results.destroy(error),
  });
  return results;
};

const createRowError = (rowNumber, predicate) =>
  createFileError(`Row ${formatNumber(rowNumber)} ${predicate}.`);

/** @returns {AsyncGenerator<string[][]>} The rows of each chunk of the file. */
async function* readChunks(textStream, delimiter) {
  let rowCount = 0;
  let pendingChunkCount = 0;
  for await (const { data, errors } of parseChunks(textStream, delimiter)) {
    // An error past the last row belongs to a row that the next chunk completes.
    const quoteError = errors.find(error => error.row < data.length);
    if (quoteError) {
      throw createRowError(
        rowCount + quoteError.row + 1,
        'has a quotation mark that is misplaced or never closed',
      );
    }
    pendingChunkCount = data.length === 0 ? pendingChunkCount + 1 : 0;
    if (pendingChunkCount > MAXIMUM_CHUNKS_PER_ROW) {
      throw createRowError(
        rowCount + 1,
        'is longer than 1 MB. Check it for a quotation mark that is never closed',
      );
    }
    yield data;
    rowCount += data.length;
  }
}

/** @returns {AsyncGenerator<CsvRow>} The rows that are not blank. */
async function* readRows(textStream, delimiter) {
  let rowNumber = 0;
  let blankRowCount = 0;
  for await (const chunkRows of readChunks(textStream, delimiter)) {
    for (const values of chunkRows) {
      rowNumber += 1;
      if (values.length > MAXIMUM_COLUMN_COUNT) {
        throw createRowError(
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

/**
 * Reads a CSV file up to its header, skipping the title rows above it.
 * @param {{ sample: string, textStream: import('node:stream').Readable }} text
 *   From openTextStream.
 * @param {object} format
 * @param {(cells: string[]) => boolean} format.isHeader
 * @param {string} format.missingHeaderMessage
 * @returns {Promise<{ headers: string[], rows: AsyncGenerator<CsvRow>, delimiter: string }>}
 */
export const readCsvTable = async (
  { sample, textStream },
  { isHeader, missingHeaderMessage },
) => {
  // Title rows would mislead the library, so it sees one line at a time.
  const delimiter = sample
    .split(/[\r\n]+/, MAXIMUM_HEADER_LINE_NUMBER)
    .map(line => Papa.parse(line))
    .find(({ data }) => data.some(isHeader))?.meta.delimiter;
  const rows = readRows(textStream, delimiter);
  for (let index = 0; index < MAXIMUM_HEADER_LINE_NUMBER; index += 1) {
    const { value: row } = await rows.next();
    if (!row && index === 0) {
      throw createFileError('This file is empty.');
    }
    if (row && isHeader(row.cells)) {
      return { headers: row.cells, rows, delimiter };
    }
  }
  await rows.return();
  throw createFileError(missingHeaderMessage);
};

/** Returns why a row's cells cannot be trusted, or null. */
export const findRowDefect = (headers, cells) => {
  if (cells.slice(headers.length).some(Boolean)) {
    return 'This row has more values than the file has columns. Put quotation marks around values that contain the separator.';
  }
  return cells.some(cell => cell.includes('\uFFFD') || cell.includes('\0'))
    ? 'This row has unreadable characters. Save the file as CSV UTF-8.'
    : null;
};
