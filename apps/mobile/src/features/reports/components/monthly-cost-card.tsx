import { isZero } from "@ridgeboard/domain/numbers/decimal";
import { formatMonth, formatMonthName, formatYear } from "@ridgeboard/locales/format-date";
import { getCurrencyName } from "@ridgeboard/locales/region-names";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { usePreferences } from "../../../state/use-preferences";
import { useCompany } from "../../../state/use-session";
import { ColumnChart, type ColumnFigure } from "../charts/column-chart";
import { clipMonthToRange, describeRange } from "../range-presets";
import { openReportMovements } from "../report-navigation";
import { FigureTable } from "./figure-table";
import { CardMessage, type RangedOverviewProps, ReportCard } from "./report-card";

export function MonthlyCostCard({ overview, range }: RangedOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { currency } = useCompany();
  const { formatMoney, formatInteger, formatCalendarDate } = useFormat();
  const [isTable, setIsTable] = useState(false);
  const heading = {
    title: t("reports.months.title"),
    description: [
      describeRange(t, range, formatCalendarDate),
      getCurrencyName(currency, locale),
    ].join(t("common.separator")),
  };

  if (overview.costByMonth.every(({ cost }) => isZero(cost))) {
    return (
      <ReportCard {...heading}>
        <CardMessage message={t("reports.noMaterialCost")} />
      </ReportCard>
    );
  }

  const figures = overview.costByMonth.map(({ month, cost }): ColumnFigure => ({
    key: month,
    label: formatMonth(month, locale),
    axisLabel: formatMonthName(month, locale),
    axisGroup: formatYear(month, locale),
    text: formatMoney(cost),
    shortText: formatInteger(Math.round(Number(cost))),
    magnitude: Number(cost),
    onPress: () => openReportMovements(clipMonthToRange(month, range)),
  }));

  return (
    <ReportCard
      {...heading}
      action={
        <IconButton
          variant="secondary"
          icon={isTable ? "bar-chart-2" : "list"}
          label={t(isTable ? "reports.months.showChart" : "reports.months.showTable")}
          onPress={() => setIsTable(!isTable)}
        />
      }
    >
      {isTable ? (
        <>
          <FigureTable figures={figures} />
          <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-border pe-6 pt-4">
            <Text variant="strong">{t("reports.months.total")}</Text>
            <Text variant="strong" isTabular>
              {formatMoney(overview.overallCost)}
            </Text>
          </View>
        </>
      ) : (
        <ColumnChart key={figures.map(({ key }) => key).join()} figures={figures} />
      )}
    </ReportCard>
  );
}
