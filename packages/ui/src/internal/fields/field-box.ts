import { tva } from "@gluestack-ui/utils/nativewind-utils";

export const getFieldBoxClasses = tva({
  base: "min-h-12.5 flex-row items-center rounded-lg border border-border bg-surface web:outline-accent-text",
  variants: {
    isFocused: { true: "border-accent-text web:outline-1" },
    isInvalid: { true: "border-danger-text web:outline-danger-text" },
    isDisabled: { true: "opacity-50" },
  },
});
