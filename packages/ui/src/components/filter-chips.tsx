import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import type { OptionGroupProps } from "../internal/fields/option";
import { useIsWide } from "../theme/layout";
import { Pressable } from "./pressable";
import { Text } from "./text";

const getChipClasses = tva({
  base: "min-h-10 justify-center rounded-full border border-border bg-card px-4",
  variants: { isSelected: { true: "border-accent bg-accent" } },
});

/** A single-choice filter. On phones it scrolls sideways through the page's 16-point padding. */
export function FilterChips<Value extends string | null | undefined>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const isWide = useIsWide();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={isWide ? "shrink flex-row flex-wrap gap-x-2" : "flex-row gap-2 px-4"}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="justify-center rounded-full active:bg-transparent active:opacity-70 web:focus-visible:outline-offset-0"
          >
            <View className={getChipClasses({ isSelected })}>
              <Text variant="label" tone={isSelected ? "onFill" : "neutral"} align="center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );

  if (isWide) return chips;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
