import { stringify } from 'csv-stringify/sync';
import { escapeFormula } from '../csv/formulaEscapes.js';
import { EXPORT_TABLES } from './exportTables.js';

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  // A spreadsheet that splits on semicolons would start a new cell in unquoted text.
  quoted_match: /[;\t\r\n]/,
  cast: { string: escapeFormula, boolean: value => (value ? 'Yes' : 'No') },
};

/** Yields the text of a CSV file, one page of records at a time. */
export async function* exportCsv(scope, exportType) {
  const { readPages, columns } = EXPORT_TABLES[exportType];
  const getters = Object.values(columns);
  // Excel reads a file as UTF-8 only if it has a byte order mark.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
  for await (const page of readPages(scope)) {
    yield stringify(
      page.map(row => getters.map(getValue => getValue(row, scope))),
      CSV_OPTIONS,
    );
  }
}
