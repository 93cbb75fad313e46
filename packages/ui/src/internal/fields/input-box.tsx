import { tva } from "@gluestack-ui/utils/nativewind-utils";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View, type TextInput, type TextInputProps } from "react-native";

import type { FieldTextProps } from "../../components/field";
import { Text } from "../../components/text";
import { useHasLargeText, useIsRtl } from "../../theme/layout";
import { containsArabic } from "../text-direction";
import { getFieldBoxClasses } from "./field-box";
import { PlatformInput } from "./platform-input";

// Unlike Text, TextInput treats left and right as physical sides on every platform.
const getInputClasses = tva({
  base: "min-h-12 min-w-0 px-3 py-2 text-left font-body text-[1rem] text-foreground web:outline-none",
  variants: {
    isArabic: { true: "font-arabic-body" },
    isUnitBelow: { true: "w-full pb-0", false: "flex-1" },
    isRtl: { true: "text-right" },
    isMultiline: { true: "min-h-28 py-3 web:resize-none" },
    appearance: {
      text: "",
      quantity: "text-center text-[1.125rem] tabular-nums",
      code: "min-h-16 text-center font-title text-[1.5rem] tracking-[6px] tabular-nums web:text-[min(1.5rem,36px)]",
    },
  },
});

// A quantity's unit has a minimum width, so the digits stay in place when the unit changes.
const getSuffixClasses = tva({
  base: "max-w-[45%] pe-3",
  variants: { appearance: { text: "", quantity: "min-w-19", code: "" } },
});

/** An eight-digit code fits a phone up to this scale. The `code` classes apply it in a browser. */
const CODE_MAX_FONT_SCALE = 1.5;

export interface InputProps
  extends FieldTextProps, Omit<TextInputProps, "className" | "editable" | "multiline" | "style"> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly ref?: Ref<TextInput>;
  readonly isDisabled?: boolean;
  readonly isMultiline?: boolean;
  /** Orders the text left to right in every language, for emails, SKUs and numbers. */
  readonly isLtr?: boolean;
  /** A unit or currency after the text. */
  readonly suffix?: string;
  /** `code` is large, centred and spaced, for one-time codes. */
  readonly appearance?: "text" | "quantity" | "code";
  /** An IconButton inside the end of the box. */
  readonly trailing?: ReactNode;
}

interface InputBoxProps extends Omit<InputProps, "isLabelHidden"> {
  readonly messageId?: string;
  readonly leading?: ReactNode;
}

export function InputBox({
  label,
  hint,
  error,
  messageId,
  isDisabled = false,
  isMultiline = false,
  isLtr = false,
  suffix,
  appearance = "text",
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const isRtl = useIsRtl();
  const isUnitBelow = useHasLargeText() && appearance === "quantity";
  const [isFocused, setIsFocused] = useState(false);
  const isArabic = isRtl || containsArabic(props.value);
  // A browser orders an empty input left to right, which clips the start of an Arabic placeholder.
  const emptyDirection = isRtl && props.value === "" ? "rtl" : undefined;
  const isInvalid = Boolean(error);
  const message = error || hint;

  return (
    <View
      aria-disabled={isDisabled}
      className={getFieldBoxClasses({
        isFocused,
        isInvalid,
        isDisabled,
        className: isUnitBelow ? "flex-wrap" : undefined,
      })}
    >
      {leading}
      <PlatformInput
        aria-label={label}
        aria-invalid={isInvalid}
        aria-describedby={message ? messageId : undefined}
        accessibilityHint={message}
        {...props}
        editable={!isDisabled}
        maxFontSizeMultiplier={appearance === "code" ? CODE_MAX_FONT_SCALE : undefined}
        multiline={isMultiline}
        textAlignVertical={isMultiline ? "top" : "center"}
        placeholderTextColorClassName="accent-muted"
        cursorColorClassName="accent-accent-text"
        className={getInputClasses({ isArabic, isRtl, isMultiline, isUnitBelow, appearance })}
        style={{ writingDirection: isLtr || appearance !== "text" ? "ltr" : emptyDirection }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix ? (
        <View className={isUnitBelow ? "w-full px-1 pb-1" : getSuffixClasses({ appearance })}>
          <Text
            variant={isUnitBelow ? "caption" : "body"}
            align={isUnitBelow ? "center" : "end"}
            tone="muted"
            numberOfLines={1}
          >
            {suffix}
          </Text>
        </View>
      ) : null}
      {trailing}
    </View>
  );
}
