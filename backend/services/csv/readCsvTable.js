import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { normalizeSearchText } from '../../domain/search.js';
import { createFileError } from './fileErrors.js';
import { hasUnreadableCharacter } from './openTextStream.js';
import { readCsvRows } from './readCsvRows.js';

/** @typedef {import('./readCsvRows.js').CsvRow} CsvRow */

const HEADER_CANDIDATE_COUNT = 30;

/** Makes `E-mail`, `email` and `EMAIL ` the same column name. */
export const normalizeHeader = header =>
  normalizeSearchText(header.normalize('NFKC')).replaceAll(' ', '');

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
 * Reads a CSV file up to its header. `titleRows` are the rows above it.
 * @param {{ sample: string, textStream: import('node:stream').Readable }} text
 *   From openTextStream.
 * @param {object} format
 * @param {(cells: string[]) => number} format.countRecognizedColumns Returns 0
 *   for a row that lacks a required column.
 * @param {string} format.missingHeaderMessage
 * @returns {Promise<{ titleRows: CsvRow[], headers: string[], rows: AsyncGenerator<CsvRow>, delimiter: string }>}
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
  const rows = readCsvRows(textStream, dialect);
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
    titleRows: firstRows.filter(row => row.rowNumber < headerRow.rowNumber),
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
