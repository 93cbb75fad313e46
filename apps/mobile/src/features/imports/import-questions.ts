import { isQuestion, type QuestionCode } from "@ridgeboard/domain/imports/import-errors";
import type { ImportField } from "@ridgeboard/domain/imports/import-rules";
import type { ImportError, ImportReport } from "@ridgeboard/domain/imports/import-schemas";
import type { TFunction } from "i18next";

import { getFieldErrorText } from "../../i18n/error-text";
import type { ImportController } from "./use-import-controller";

export interface QuestionProps {
  readonly controller: ImportController;
  readonly report: ImportReport;
}

export function findQuestion(report: ImportReport, code: QuestionCode): ImportError | undefined {
  return report.errors.find((error) => error.code === code);
}

/** The prompt of an open question, for the `error` of the field that answers it. */
export function getQuestionText(
  t: TFunction,
  report: ImportReport,
  code: QuestionCode,
): string | undefined {
  const question = findQuestion(report, code);
  return question && getFieldErrorText(t, question);
}

export function hasColumn({ layout }: ImportReport, field: ImportField): boolean {
  return layout.columns.some((column) => column.field === field);
}

/** True when the file itself needs fixing. */
export function hasRowErrors(report: ImportReport): boolean {
  return report.errors.some((error) => !isQuestion(error));
}
