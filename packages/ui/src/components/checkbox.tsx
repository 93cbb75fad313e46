import type { ReactElement } from "react";

import { ChoiceIndicator } from "../internal/fields/choice-indicator";
import { RowLabel } from "../internal/row-label";
import { Pressable, type PressStateProps } from "./pressable";

interface CheckboxProps extends PressStateProps {
  readonly label: string;
  readonly description?: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  ...props
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      {...props}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3 rounded-lg p-1"
    >
      <ChoiceIndicator kind="checkbox" isSelected={isChecked} />
      <RowLabel label={label} description={description} />
    </Pressable>
  );
}
