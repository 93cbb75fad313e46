import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";

import { useShouldButtonGrow } from "./button-row";
import { Icon, type IconName } from "./icon";
import { Pressable, type PressStateProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text, type TextTone } from "./text";

type ButtonVariant = "primary" | "tonal" | "secondary" | "danger" | "ghost" | "dangerGhost";

const CONTENT_TONES: Readonly<Record<ButtonVariant, TextTone>> = {
  primary: "onFill",
  tonal: "accent",
  secondary: "neutral",
  danger: "onFill",
  ghost: "accent",
  dangerGhost: "danger",
};

const getButtonClasses = tva({
  base: "max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2 web:focus-visible:outline-offset-2",
  variants: {
    size: { medium: "px-5", compact: "px-3.5" },
    variant: {
      primary: "bg-accent active:bg-accent-pressed active:opacity-90 web:hover:bg-accent-pressed",
      tonal: "border border-accent-tint bg-accent-tint active:bg-pressed web:hover:border-accent",
      secondary: "border border-border bg-surface active:bg-border web:hover:border-control",
      danger: "bg-danger active:bg-danger-pressed active:opacity-90 web:hover:bg-danger-pressed",
      ghost: "px-3 active:bg-accent-tint web:hover:bg-accent-tint",
      dangerGhost: "px-3 active:bg-danger-tint web:hover:bg-danger-tint",
    },
    shouldGrow: { true: "min-w-[40%] grow" },
  },
});

export interface ButtonProps extends PressStateProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  /** `compact` is narrower, for actions inside rows. Both sizes are 48 points high. */
  readonly size?: "medium" | "compact";
  readonly icon?: IconName;
  /** A fuller name for screen readers when several buttons share one label. */
  readonly "aria-label"?: string;
  /** For a button that shows and hides content. */
  readonly "aria-expanded"?: boolean;
  readonly className?: string;
}

export function Button({
  label,
  variant = "primary",
  size = "medium",
  icon,
  className,
  ...props
}: ButtonProps): ReactElement {
  const shouldGrow = useShouldButtonGrow();
  const tone = CONTENT_TONES[variant];

  return (
    <Pressable {...props} className={getButtonClasses({ variant, size, shouldGrow, className })}>
      {props.isBusy && <Spinner isDecorative tone={tone === "onFill" ? "onFill" : "accent"} />}
      {!props.isBusy && icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={size === "compact" ? "label" : "rowTitle"} tone={tone} align="center">
        {label}
      </Text>
    </Pressable>
  );
}
