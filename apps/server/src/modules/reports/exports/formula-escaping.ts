import { type Expression, type RawBuilder, sql } from "kysely";

/**
 * A spreadsheet may evaluate text that starts with a sign, a full-width sign or white space. The
 * apostrophe is included so that text which already looks escaped survives the round trip.
 */
const ESCAPED_FIRST_CHARACTERS = [..."=+-@＝＋－＠ \t\r\n'"];

const SEMICOLONS = [";", "\u061b"];

/**
 * Excel honours a quote only at the start of a cell, so where the list separator is a semicolon it
 * also starts a cell at a semicolon inside quoted text. This matches each semicolon after which
 * that cell could be a formula, in PostgreSQL and in JavaScript. Exported text has no line breaks.
 */
const SEMICOLON_PATTERN = `([${SEMICOLONS.join("")}])`;
const FORMULA_LOOKAHEAD = `(?=[ "']*[-=+@＝＋－＠])`;
const UNESCAPED_SEMICOLON = new RegExp(`${SEMICOLON_PATTERN}${FORMULA_LOOKAHEAD}`, "g");
const ESCAPED_SEMICOLON = new RegExp(`${SEMICOLON_PATTERN}'${FORMULA_LOOKAHEAD}`, "g");

/** For the text cells of a CSV file. XLSX cells carry their type, and need no escaping. */
export function escapeFormula(text: Expression<unknown>): RawBuilder<string> {
  const codePoints = ESCAPED_FIRST_CHARACTERS.map((character) => sql.lit(character.charCodeAt(0)));
  // strpos spares most cells the much slower regular expression.
  const semicolonTests = SEMICOLONS.map((semicolon) => sql`strpos(${text}, ${semicolon}) > 0`);
  const body = sql`case when ${sql.join(semicolonTests, sql` or `)}
    then regexp_replace(${text}, ${UNESCAPED_SEMICOLON.source}, ${"\\1'"}, 'g') else ${text} end`;
  return sql`case when ascii(${text}) in (${sql.join(codePoints)}) then '''' || ${body} else ${body} end`;
}

/** The semicolon rule of `escapeFormula`, for text that does not pass through PostgreSQL. */
export function escapeEmbeddedFormulas(text: string): string {
  return text.replace(UNESCAPED_SEMICOLON, "$1'");
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  const isEscaped = text.startsWith("'") && ESCAPED_FIRST_CHARACTERS.includes(text.charAt(1));
  return (isEscaped ? text.slice(1) : text).replace(ESCAPED_SEMICOLON, "$1");
}
