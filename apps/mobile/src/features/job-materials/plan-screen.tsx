import { canEditPlan } from "@ridgeboard/domain/movements/movement-rules";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../forms/submit-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { CopyPlanSheet } from "./components/copy-plan-sheet";
import { DraftPage } from "./components/draft-page";
import { JobLinesLoader, type JobLinesProps } from "./components/job-lines-loader";
import { usePlanController } from "./use-plan-controller";

export function PlanScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t("movements.plan.title")} />
      <JobLinesLoader jobId={jobId} isAllowed={canEditPlan}>
        {(props) => <PlanEditor {...props} />}
      </JobLinesLoader>
    </>
  );
}

function PlanEditor({ job, jobLines }: JobLinesProps): ReactElement {
  const { t } = useTranslation();
  const controller = usePlanController(job, jobLines);
  const { draft, hasConflict } = controller;
  const [isCopying, setIsCopying] = useState(false);

  const conflictButtons = (
    <>
      <Button
        variant="secondary"
        label={t("movements.plan.takeSaved")}
        onPress={controller.takeSavedPlan}
      />
      <Button label={t("movements.plan.keepOwn")} onPress={controller.keepOwnPlan} />
    </>
  );

  return (
    <>
      <DraftPage
        job={job}
        draft={draft}
        costLabel={t("movements.plan.cost")}
        cost={controller.cost}
        notice={
          hasConflict ? <Banner tone="warning" message={t("errors.plan_changed")} /> : undefined
        }
        buttons={
          hasConflict ? (
            conflictButtons
          ) : (
            <SubmitButton form={draft.form} label={t("movements.plan.save")} />
          )
        }
        listAction={
          <Button
            variant="ghost"
            icon="copy"
            label={t("movements.plan.copy")}
            isDisabled={draft.form.isSubmitting}
            onPress={() => setIsCopying(true)}
          />
        }
      >
        {draft.lines.length === 0 && (
          <EmptyState
            icon="clipboard"
            title={t("movements.plan.emptyTitle")}
            message={t("movements.plan.emptyMessage")}
          />
        )}
      </DraftPage>
      {isCopying && (
        <CopyPlanSheet
          jobId={job.id}
          onCopy={controller.copyLines}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
