import { z } from "zod";

import { normalizeQuantity } from "../numbers/decimal";

export const idValue = z.string();
export const instantValue = z.string().meta({ format: "date-time" });
export const calendarDateValue = z.string().meta({ format: "date" });
export const moneyValue = z.string().meta({ examples: ["12.50"] });

/** Drops the trailing zeros of a PostgreSQL numeric: "60.000" is sent as "60". */
export const quantityValue = z
  .string()
  .overwrite(normalizeQuantity)
  .meta({ examples: ["2.5"] });

export const emptyResponse = z.object({});
