// A spreadsheet evaluates a cell that starts with one of these characters. Text
// that already has apostrophes before one gets another, so that it round-trips.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export const escapeFormula = text =>
  FORMULA_START.test(text) ? `'${text}` : text;

export const unescapeFormula = text =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
