import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { compact, isEqual, sortBy, uniq, uniqBy } from 'es-toolkit';
import { formatNumber } from '../../domain/formatting.js';
import { LIMITS } from '../../domain/limits.js';
import { parseCellAmount } from '../csv/cellNumbers.js';
import { unescapeFormula } from '../csv/formulaEscapes.js';
import {
  CHUNK_BYTE_COUNT,
  hasUnreadableCharacter,
  openTextStream,
} from '../csv/openTextStream.js';
import {
  createFileError,
  createRowError,
  findRowDefect,
  normalizeHeader,
  readCsvTable,
} from '../csv/readCsvTable.js';

/**
 * @typedef {object} ColumnRule When several columns of a file match rules with
 *   the same `key`, the earliest rule's column is read.
 * @property {string} key
 * @property {string} label The field that the column fills, as users know it.
 * @property {RegExp} pattern Tests a normalized header.
 *
 * @typedef {object} UploadRow
 * @property {number} rowNumber
 * @property {Record<string, string>} values By `key`, for the file's columns only.
 * @property {string | null} defect
 */

const MAXIMUM_SAMPLE_LENGTH = 100;
const TOTAL_LABEL = /^(?:grand |sub)?totals?:?$/i;
const REPORT_TIMESTAMP = /^[a-z]{3,6}day, [a-z]+ \d{1,2}, \d{4} \d/i;
const HORIZONTAL_RULE = /^[-=_*`~]{3,}$/;

export const defineColumn = (key, label, pattern) => ({
  key,
  label,
  pattern: new RegExp(`^(?:${pattern})$`),
});

async function* splitIntoChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

const matchColumns = (headers, columnRules) =>
  headers.map((header, index) => {
    const name = normalizeHeader(header);
    const ruleIndex = columnRules.findIndex(rule => rule.pattern.test(name));
    return {
      header,
      index,
      ruleIndex,
      rule: columnRules[ruleIndex],
      sampleValue: null,
    };
  });

/** Reports end with a rule, totals or the time at which they were run. */
const isReportFooter = (cells, values) => {
  const [label, ...otherCells] = cells.filter(Boolean);
  if (TOTAL_LABEL.test(label) || REPORT_TIMESTAMP.test(label)) {
    return (
      !Object.values(values).some(Boolean) ||
      otherCells.every(text => Number.isFinite(parseCellAmount(text)))
    );
  }
  return HORIZONTAL_RULE.test(cells.join(''));
};

const readValues = (mappedColumns, cells) => {
  const values = {};
  for (const { rule, index } of mappedColumns) {
    values[rule.key] = unescapeFormula(cells[index] ?? '').replace(
      /\r\n?/g,
      '\n',
    );
  }
  return values;
};

/**
 * Reads a whole upload, so that a file over a limit or in an unsupported
 * encoding changes nothing.
 * @param {Buffer} bytes
 * @param {import('./importCsv.js').Importer} importer
 * @returns {Promise<{ columns: object[], rows: UploadRow[], delimiter: string }>}
 */
export const readUpload = async (
  bytes,
  { columnRules, hasRequiredColumns, missingHeaderMessage },
) => {
  const text = await openTextStream(() =>
    Readable.from(splitIntoChunks(bytes)),
  );
  const table = await readCsvTable(text, {
    countRecognizedColumns: cells => {
      const keys = uniq(
        compact(matchColumns(cells, columnRules).map(({ rule }) => rule?.key)),
      );
      return hasRequiredColumns(keys) ? keys.length : 0;
    },
    missingHeaderMessage,
  });
  const columns = matchColumns(table.headers, columnRules).filter(
    column => column.header,
  );
  const mappedColumns = uniqBy(
    sortBy(
      columns.filter(column => column.rule),
      ['ruleIndex'],
    ),
    column => column.rule.key,
  );

  const rows = [];
  for await (const { rowNumber, cells } of table.rows) {
    if (cells.some(hasUnreadableCharacter)) {
      throw createRowError(
        rowNumber,
        'has a character that cannot be read. Save the file as “CSV UTF-8” and try again. If the row shows \uFFFD, retype that character',
      );
    }
    const values = readValues(mappedColumns, cells);
    if (isReportFooter(cells, values) || isEqual(cells, table.headers)) {
      continue;
    }
    if (rows.length === LIMITS.csvRows) {
      throw createFileError(
        `This file has more than ${formatNumber(LIMITS.csvRows)} rows. Split it into smaller files.`,
      );
    }
    rows.push({
      rowNumber,
      values,
      defect: findRowDefect(table.headers, cells),
    });
    for (const column of columns) {
      column.sampleValue ||=
        cells[column.index]?.slice(0, MAXIMUM_SAMPLE_LENGTH) || null;
    }
  }
  return {
    columns: columns.map(column => ({
      header: column.header,
      field: mappedColumns.includes(column) ? column.rule.label : null,
      sampleValue: column.sampleValue,
    })),
    rows,
    delimiter: table.delimiter,
  };
};
