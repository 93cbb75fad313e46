import { type Expression, type RawBuilder, sql } from "kysely";

/**
 * A spreadsheet may evaluate text that starts with a sign, a full-width sign or white space. The
 * apostrophe is included so that text which already looks escaped survives the round trip.
 */
const ESCAPED_FIRST_CHARACTERS = [..."=+-@＝＋－＠ \t\r\n'"];

/** For the text cells of a CSV file. XLSX cells carry their type, and need no escaping. */
export function escapeFormula(text: Expression<unknown>): RawBuilder<string> {
  const codePoints = ESCAPED_FIRST_CHARACTERS.map((character) => sql.lit(character.charCodeAt(0)));
  return sql`case when ascii(${text}) in (${sql.join(codePoints)}) then '''' || ${text} else ${text} end`;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  const isEscaped = text.startsWith("'") && ESCAPED_FIRST_CHARACTERS.includes(text.charAt(1));
  return isEscaped ? text.slice(1) : text;
}
