import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { canMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../forms/submit-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { DraftPage } from "./components/draft-page";
import { JobLinesLoader, type JobLinesProps } from "./components/job-lines-loader";
import { OutdatedBanner } from "./components/outdated-banner";
import { ShortageBanner } from "./components/shortage-banner";
import { useLoadController } from "./use-load-controller";

export function LoadScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t("movements.load.title")} />
      <JobLinesLoader jobId={jobId} isAllowed={canMoveMaterials}>
        {(props) => <LoadEditor {...props} />}
      </JobLinesLoader>
    </>
  );
}

function LoadEditor({ job, jobLines }: JobLinesProps): ReactElement {
  const { t } = useTranslation();
  const controller = useLoadController(job.id, jobLines);
  const { draft, shortLines } = controller;
  const { form, lines } = draft;
  // A load that was saved but not yet confirmed has itself lowered the stock.
  const hasShortage = shortLines.length > 0 && !form.canRetry && !form.isSubmitting;

  function renderNotice(): ReactElement | undefined {
    if (controller.isOutdated) return <OutdatedBanner onUpdate={controller.updateLines} />;
    if (!hasErrorCode(form.error, "net_quantity_changed")) return undefined;
    return <Banner tone="warning" message={t("movements.load.refused")} />;
  }

  return (
    <DraftPage
      job={job}
      draft={draft}
      requiresStock
      costLabel={t("movements.pull.addedCost")}
      cost={controller.cost}
      notice={renderNotice()}
      buttons={
        lines.length > 0 && (
          <>
            {hasShortage && (
              <Button
                variant="secondary"
                label={t("movements.load.acceptAvailable")}
                onPress={controller.acceptAvailable}
              />
            )}
            <SubmitButton form={form} label={t("movements.load.submit", { count: lines.length })} />
          </>
        )
      }
    >
      {hasShortage && <ShortageBanner lines={shortLines} />}
      {lines.length === 0 && (
        <EmptyState
          icon="truck"
          title={t("movements.load.emptyTitle")}
          message={t("movements.load.emptyMessage")}
        />
      )}
    </DraftPage>
  );
}
