import { useId, useState, type ReactElement } from "react";

import { InputBox, type InputProps } from "../internal/fields/input-box";
import { useLabels } from "../internal/labels";
import { Field } from "./field";
import { IconButton } from "./icon-button";

export interface TextFieldProps extends Omit<InputProps, "secureTextEntry"> {
  /** Masks the text and adds a button that reveals it. */
  readonly isPassword?: boolean;
}

/** A labelled text input. It also takes TextInput's props, such as inputMode and autoComplete. */
export function TextField({
  isPassword = false,
  isLabelHidden,
  ...props
}: TextFieldProps): ReactElement {
  const labels = useLabels();
  const messageId = useId();
  const [isRevealed, setIsRevealed] = useState(false);

  const passwordProps: Partial<InputProps> = {
    secureTextEntry: !isRevealed,
    autoCapitalize: "none",
    autoCorrect: false,
    isLtr: true,
    trailing: (
      <IconButton
        icon={isRevealed ? "eye-off" : "eye"}
        label={isRevealed ? labels.hidePassword : labels.showPassword}
        tone="muted"
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field
      label={props.label}
      isLabelHidden={isLabelHidden}
      hint={props.hint}
      error={props.error}
      messageId={messageId}
    >
      <InputBox {...props} {...(isPassword && passwordProps)} messageId={messageId} />
    </Field>
  );
}
