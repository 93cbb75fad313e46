import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TINT_CLASSES } from "../internal/tones";
import type { Tone } from "../theme/colors";
import { Icon, type IconName } from "./icon";

const ICON_SIZES = { small: 16, medium: 20, large: 28 };

const getTileClasses = tva({
  base: "items-center justify-center",
  variants: {
    tone: TINT_CLASSES,
    size: {
      small: "size-7 rounded-lg",
      medium: "size-10 rounded-xl",
      large: "size-16 rounded-2xl",
    },
  },
});

interface IconTileProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: keyof typeof ICON_SIZES;
}

/** An icon on a tinted square, for the leading slot of a row. */
export function IconTile({ icon, tone = "accent", size = "medium" }: IconTileProps): ReactElement {
  return (
    <View className={getTileClasses({ tone, size })}>
      <Icon name={icon} tone={tone} size={ICON_SIZES[size]} />
    </View>
  );
}
