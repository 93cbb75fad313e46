import { Page, Text, View } from "@react-pdf/renderer";
import { getDefaultPaperSize } from "@ridgeboard/domain/printing/paper-size";
import { getTextDirection } from "@ridgeboard/locales/text-direction";
import type { ReactElement } from "react";

import { COLORS, PAGE_SIZES } from "../../../platform/pdf/pdf-theme";
import { renderPdf } from "../../../platform/pdf/render-pdf";
import { getTextStyle } from "../../../platform/pdf/text";
import type { JobReport } from "../job-report";
import { MaterialsSection } from "./materials-section";
import { NotesSection } from "./notes-section";
import { PhotosSection } from "./photos-section";
import { createReportFormat, type ReportProps } from "./report-format";
import { ReviewsSection } from "./reviews-section";
import { SummarySection } from "./summary-section";

export function renderJobReport(report: JobReport): Promise<Uint8Array> {
  const format = createReportFormat(report);
  const props = { report, format };
  const title = format.t("jobReport.numberedTitle", {
    number: format.formatJobNumber(report.job.number),
  });

  return renderPdf(
    { title, locale: report.locale },
    <Page
      size={PAGE_SIZES[getDefaultPaperSize(report.currency)]}
      style={{ paddingTop: 40, paddingHorizontal: 40, paddingBottom: 28 }}
      layout={({ children, pageNumber = 1, totalPages = 1 }) => (
        <>
          <View style={{ flex: 1 }}>{children}</View>
          <PageFooter {...props} title={title} pageNumber={pageNumber} pageCount={totalPages} />
        </>
      )}
    >
      <SummarySection {...props} title={title} />
      <MaterialsSection {...props} />
      <ReviewsSection {...props} />
      <NotesSection {...props} />
      <PhotosSection {...props} />
    </Page>,
  );
}

interface PageFooterProps extends ReportProps {
  readonly title: string;
  readonly pageNumber: number;
  readonly pageCount: number;
}

/** A page layout cannot use hooks, which rules out the shared Row and Text. */
function PageFooter({
  report,
  format,
  title,
  pageNumber,
  pageCount,
}: PageFooterProps): ReactElement {
  const parts = [
    title,
    format.t(`jobReport.copies.${report.copy}`),
    format.t("jobReport.pdf.page", { pageNumber, pageCount }),
  ];
  const flexDirection = getTextDirection(report.locale) === "rtl" ? "row-reverse" : "row";
  return (
    <View style={{ flexDirection, marginTop: 16, justifyContent: "space-between" }}>
      {parts.map((part) => (
        <Text
          key={part}
          style={[getTextStyle(part, { size: 8, color: COLORS.muted }), { textAlign: "left" }]}
        >
          {part}
        </Text>
      ))}
    </View>
  );
}
