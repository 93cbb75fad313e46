import type { ReactElement } from "react";
import { View } from "react-native";

import { OptionalPressable } from "../internal/optional-pressable";
import { RowLabel } from "../internal/row-label";
import { useHasLargeText } from "../theme/layout";
import { Icon, type IconName } from "./icon";
import type { PressStateProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

interface SettingsRowProps extends PressStateProps {
  readonly title: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly value?: string;
  readonly tone?: "neutral" | "danger";
  readonly onPress?: () => void;
}

/** A row of a SettingsGroup, on a settings page or in a Sheet that lists actions. */
export function SettingsRow({
  title,
  description,
  icon,
  value,
  tone = "neutral",
  ...props
}: SettingsRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const hasChevron = props.onPress !== undefined && tone === "neutral" && !props.isBusy;

  return (
    <OptionalPressable
      {...props}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2 web:focus-visible:rounded-2xl"
    >
      {icon && <Icon name={icon} tone={tone === "danger" ? "danger" : "accent"} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View
          className={`max-w-full grow flex-row ${hasLargeText ? "basis-full" : "basis-[7rem]"}`}
        >
          <RowLabel label={title} description={description} tone={tone} />
        </View>
        {value ? <Text tone="muted">{value}</Text> : null}
      </View>
      {props.isBusy && <Spinner isDecorative />}
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </OptionalPressable>
  );
}
