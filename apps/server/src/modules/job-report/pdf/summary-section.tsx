import { View } from "@react-pdf/renderer";
import { JOB_STATUS_TONES } from "@ridgeboard/domain/jobs/job-status-tones";
import type { ReactElement } from "react";

import { Grid } from "../../../platform/pdf/grid";
import { COLORS } from "../../../platform/pdf/pdf-theme";
import { Row } from "../../../platform/pdf/row";
import { Text } from "../../../platform/pdf/text";
import { Badge, SectionTitle } from "./report-components";
import type { ReportProps } from "./report-format";

export function SummarySection({
  report,
  format,
  title,
}: ReportProps & { readonly title: string }): ReactElement {
  const { job } = report;
  const { t, formatDate } = format;
  const facts = [
    { label: t("jobReport.pdf.customer"), value: job.customerName },
    { label: t("jobs.fields.address"), value: job.address },
    { label: t("jobs.fields.customerPhone"), value: job.customerPhone },
    { label: t("jobs.fields.plannedStart"), value: format.formatCalendarDate(job.plannedStart) },
    { label: t("jobReport.pdf.started"), value: job.startedAt && formatDate(job.startedAt) },
    { label: t("jobReport.pdf.completed"), value: job.completedAt && formatDate(job.completedAt) },
  ];

  return (
    <>
      <Row
        style={{
          gap: 24,
          alignItems: "center",
          paddingBottom: 10,
          borderBottom: `2 solid ${COLORS.accent}`,
        }}
      >
        <Text font="title" size={15} color={COLORS.accent} style={{ flex: 1 }}>
          {job.companyName}
        </Text>
        <View style={{ width: 140 }}>
          <Text font="strong" align="end">
            {title}
          </Text>
          <Text size={9} color={COLORS.muted} align="end">
            {formatDate(report.generatedAt)}
          </Text>
        </View>
      </Row>
      <Row style={{ gap: 16, alignItems: "center", marginTop: 20, marginBottom: 14 }}>
        <Text font="title" size={20} style={{ flex: 1 }}>
          {job.title}
        </Text>
        <Badge tone={JOB_STATUS_TONES[job.status]} label={t(`jobs.statuses.${job.status}`)} />
      </Row>
      <View
        style={{ backgroundColor: COLORS.surface, borderRadius: 10, padding: 14, paddingBottom: 4 }}
      >
        <Grid
          items={facts}
          rowGap={10}
          renderItem={({ label, value }) => (
            <>
              <Text size={8.5} color={COLORS.muted}>
                {label}
              </Text>
              <Text font="strong">{value || "–"}</Text>
            </>
          )}
        />
      </View>
      <Grid
        heading={<SectionTitle>{t("jobs.fields.memberIds")}</SectionTitle>}
        items={job.memberNames}
        rowGap={2}
        renderItem={(name) => <Text>{name}</Text>}
      />
    </>
  );
}
