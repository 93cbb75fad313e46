import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TINT_CLASSES } from "../internal/tones";
import { useAnnouncement } from "../internal/use-announcement";
import type { Tone } from "../theme/colors";
import { useHasLargeText } from "../theme/layout";
import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const DEFAULT_ICONS: Readonly<Record<Tone, IconName>> = {
  neutral: "info",
  accent: "info",
  success: "check-circle",
  warning: "alert-triangle",
  danger: "alert-circle",
};

const getBannerClasses = tva({
  base: "w-full flex-row flex-wrap items-center justify-end rounded-lg p-1",
  variants: { tone: TINT_CLASSES },
});

export interface BannerProps {
  readonly message: string;
  readonly title?: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly action?: ButtonProps;
}

/** A tinted message that screen readers announce when it appears. */
export function Banner({
  message,
  title,
  tone = "accent",
  icon,
  action,
}: BannerProps): ReactElement {
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);

  return (
    <View role="alert" className={getBannerClasses({ tone })}>
      <View
        className={`max-w-full grow flex-row items-center gap-3 p-2 ${hasLargeText ? "basis-full" : "basis-[13.5rem]"}`}
      >
        <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
        <View className="flex-1">
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </View>
      </View>
      {action && <Button variant="ghost" size="compact" className="min-w-12 grow-0" {...action} />}
    </View>
  );
}
