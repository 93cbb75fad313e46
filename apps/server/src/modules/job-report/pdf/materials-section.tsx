import { View } from "@react-pdf/renderer";
import { compareDecimals, sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import { inflectUnit } from "@ridgeboard/locales/inflect-unit";
import type { ReactElement } from "react";

import { COLORS, TONES } from "../../../platform/pdf/pdf-theme";
import { Row, type Style } from "../../../platform/pdf/row";
import { type Column, Table } from "../../../platform/pdf/table";
import { Text } from "../../../platform/pdf/text";
import type { CustomerLine, OfficeLine, OfficeMaterials } from "../job-report";
import { SectionTitle } from "./report-components";
import type { ReportFormat, ReportProps } from "./report-format";

const TOTAL_ROW_STYLE: Style = {
  justifyContent: "space-between",
  paddingHorizontal: 8,
  paddingVertical: 6,
};

export function MaterialsSection({ report, format }: ReportProps): ReactElement {
  return (
    <>
      <SectionTitle>{format.t("jobReport.pdf.materials")}</SectionTitle>
      <MaterialsTable report={report} format={format} />
      {"cost" in report.materials && <CostTotals materials={report.materials} format={format} />}
    </>
  );
}

function MaterialsTable({ report: { materials }, format }: ReportProps): ReactElement {
  const { t, formatQuantity, formatMoney } = format;
  if (materials.items.length === 0) {
    return <Text color={COLORS.muted}>{t("jobReport.pdf.noMaterials")}</Text>;
  }

  const itemColumns: Column<CustomerLine>[] = [
    { title: t("movements.log.material"), flex: 11, getText: (line) => line.materialName },
    { title: t("inventory.sku"), flex: 6, getText: (line) => line.sku },
  ];
  const usageColumns: Column<CustomerLine>[] = [
    {
      title: t("jobReport.pdf.used"),
      flex: 4,
      align: "end",
      getText: (line) => formatQuantity(line.netQuantity),
    },
    {
      title: t("inventory.unit"),
      flex: 3,
      getText: (line) => inflectUnit(line.unit, line.netQuantity),
    },
  ];
  if (!("cost" in materials)) {
    return <Table columns={[...itemColumns, ...usageColumns]} items={materials.items} />;
  }

  const officeColumns: Column<OfficeLine>[] = [
    ...itemColumns,
    { title: t("common.fields.warehouse"), flex: 6, getText: (line) => line.warehouseName },
    {
      title: t("jobReport.pdf.planned"),
      flex: 4,
      align: "end",
      getText: (line) =>
        line.plannedQuantity === null ? "–" : formatQuantity(line.plannedQuantity),
    },
    ...usageColumns,
    {
      title: t("jobs.fields.cost"),
      flex: 6,
      align: "end",
      getText: (line) => formatMoney(line.cost),
    },
  ];
  return <Table columns={officeColumns} items={materials.items} />;
}

interface CostTotalsProps {
  readonly materials: OfficeMaterials;
  readonly format: ReportFormat;
}

function CostTotals({ materials, format: { t, formatMoney } }: CostTotalsProps): ReactElement {
  const { items, cost, plannedCost } = materials;
  const hasRoundingDifference =
    compareDecimals(sumDecimals(items.map((line) => line.cost)), cost) !== 0;
  return (
    <View wrap={false} style={{ marginTop: 6 }}>
      {plannedCost !== null && (
        <Row style={TOTAL_ROW_STYLE}>
          <Text color={COLORS.muted}>{t("movements.plan.cost")}</Text>
          <Text color={COLORS.muted}>{formatMoney(plannedCost)}</Text>
        </Row>
      )}
      <Row
        style={{
          ...TOTAL_ROW_STYLE,
          backgroundColor: TONES.accent.backgroundColor,
          borderRadius: 4,
        }}
      >
        <Text font="title" size={11}>
          {t("jobReport.pdf.totalCost")}
        </Text>
        <Text font="title" size={11}>
          {formatMoney(cost)}
        </Text>
      </Row>
      {hasRoundingDifference && (
        <Text size={8} color={COLORS.muted} style={{ marginTop: 4 }}>
          {t("jobReport.pdf.roundingNote")}
        </Text>
      )}
    </View>
  );
}
