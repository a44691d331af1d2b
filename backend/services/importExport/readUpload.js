import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { formatNumber } from '../../domain/formatting.js';
import { LIMITS } from '../../domain/limits.js';
import { createFileError, createFileErrorAtRow } from '../csv/fileErrors.js';
import { unescapeFormula } from '../csv/formulaEscapes.js';
import {
  CHUNK_BYTE_COUNT,
  hasUnreadableCharacter,
  openTextStream,
} from '../csv/openTextStream.js';
import { findRowDefect, readCsvTable } from '../csv/readCsvTable.js';
import { matchColumns } from './columnRules.js';
import { findIgnoreReason } from './findIgnoreReason.js';
import { formatRowMessage } from './rowErrors.js';

/**
 * @typedef {object} UploadRow
 * @property {number} rowNumber
 * @property {Record<string, string>} values By `key`, for the file's columns only.
 * @property {string | null} defect
 *
 * @typedef {object} Upload Each row that is neither blank nor the header is in
 *   `rows` or in `ignoredRows`.
 * @property {object[]} columns As in the API's ImportResult.
 * @property {UploadRow[]} rows
 * @property {{ row: number, message: string }[]} ignoredRows
 * @property {string} delimiter
 */

const MAXIMUM_SAMPLE_LENGTH = 100;

async function* splitIntoChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

const openTable = async (bytes, importer) =>
  readCsvTable(
    await openTextStream(() => Readable.from(splitIntoChunks(bytes))),
    {
      countRecognizedColumns: cells => {
        const keys = matchColumns(cells, importer).map(({ rule }) => rule.key);
        return importer.hasRequiredColumns(keys) ? keys.length : 0;
      },
      missingHeaderMessage: importer.missingHeaderMessage,
    },
  );

const assertRowReadable = ({ rowNumber, cells }) => {
  if (cells.some(hasUnreadableCharacter)) {
    throw createFileErrorAtRow(
      rowNumber,
      'has a character that cannot be read. Save the file as “CSV UTF-8” and try again. If the row shows \uFFFD, retype that character',
    );
  }
};

const readValues = (matchedColumns, cells) => {
  const values = {};
  for (const { rule, index } of matchedColumns) {
    values[rule.key] = unescapeFormula(cells[index] ?? '').replace(
      /\r\n?/g,
      '\n',
    );
  }
  return values;
};

const describeIgnoredRow = ({ rowNumber, cells }, reason) => ({
  row: rowNumber,
  message: formatRowMessage(cells.filter(Boolean).join(', '), reason),
});

/** Leaves out the columns that have neither a header nor a value. */
const describeColumns = (headers, matchedColumns, sampleValues) =>
  headers
    .map((header, index) => ({
      header: header || `Column ${index + 1}`,
      field:
        matchedColumns.find(column => column.index === index)?.rule.label ??
        null,
      sampleValue: sampleValues[index]?.slice(0, MAXIMUM_SAMPLE_LENGTH) || null,
    }))
    .filter((column, index) => headers[index] || column.sampleValue);

/**
 * Reads a whole upload, so that a file over a limit or in an unsupported
 * encoding changes nothing.
 * @param {Buffer} bytes
 * @param {import('./importCsv.js').Importer} importer
 * @returns {Promise<Upload>}
 */
export const readUpload = async (bytes, importer) => {
  const table = await openTable(bytes, importer);
  const { headers, delimiter } = table;
  const matchedColumns = matchColumns(headers, importer);
  const rows = [];
  const ignoredRows = table.titleRows.map(row =>
    describeIgnoredRow(row, 'Above the column headings.'),
  );
  const sampleValues = [];

  for await (const row of table.rows) {
    assertRowReadable(row);
    const { rowNumber, cells } = row;
    const values = readValues(matchedColumns, cells);
    const ignoreReason = findIgnoreReason(headers, cells, values);
    if (ignoreReason) {
      ignoredRows.push(describeIgnoredRow(row, ignoreReason));
    } else {
      rows.push({ rowNumber, values, defect: findRowDefect(headers, cells) });
      cells.forEach((cell, index) => {
        sampleValues[index] ||= cell;
      });
    }
    if (Math.max(rows.length, ignoredRows.length) > LIMITS.csvRows) {
      throw createFileError(
        `This file has more than ${formatNumber(LIMITS.csvRows)} rows. Split it into smaller files.`,
      );
    }
  }
  const columns = describeColumns(headers, matchedColumns, sampleValues);
  return { columns, rows, ignoredRows, delimiter };
};
