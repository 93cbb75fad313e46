import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getInitials } from "../internal/initials";
import { TINT_CLASSES } from "../internal/tones";
import type { Tone } from "../theme/colors";
import { Text } from "./text";

const TEXT_VARIANTS = { small: "badge", medium: "label", large: "heading" } as const;

const getAvatarClasses = tva({
  base: "items-center justify-center rounded-full",
  variants: { tone: TINT_CLASSES, size: { small: "size-8", medium: "size-10", large: "size-16" } },
});

interface AvatarProps {
  readonly name: string;
  readonly size?: keyof typeof TEXT_VARIANTS;
  readonly tone?: Tone;
}

/** Initials in a circle. It is decorative, so show the name beside it. */
export function Avatar({ name, size = "medium", tone = "accent" }: AvatarProps): ReactElement {
  return (
    <View aria-hidden className={getAvatarClasses({ size, tone })}>
      <Text
        role="none"
        variant={TEXT_VARIANTS[size]}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
