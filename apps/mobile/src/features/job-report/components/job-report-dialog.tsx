import {
  jobReportRoutes,
  type ReportCopy,
  reportCopySchema,
} from "@ridgeboard/domain/job-report/job-report-routes";
import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { RadioGroup } from "@ridgeboard/ui/components/radio-group";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FileDownload } from "../../../api/use-file-download";
import { CreatePdfDialog } from "../../../components/create-pdf-dialog";
import { listLanguageOptions } from "../../../i18n/language-options";
import { usePreferences } from "../../../state/use-preferences";

interface JobReportDialogProps {
  readonly job: JobSummary;
  readonly onClose: () => void;
}

export function JobReportDialog({ job, onClose }: JobReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  // The default is the copy that is safe to send to anyone.
  const [copy, setCopy] = useState<ReportCopy>("customer");
  const [locale, setLocale] = useState(preferences.locale);

  function downloadReport(downloadFile: FileDownload["downloadFile"]): Promise<boolean> {
    const copyName = t(`jobReport.copies.${copy}`, { lng: locale });
    return downloadFile(
      jobReportRoutes.getJobReport,
      { params: { id: job.id }, query: { copy, locale } },
      `${job.number} ${copyName} - ${job.title}.pdf`,
    );
  }

  return (
    <CreatePdfDialog
      title={t("jobReport.title")}
      subtitle={job.title}
      onCreate={downloadReport}
      onClose={onClose}
    >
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
        options={listLanguageOptions(t)}
        value={locale}
        onChange={setLocale}
      />
    </CreatePdfDialog>
  );
}
