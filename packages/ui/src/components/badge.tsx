import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TINT_CLASSES } from "../internal/tones";
import type { Tone } from "../theme/colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const getBadgeClasses = tva({
  base: "min-h-6 shrink flex-row items-center gap-1 rounded-xl px-2.5",
  variants: { tone: TINT_CLASSES },
});

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  // The outer row stops the badge from stretching inside a column.
  return (
    <View className="max-w-full flex-row items-center">
      <View className={getBadgeClasses({ tone })}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
