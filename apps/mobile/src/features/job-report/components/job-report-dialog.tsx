import { localeSchema } from "@ridgeboard/domain/accounts/preferences";
import {
  jobReportRoutes,
  type ReportCopy,
  reportCopySchema,
} from "@ridgeboard/domain/job-report/job-report-routes";
import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { Dialog } from "@ridgeboard/ui/components/dialog";
import { RadioGroup } from "@ridgeboard/ui/components/radio-group";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFileDownload } from "../../../api/use-file-download";
import { ErrorBanner } from "../../../components/error-banner";
import { WriteButton } from "../../../components/write-button";
import { usePreferences } from "../../../state/use-preferences";

interface JobReportDialogProps {
  readonly job: JobSummary;
  readonly onClose: () => void;
}

export function JobReportDialog({ job, onClose }: JobReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { downloadFile, isBusy, error } = useFileDownload({ errorDisplay: "inline" });
  // The default is the copy that is safe to send to anyone.
  const [copy, setCopy] = useState<ReportCopy>("customer");
  const [locale, setLocale] = useState(preferences.locale);

  async function downloadReport(): Promise<void> {
    const copyName = t(`jobReport.copies.${copy}`, { lng: locale });
    const isSaved = await downloadFile(
      jobReportRoutes.getJobReport,
      { params: { id: job.id }, query: { copy, locale } },
      `${job.number} ${copyName} - ${job.title}.pdf`,
    );
    if (isSaved) onClose();
  }

  return (
    <Dialog
      title={t("jobReport.title")}
      subtitle={job.title}
      isBusy={isBusy}
      onClose={onClose}
      footer={
        <WriteButton
          icon="file-text"
          label={t("common.actions.createPdf")}
          isBusy={isBusy}
          onPress={() => void downloadReport()}
        />
      }
    >
      <ErrorBanner error={error} />
      <RadioGroup
        label={t("jobReport.copy")}
        options={reportCopySchema.options.map((value) => ({
          value,
          label: t(`jobReport.copies.${value}`),
          description: t(`jobReport.copyHints.${value}`),
        }))}
        value={copy}
        onChange={setCopy}
      />
      <RadioGroup
        label={t("settings.language")}
        options={localeSchema.options.map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={locale}
        onChange={setLocale}
      />
    </Dialog>
  );
}
