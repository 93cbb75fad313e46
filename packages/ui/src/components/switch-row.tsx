import type { ReactElement } from "react";

import { RowLabel } from "../internal/row-label";
import { SwitchIndicator } from "../internal/switch-indicator";
import { Icon, type IconName } from "./icon";
import { Pressable, type PressStateProps } from "./pressable";

interface SwitchRowProps extends PressStateProps {
  readonly title: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

/** An on-or-off row of a SettingsGroup. */
export function SwitchRow({
  title,
  description,
  icon,
  isChecked,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      {...props}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2 web:focus-visible:rounded-2xl"
    >
      {icon && <Icon name={icon} tone="accent" />}
      <RowLabel label={title} description={description} />
      <SwitchIndicator isChecked={isChecked} />
    </Pressable>
  );
}
