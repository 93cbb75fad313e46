import { IMPORT_ENCODINGS } from "@ridgeboard/domain/imports/import-rules";
import { RadioGroup } from "@ridgeboard/ui/components/radio-group";
import { SelectField } from "@ridgeboard/ui/components/select-field";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findQuestion, getQuestionText, type QuestionProps } from "../import-questions";

/** How to read the file. A field appears when the file raises it, and stays once it is answered. */
export function FileQuestions({ controller, report }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { options, changeOptions } = controller;
  const { sheets, sheet } = report.layout;
  const encodingPrompt = getQuestionText(t, report, "encoding_required");

  return (
    <>
      {Boolean(encodingPrompt ?? options.encoding) && (
        <SelectField
          label={t("imports.options.encoding")}
          placeholder={t("imports.options.choose")}
          hint={t("imports.options.encodingHint")}
          error={encodingPrompt}
          options={IMPORT_ENCODINGS.map((value) => ({
            value,
            label: t(`imports.options.encodings.${value}`),
          }))}
          value={options.encoding}
          onChange={(encoding) => changeOptions({ encoding })}
        />
      )}
      {sheets.length > 1 && (
        <SelectField
          label={t("imports.options.sheet")}
          placeholder={t("imports.options.choose")}
          error={getQuestionText(t, report, "sheet_required")}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={options.sheet ?? sheet}
          onChange={(name) =>
            changeOptions({
              sheet: name,
              columns: undefined,
              hasHeader: undefined,
              decimalMark: undefined,
            })
          }
        />
      )}
      <DecimalMarkQuestion controller={controller} report={report} />
    </>
  );
}

function DecimalMarkQuestion({ controller, report }: QuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { options, changeOptions } = controller;
  const question = findQuestion(report, "decimal_mark_required");
  if (!question && !options.decimalMark) return null;
  const { withPoint, withComma } = question?.values ?? {};

  return (
    <RadioGroup
      label={
        question
          ? t("imports.options.decimalQuestion", {
              row: question.row,
              value: question.value,
              withPoint,
              withComma,
            })
          : t("imports.options.decimalMark")
      }
      options={[
        {
          value: ".",
          label: t("imports.options.decimalPoint"),
          description: question && t("imports.options.decimalResult", { value: withPoint }),
        },
        {
          value: ",",
          label: t("imports.options.decimalComma"),
          description: question && t("imports.options.decimalResult", { value: withComma }),
        },
      ]}
      value={options.decimalMark}
      onChange={(decimalMark) => changeOptions({ decimalMark })}
    />
  );
}
