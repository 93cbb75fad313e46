import { foldSearchText } from "../text/search";

/** The job number that a query such as "42" or "#٤٢" names. A number matches whole, never in part. */
export function parseJobNumber(query: string): number | null {
  const digits = /^#?\s*(\d{1,9})$/.exec(foldSearchText(query).trim())?.[1];
  return digits === undefined ? null : Number(digits);
}
