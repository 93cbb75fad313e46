import { DEFAULT_PHOTO_TAGS } from "@ridgeboard/domain/documents/document-rules";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DraftAttachments } from "../../documents";
import type { WizardStepProps } from "../wizard-step-props";

export function DocumentsStep({ job, attachments }: WizardStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DraftAttachments draft={attachments} tag={DEFAULT_PHOTO_TAGS[job?.status ?? "created"]} />
      {job && job.documentIds.length > 0 && (
        <Text tone="muted">{t("jobs.wizard.documents.existingKept")}</Text>
      )}
    </>
  );
}
