import { QC_DECISION_TONES } from "@ridgeboard/domain/qc/qc-tones";
import { Fragment, type ReactElement } from "react";

import { COLORS } from "../../../platform/pdf/pdf-theme";
import { Text } from "../../../platform/pdf/text";
import { ChecklistResult } from "./checklist-result";
import { Badge, EntryHeader, Paragraphs, SectionTitle } from "./report-components";
import type { ReportProps } from "./report-format";

export function ReviewsSection({ report, format }: ReportProps): ReactElement {
  const { reviews } = report;
  const { t } = format;
  return (
    <>
      <SectionTitle>{t("qc.history.title")}</SectionTitle>
      {reviews.length === 0 && <Text color={COLORS.muted}>{t("jobReport.pdf.noReviews")}</Text>}
      {reviews.map((review) => (
        <Fragment key={review.id}>
          <EntryHeader
            badge={
              <Badge
                tone={QC_DECISION_TONES[review.decision]}
                label={t(`qc.decisions.${review.decision}`)}
              />
            }
            authorName={review.reviewerName}
            time={format.formatDateTime(review.at)}
          />
          <Paragraphs text={review.notes} />
          {review.results.map((result) => (
            <ChecklistResult key={result.id} result={result} report={report} format={format} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
