import { isQuestion } from "@ridgeboard/domain/imports/import-errors";
import type { ImportReport } from "@ridgeboard/domain/imports/import-schemas";
import { Banner } from "@ridgeboard/ui/components/banner";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Section } from "@ridgeboard/ui/components/section";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PreviewErrors } from "./preview-errors";
import { PreviewItems } from "./preview-items";

const LIST_NAMES = ["errors", "created", "updated", "skipped"] as const;

type ListName = (typeof LIST_NAMES)[number];

interface ImportPreviewProps {
  readonly report: ImportReport;
  /** The options have changed since `report`. */
  readonly isOutdated: boolean;
}

export function ImportPreview({ report, isOutdated }: ImportPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const [chosenList, setChosenList] = useState<ListName>("errors");
  const { createdCount, updatedCount, unchangedCount, errorCount } = report;
  const rowErrors = report.errors.filter((error) => !isQuestion(error));
  const questionCount = report.errors.length - rowErrors.length;
  const totals = {
    errors: errorCount - questionCount,
    created: createdCount,
    updated: updatedCount,
    skipped: report.skippedCount,
  };
  // An open question holds rows back, so the counts would be too low.
  if (questionCount > 0 && rowErrors.length === 0) return null;

  const listNames = LIST_NAMES.filter((name) => totals[name] > 0);
  const listName = listNames.includes(chosenList) ? chosenList : listNames[0];
  const shownCount = listName ? { ...report, errors: rowErrors }[listName].length : 0;
  const unchangedText = t("imports.preview.unchanged", { count: unchangedCount });
  const isUpToDate = errorCount + createdCount + updatedCount === 0;

  return (
    <View className={isOutdated ? "opacity-50" : undefined} aria-busy={isOutdated}>
      <Section
        title={t("imports.preview.title")}
        description={unchangedCount > 0 && !isUpToDate ? unchangedText : undefined}
      >
        {isUpToDate && (
          <Banner
            tone="success"
            title={t("imports.preview.nothingToImport")}
            message={unchangedText}
          />
        )}
        {listName && (
          <FilterChips
            label={t("imports.preview.title")}
            options={listNames.map((name) => ({
              value: name,
              label: t("imports.preview.tab", {
                label: t(`imports.preview.${name}`),
                total: totals[name],
              }),
            }))}
            value={listName}
            onChange={setChosenList}
          />
        )}
        {listName === "errors" && (
          <>
            <Banner tone="danger" message={t("imports.preview.fixErrors")} />
            <PreviewErrors errors={rowErrors} />
          </>
        )}
        {(listName === "created" || listName === "updated") && (
          <PreviewItems items={report[listName]} />
        )}
        {listName === "skipped" && (
          <>
            <Text variant="caption" tone="muted">
              {t("imports.preview.skippedHint")}
            </Text>
            {report.skipped.map(({ row, text }) => (
              <ListRow key={row} title={text} subtitle={t("imports.preview.row", { row })} />
            ))}
          </>
        )}
        {listName && shownCount < totals[listName] && (
          <Text variant="caption" tone="muted" align="center">
            {t("imports.preview.truncated", { shown: shownCount, total: totals[listName] })}
          </Text>
        )}
      </Section>
    </View>
  );
}
