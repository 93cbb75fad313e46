import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Button } from "@ridgeboard/ui/components/button";
import { Screen } from "@ridgeboard/ui/components/screen";
import { useIsWide } from "@ridgeboard/ui/theme";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { QueryStatus } from "../../api/use-api-query";
import { StaleDataBanner } from "../../components/query-state";
import { WriteButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { usePreferences } from "../../state/use-preferences";
import { SendToQcDialog } from "../job-materials";
import { JobReportDialog } from "../job-report";
import { PunchListSummary, QcHistoryLink } from "../qc";
import { DeleteJobDialog } from "./components/delete-job-dialog";
import { JobHeaderActions } from "./components/job-header-actions";
import { JobHeading } from "./components/job-heading";
import { JobNotices } from "./components/job-notices";
import { JobOverviewCard } from "./components/job-overview-card";
import { JobPlaceholder } from "./components/job-placeholder";
import { JobTabView } from "./components/job-tab-view";
import { openJobEditor } from "./job-navigation";
import { formatJobNumber } from "./job-presentation";
import { useJobDetailController } from "./use-job-detail-controller";
import { useJobQuery } from "./use-job-query";

interface JobDetailScreenProps {
  readonly jobId: string;
  readonly tabKey: string | undefined;
}

export function JobDetailScreen({ jobId, tabKey }: JobDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useJobQuery(jobId);
  if (!query.data)
    return <JobPlaceholder title={t("jobs.detail.title")} jobId={jobId} query={query} />;
  return <JobDetail key={jobId} job={query.data} query={query} tabKey={tabKey} />;
}

interface JobDetailProps {
  readonly job: Job;
  readonly query: QueryStatus;
  readonly tabKey: string | undefined;
}

function JobDetail({ job, query, tabKey }: JobDetailProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const isWide = useIsWide();
  const controller = useJobDetailController(job);
  const nextStepButton = controller.getNextStepButton(job);
  const [isReportDialogOpen, setIsReportDialogOpen] = useState(false);
  const openReportDialog = (): void => setIsReportDialogOpen(true);
  const nextStep =
    job.status === "completed" ? (
      <WriteButton icon="file-text" label={t("jobReport.title")} onPress={openReportDialog} />
    ) : (
      nextStepButton && <Button {...nextStepButton} />
    );

  return (
    <>
      <ScreenHeader
        title={t("jobs.numberedTitle", { number: formatJobNumber(job, locale) })}
        actions={
          <JobHeaderActions
            onShare={() => void controller.shareJob()}
            onEdit={controller.canEdit ? () => openJobEditor(job.id) : undefined}
            onOpenReport={openReportDialog}
            canDelete={controller.canDelete}
            onDelete={() => controller.setIsDeleteDialogOpen(true)}
          />
        }
      />
      <Screen width="full" footer={!isWide && nextStep} onRefresh={controller.refreshJob}>
        <View className="gap-4">
          <StaleDataBanner query={query} />
          <JobNotices job={job} />
          <JobHeading job={job} showsAddress={!isWide} action={isWide && nextStep} />
          <PunchListSummary job={job} />
          <View className={isWide ? "flex-row items-start gap-6" : "gap-2"}>
            <View className={isWide ? "w-1/3 min-w-72 max-w-md gap-2" : "gap-2"}>
              <JobOverviewCard job={job} isWaitingForOthers={nextStepButton === null} />
              {isWide && <QcHistoryLink jobId={job.id} />}
            </View>
            <View className={isWide ? "flex-1" : undefined}>
              <JobTabView job={job} tabKey={tabKey} />
            </View>
          </View>
          {!isWide && <QcHistoryLink jobId={job.id} />}
        </View>
      </Screen>
      {controller.jobToSend && <SendToQcDialog job={job} onClose={controller.closeSendDialog} />}
      {isReportDialogOpen && (
        <JobReportDialog job={job} onClose={() => setIsReportDialogOpen(false)} />
      )}
      {controller.isDeleteDialogOpen && (
        <DeleteJobDialog job={job} onClose={() => controller.setIsDeleteDialogOpen(false)} />
      )}
    </>
  );
}
