import { Dialog } from "@ridgeboard/ui/components/dialog";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type FileDownload, useFileDownload } from "../api/use-file-download";
import { ErrorBanner } from "./error-banner";
import { WriteButton } from "./write-button";

interface CreatePdfDialogProps {
  readonly title: string;
  readonly subtitle: string;
  /** Requests the PDF with `downloadFile`. The dialog closes when this resolves to true. */
  readonly onCreate: (downloadFile: FileDownload["downloadFile"]) => Promise<boolean>;
  readonly onClose: () => void;
  /** The PDF's options. */
  readonly children: ReactNode;
}

export function CreatePdfDialog({
  title,
  subtitle,
  onCreate,
  onClose,
  children,
}: CreatePdfDialogProps): ReactElement {
  const { t } = useTranslation();
  const { downloadFile, isBusy, error } = useFileDownload({ errorDisplay: "inline" });

  async function createPdf(): Promise<void> {
    if (await onCreate(downloadFile)) onClose();
  }

  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      isBusy={isBusy}
      onClose={onClose}
      footer={
        <WriteButton
          icon="file-text"
          label={t("common.actions.createPdf")}
          isBusy={isBusy}
          onPress={() => void createPdf()}
        />
      }
    >
      <ErrorBanner error={error} />
      {children}
    </Dialog>
  );
}
