import type { ReactElement } from "react";

import { useLabels } from "../internal/labels";
import { Banner } from "./banner";
import { Button } from "./button";
import { Dialog, type DialogProps } from "./dialog";
import { Text } from "./text";

export interface ConfirmDialogProps extends Pick<
  DialogProps,
  "children" | "isBusy" | "isOpen" | "onClose" | "title"
> {
  /** Names the item and the consequence. */
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  /** Dims the confirm button, which still calls `onConfirm`. */
  readonly isUnavailable?: boolean;
  /** Why the last attempt failed. */
  readonly error?: string;
  readonly onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isUnavailable,
  error,
  onConfirm,
  children,
  ...props
}: ConfirmDialogProps): ReactElement {
  const labels = useLabels();

  return (
    <Dialog
      {...props}
      footer={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? labels.cancel}
            isDisabled={props.isBusy}
            onPress={props.onClose}
          />
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            isBusy={props.isBusy}
            isUnavailable={isUnavailable}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Dialog>
  );
}
