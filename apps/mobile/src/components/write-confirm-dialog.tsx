import { ConfirmDialog, type ConfirmDialogProps } from "@ridgeboard/ui/components/confirm-dialog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isRetryableError } from "../api/network-error";
import { useIsOnline } from "../api/use-is-online";
import { getErrorText } from "../i18n/error-text";

interface WriteConfirmDialogProps extends Omit<
  ConfirmDialogProps,
  "error" | "isBusy" | "isUnavailable"
> {
  /** A useApiMutation with `errorDisplay: "inline"`, which `onConfirm` sends. */
  readonly mutation: { readonly isPending: boolean; readonly error: Error | null };
}

/** Asks before a write, and shows its progress and its failure. */
export function WriteConfirmDialog({
  mutation,
  confirmLabel,
  ...props
}: WriteConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ConfirmDialog
      {...props}
      confirmLabel={isRetryableError(mutation.error) ? t("common.actions.retry") : confirmLabel}
      error={mutation.error ? getErrorText(t, mutation.error) : undefined}
      isBusy={mutation.isPending}
      isUnavailable={!isOnline}
    />
  );
}
