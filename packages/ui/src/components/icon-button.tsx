import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Pressable, type PressStateProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text, type TextTone } from "./text";

const getIconButtonClasses = tva({
  base: "size-12 items-center justify-center rounded-xl web:hover:bg-pressed",
  variants: {
    variant: { ghost: "", secondary: "border border-border bg-surface active:bg-border" },
  },
});

export interface IconButtonProps extends PressStateProps {
  readonly icon: IconName;
  /** The name for screen readers. Include the count when `badge` is set. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: "ghost" | "secondary";
  readonly tone?: TextTone;
  /** A formatted count, shown on the icon's corner. */
  readonly badge?: string;
}

export function IconButton({
  icon,
  label,
  variant = "ghost",
  tone,
  badge,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable {...props} aria-label={label} className={getIconButtonClasses({ variant })}>
      {props.isBusy ? <Spinner isDecorative /> : <Icon name={icon} size={22} tone={tone} />}
      {badge ? (
        <View
          aria-hidden
          className="absolute end-0.5 top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1"
        >
          <Text
            variant="badge"
            tone="onFill"
            align="center"
            maxFontSizeMultiplier={1.1}
            className="shrink-0"
          >
            {badge}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
}
