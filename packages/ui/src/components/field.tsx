import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "../internal/use-announcement";
import { Text } from "./text";

export interface FieldTextProps {
  readonly label: string;
  /** Keeps the label for screen readers only, where the surrounding row already names the field. */
  readonly isLabelHidden?: boolean;
  readonly hint?: string;
  /** Replaces the hint. */
  readonly error?: string;
}

interface FieldProps extends FieldTextProps {
  /** The id of the hint or error, for the control's aria-describedby. */
  readonly messageId?: string;
  readonly children: ReactNode;
}

/** The label, hint and error around a control, such as a signature pad or a group of choices. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  messageId,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View className="gap-1">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text id={messageId} role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
