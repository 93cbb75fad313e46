import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "../theme/colors";
import { Button, type ButtonProps } from "./button";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

export interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  readonly action?: ButtonProps;
  readonly secondaryAction?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon = "inbox",
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="w-full max-w-sm gap-1">
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
    </View>
  );
}
