import {
  getColumnLetter,
  IMPORT_FIELDS,
  type ImportField,
  parseColumnMapping,
  serializeColumnMapping,
} from "@ridgeboard/domain/imports/import-rules";
import type { ImportLayout } from "@ridgeboard/domain/imports/import-schemas";
import { Button } from "@ridgeboard/ui/components/button";
import { Card } from "@ridgeboard/ui/components/card";
import { Checkbox } from "@ridgeboard/ui/components/checkbox";
import { Section } from "@ridgeboard/ui/components/section";
import { SelectField } from "@ridgeboard/ui/components/select-field";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getFieldErrorText } from "../../../i18n/error-text";
import { useFormat } from "../../../i18n/use-format";
import type { QuestionProps } from "../import-questions";

const NO_COLUMN = "none";

type Column = ImportLayout["columns"][number];

export function ColumnMappingCard({ controller, report }: QuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { isolateText } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { kind, options, changeOptions } = controller;
  const { columns, isHeaderRecognized } = report.layout;
  if (columns.length === 0) return null;

  const overrides = parseColumnMapping(options.columns);
  const questions = report.errors.filter(
    ({ code }) => code === "column_required" || code === "column_ambiguous",
  );
  const ignoredColumns = columns.filter((column) => !column.field);

  function getTitle({ title, index }: Column): string {
    return title || t("imports.columns.untitled", { letter: getColumnLetter(index) });
  }

  function joinTitles(listedColumns: readonly Column[]): string {
    return listedColumns.map((column) => isolateText(getTitle(column))).join(t("common.separator"));
  }

  function getSelectedColumn(field: ImportField): string {
    const matchedIndex = columns.find((column) => column.field === field)?.index;
    return String((field in overrides ? overrides[field] : matchedIndex) ?? NO_COLUMN);
  }

  function selectColumn(field: ImportField, value: string): void {
    const index = value === NO_COLUMN ? null : Number(value);
    const otherEntries = Object.entries(overrides).filter(
      ([, otherIndex]) => otherIndex === null || otherIndex !== index,
    );
    setIsEditing(true);
    changeOptions({
      columns: serializeColumnMapping({ ...Object.fromEntries(otherEntries), [field]: index }),
    });
  }

  if (!isEditing && isHeaderRecognized && questions.length === 0) {
    return (
      <Section
        title={t("imports.columns.title")}
        action={
          <Button
            variant="ghost"
            size="compact"
            label={t("imports.columns.change")}
            onPress={() => setIsEditing(true)}
          />
        }
      >
        <Text variant="caption" tone="muted">
          {t("imports.columns.read", { titles: joinTitles(columns.filter(({ field }) => field)) })}
        </Text>
        {ignoredColumns.length > 0 && (
          <Text variant="caption" tone="warning">
            {t("imports.columns.ignored", { titles: joinTitles(ignoredColumns) })}
          </Text>
        )}
      </Section>
    );
  }

  const columnOptions = [
    ...columns.map((column) => ({
      value: String(column.index),
      label: getTitle(column),
      description: column.sample,
    })),
    { value: NO_COLUMN, label: t("imports.columns.none") },
  ];
  return (
    <Section title={t("imports.columns.title")}>
      <Card className="gap-4">
        {!isHeaderRecognized && (
          <Checkbox
            label={t("imports.columns.hasHeader")}
            isChecked={options.hasHeader ?? true}
            onChange={(hasHeader) => changeOptions({ hasHeader })}
          />
        )}
        {IMPORT_FIELDS[kind].map((field) => {
          const question = questions.find((candidate) => candidate.field === field);
          return (
            <SelectField
              key={field}
              label={t(`imports.fields.${field}`)}
              error={question && getFieldErrorText(t, question)}
              options={columnOptions}
              value={getSelectedColumn(field)}
              onChange={(value) => selectColumn(field, value)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
