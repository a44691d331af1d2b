import { PassThrough } from 'node:stream';
import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { formatNumber } from '../../domain/formatting.js';
import { normalizeSearchText } from '../../domain/search.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { hasUnreadableCharacter } from './openTextStream.js';

/**
 * @typedef {object} CsvRow
 * @property {number} rowNumber As a spreadsheet shows it.
 * @property {string[]} cells Trimmed.
 */

const HEADER_CANDIDATE_COUNT = 30;
const MAXIMUM_COLUMN_COUNT = 16_384;
// A spreadsheet can save every one of its unused rows.
const MAXIMUM_BLANK_ROW_COUNT = 1_048_576;
// A chunk is 64 KB.
const MAXIMUM_CHUNKS_PER_ROW = 16;

export const createFileError = message => new ValidationError('file', message);

/** Makes `E-mail`, `email` and `EMAIL ` the same column name. */
export const normalizeHeader = header =>
  normalizeSearchText(header).replaceAll(' ', '');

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

export const createRowError = (rowNumber, predicate) =>
  createFileError(`Row ${formatNumber(rowNumber)} ${predicate}.`);

/** @returns {AsyncGenerator<string[][]>} The rows of each chunk of the file. */
async function* readChunks(textStream, dialect) {
  let rowCount = 0;
  let pendingChunkCount = 0;
  for await (const { data, errors } of parseChunks(textStream, dialect)) {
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
async function* readRows(textStream, dialect) {
  let rowNumber = 0;
  let blankRowCount = 0;
  for await (const chunkRows of readChunks(textStream, dialect)) {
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
 * Returns the row with the most recognized columns, since a title can look like
 * a header. Among equals it is the widest, and then the first.
 */
const findHeaderRow = (rows, countRecognizedColumns) =>
  orderBy(
    rows.filter(({ cells }) => countRecognizedColumns(cells) > 0),
    [
      ({ cells }) => countRecognizedColumns(cells),
      ({ cells }) => cells.filter(Boolean).length,
    ],
    ['desc', 'desc'],
  )[0];

/** Title rows would mislead the library, so it sees one line at a time. */
const detectDialect = (sample, countRecognizedColumns) => {
  const lines = sample.split(/[\r\n]+/, HEADER_CANDIDATE_COUNT).map(line => {
    const { data, meta } = Papa.parse(line);
    return { cells: data.flat(), delimiter: meta.delimiter };
  });
  const { linebreak } = Papa.parse(sample, { preview: 1 }).meta;
  return {
    delimiter: findHeaderRow(lines, countRecognizedColumns)?.delimiter,
    // LF also ends a CRLF row, and one file can have both.
    newline: linebreak === '\r' ? '\r' : '\n',
  };
};

const readFirstRows = async (rows, maximumCount) => {
  const firstRows = [];
  while (firstRows.length < maximumCount) {
    const { value, done } = await rows.next();
    if (done) {
      break;
    }
    firstRows.push(value);
  }
  return firstRows;
};

async function* concatenateRows(firstRows, remainingRows) {
  try {
    yield* firstRows;
    yield* remainingRows;
  } finally {
    await remainingRows.return();
  }
}

/**
 * Reads a CSV file up to its header, skipping the title rows above it.
 * @param {{ sample: string, textStream: import('node:stream').Readable }} text
 *   From openTextStream.
 * @param {object} format
 * @param {(cells: string[]) => number} format.countRecognizedColumns Returns 0
 *   for a row that lacks a required column.
 * @param {string} format.missingHeaderMessage
 * @returns {Promise<{ headers: string[], rows: AsyncGenerator<CsvRow>, delimiter: string }>}
 */
export const readCsvTable = async (
  { sample, textStream },
  { countRecognizedColumns, missingHeaderMessage },
) => {
  const dialect = detectDialect(sample, countRecognizedColumns);
  if (!dialect.delimiter && hasUnreadableCharacter(sample)) {
    textStream.destroy();
    throw createFileError(
      'This file cannot be read. Save the file as “CSV UTF-8” and try again.',
    );
  }
  const rows = readRows(textStream, dialect);
  const firstRows = await readFirstRows(rows, HEADER_CANDIDATE_COUNT);
  if (firstRows.length === 0) {
    throw createFileError('This file is empty.');
  }
  const headerRow = findHeaderRow(firstRows, countRecognizedColumns);
  if (!headerRow) {
    await rows.return();
    throw createFileError(missingHeaderMessage);
  }
  return {
    headers: headerRow.cells,
    rows: concatenateRows(
      firstRows.filter(row => row.rowNumber > headerRow.rowNumber),
      rows,
    ),
    delimiter: dialect.delimiter,
  };
};

/** Returns why a row's cells cannot be trusted, or null. */
export const findRowDefect = (headers, cells) =>
  cells.slice(headers.length).some(Boolean)
    ? 'This row has more values than the file has columns. Put quotation marks around values that contain the separator.'
    : null;
