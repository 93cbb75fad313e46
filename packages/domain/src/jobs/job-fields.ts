import { z } from "zod";

import {
  calendarDateField,
  createOptionalTextField,
  createTextField,
  idField,
} from "../api/request-fields";
import { createIssue } from "../errors/field-errors";
import { normalizeDigits, removeFormatCharacters } from "../text/digits";

const MAX_WAREHOUSE_COUNT = 100;
const MAX_TEAM_SIZE = 500;

const PHONE_SEPARATORS = /[\s().\-/\u2010-\u2015]/g;

/** The digits of `phoneNumber` and its leading plus sign, as a `tel:` URL needs them. */
export function removePhoneSeparators(phoneNumber: string): string {
  return phoneNumber.replace(PHONE_SEPARATORS, "");
}

const phoneField = createOptionalTextField(40)
  .overwrite((text) => normalizeDigits(removeFormatCharacters(text)).trim())
  .refine(
    (text) => text === "" || /^\+?\d{3,15}$/.test(removePhoneSeparators(text)),
    createIssue("invalid_phone"),
  );

const idSetField = z.array(idField).overwrite((ids) => [...new Set(ids)]);

/** The fields that the wizard edits. */
export const jobFieldsSchema = z.object({
  title: createTextField(200),
  address: createTextField(300),
  customerName: createTextField(200),
  customerPhone: phoneField,
  plannedStart: calendarDateField,
  warehouseIds: idSetField.min(1).max(MAX_WAREHOUSE_COUNT),
  memberIds: idSetField.max(MAX_TEAM_SIZE),
});

export type JobFields = z.infer<typeof jobFieldsSchema>;
