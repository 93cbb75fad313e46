import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { canAttachToJob } from "@ridgeboard/domain/jobs/job-rules";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useIsWide } from "@ridgeboard/ui/theme";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { WriteButton } from "../../../components/write-button";
import { FormDialog } from "../../../forms/form-dialog";
import { FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";
import { useViewer } from "../../../state/use-session";

export function AddNoteButton({ job }: { readonly job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const viewer = useViewer();
  const isWide = useIsWide();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!canAttachToJob(viewer, job)) return null;

  return (
    <>
      <WriteButton
        variant="secondary"
        icon="message-square"
        label={t("documents.notes.add")}
        className={isWide ? "self-start" : undefined}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <NoteDialog jobId={job.id} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

interface NoteDialogProps {
  readonly jobId: string;
  readonly onClose: () => void;
}

function NoteDialog({ jobId, onClose }: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(documentRoutes.addNote, {
    defaultValues: { text: "" },
    toInput: (body) => ({ params: { id: jobId }, body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("documents.notes.added") });
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t("documents.notes.add")} onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label={t("documents.notes.text")}
        hint={t("documents.notes.hint")}
        isMultiline
        autoFocus
      />
    </FormDialog>
  );
}
