import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Button } from "@ridgeboard/ui/components/button";
import { Section } from "@ridgeboard/ui/components/section";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { canPassInBulk, type ReviewRow } from "../review-form";
import type { QcReviewController } from "../use-qc-review-controller";
import { ReviewItemCard } from "./review-item-card";

interface ReviewChecklistProps {
  readonly job: Job;
  readonly controller: QcReviewController;
}

export function ReviewChecklist({ job, controller }: ReviewChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { rows, resultError, setResult, passRemainingItems } = controller;
  const punchListRows = rows.filter((row) => row.previousFailure !== undefined);
  const checklistRows = rows.filter((row) => row.previousFailure === undefined);
  const remainingCount = rows.filter(canPassInBulk).length;

  function renderRow(row: ReviewRow): ReactElement {
    const error = resultError?.itemId === row.itemId ? resultError : undefined;
    return (
      <ReviewItemCard key={row.itemId} job={job} row={row} error={error} onChange={setResult} />
    );
  }

  return (
    <>
      {punchListRows.length > 0 && (
        <Section title={t("qc.previousFailures")}>{punchListRows.map(renderRow)}</Section>
      )}
      {checklistRows.length > 0 && (
        <Section
          title={t("qc.checklist.title")}
          description={t("qc.progress", {
            marked: checklistRows.length - remainingCount,
            total: checklistRows.length,
          })}
        >
          {checklistRows.map(renderRow)}
          {remainingCount > 0 && (
            <Button
              variant="secondary"
              icon="check-circle"
              label={t("qc.passRest", { remaining: remainingCount })}
              onPress={passRemainingItems}
            />
          )}
        </Section>
      )}
    </>
  );
}
