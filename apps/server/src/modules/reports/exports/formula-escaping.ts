/**
 * Text that a spreadsheet would evaluate, full-width signs included. It also matches after leading
 * apostrophes, so that text which already looks escaped survives the round trip.
 */
const FORMULA_START = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** For the text cells of a CSV file. XLSX cells carry their type, and need no escaping. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
