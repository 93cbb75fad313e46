import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { FieldError } from "@ridgeboard/domain/errors/field-errors";
import type { TFunction } from "i18next";

import { NetworkError } from "../api/network-error";
import { ReplayError } from "../api/replay-error";

/** The sentence that users see for any thrown value. Never the exception's own message. */
export function getErrorText(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) return getFieldErrorText(t, error);
  if (error instanceof NetworkError) return t(`common.networkErrors.${error.kind}`);
  if (error instanceof ReplayError) return t("common.replay.formNotice");
  return t("common.unexpectedError");
}

export function getFieldErrorText(t: TFunction, { code, values }: FieldError): string {
  // A plain string key, because the values to interpolate differ from code to code.
  const key: string = `errors.${code}`;
  return t(key, { ...values, defaultValue: t("common.unexpectedError") });
}
