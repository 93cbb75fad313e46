import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDialog } from "../../../forms/form-dialog";
import { FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";
import { PhotoTagChips } from "./photo-tag-chips";

interface PhotoDetailsDialogProps {
  readonly photo: JobDocument;
  readonly onClose: () => void;
}

export function PhotoDetailsDialog({ photo, onClose }: PhotoDetailsDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(documentRoutes.updateDocument, {
    defaultValues: { tag: photo.tag, caption: photo.caption },
    toInput: (body) => ({ params: { id: photo.jobId, documentId: photo.id }, body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("documents.details.saved") });
      onClose();
    },
  });
  const { field: tagField } = useController({ control: form.control, name: "tag" });

  return (
    <FormDialog form={form} title={t("documents.details.title")} onClose={onClose}>
      <PhotoTagChips
        label={t("documents.details.tag")}
        value={tagField.value}
        onChange={tagField.onChange}
      />
      <FormTextField form={form} name="caption" label={t("documents.details.caption")} />
    </FormDialog>
  );
}
