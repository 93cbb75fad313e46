import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openScreen } from "../../../navigation/open-screen";
import { useUploads } from "../uploads/use-uploads";

/** A failed upload is never resent without a tap, so this keeps it from being forgotten. */
export function UnsentUploadsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const failedUploads = useUploads(({ status }) => status === "failed");
  const jobId = failedUploads[0]?.jobId;
  if (!jobId) return null;

  return (
    <Banner
      tone="warning"
      icon="upload-cloud"
      message={t("documents.uploads.unsent", { count: failedUploads.length })}
      action={{
        label: t("documents.uploads.showUnsent"),
        onPress: () => openScreen(`/jobs/${jobId}?tab=documents`),
      }}
    />
  );
}
