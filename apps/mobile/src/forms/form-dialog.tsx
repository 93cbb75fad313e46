import { Button } from "@ridgeboard/ui/components/button";
import { Dialog, type DialogProps } from "@ridgeboard/ui/components/dialog";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardDialog } from "./discard-dialog";
import { FormErrorBanner } from "./form-error-banner";
import { SubmitButton } from "./submit-button";
import type { FormStatus } from "./use-schema-form";

interface FormDialogProps extends Pick<
  DialogProps,
  "title" | "subtitle" | "size" | "children" | "onClose"
> {
  readonly form: FormStatus;
  /** Defaults to "Save". */
  readonly submitLabel?: string;
  readonly isDestructive?: boolean;
}

/** A form's dialog, which asks before it discards input. Mount it only while it is open. */
export function FormDialog({
  form,
  submitLabel,
  isDestructive = false,
  onClose,
  children,
  ...props
}: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (form.isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <Dialog
        {...props}
        isBusy={form.isSubmitting}
        onClose={requestClose}
        footer={
          <>
            <Button
              variant="secondary"
              label={t("common.actions.cancel")}
              isDisabled={form.isSubmitting}
              onPress={requestClose}
            />
            <SubmitButton
              form={form}
              variant={isDestructive ? "danger" : "primary"}
              label={submitLabel ?? t("common.actions.save")}
            />
          </>
        }
      >
        {children}
        <FormErrorBanner form={form} />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
