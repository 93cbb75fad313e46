import { z } from "zod";

const LETTER_CURRENCIES = ["USD", "CAD", "MXN"];

export const paperSizeSchema = z.enum(["a4", "letter"]);

export type PaperSize = z.infer<typeof paperSizeSchema>;

/** A company has no country setting, and its currency is the closest indicator. */
export function getDefaultPaperSize(currency: string): PaperSize {
  return LETTER_CURRENCIES.includes(currency) ? "letter" : "a4";
}
