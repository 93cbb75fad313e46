import { z } from "zod";

import { createIdentifierField, createTextField } from "../api/request-fields";
import { createIssue } from "../errors/field-errors";
import { isDecimal, normalizeQuantity } from "../numbers/decimal";

export const MAX_STOCK_LINES = 500;

export const materialNameField = createTextField(200);
export const skuField = createIdentifierField(64);
export const unitField = createTextField(30);

/** Has no maximum: receipts can add up to more than one request may name. */
export const expectedQuantityField = z
  .string()
  .refine(isDecimal, createIssue("invalid_number"))
  .overwrite(normalizeQuantity);
