import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import type { OptionGroupProps } from "../internal/fields/option";
import { useHasLargeText, useIsWide } from "../theme/layout";
import { Pressable } from "./pressable";
import { Text } from "./text";

/** Tabs inside a page. The caller renders the selected tab's content below them. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const tabList = (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row border-b border-border ${hasLargeText ? "flex-wrap" : "grow"}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`justify-center rounded-t-lg ${isWide ? "px-6" : "grow px-2"}`}
          >
            <Text variant="strong" tone={isSelected ? "accent" : "muted"} align="center">
              {option.label}
            </Text>
            {isSelected && (
              <View className="absolute -bottom-px end-0 start-0 h-0.75 rounded-full bg-accent-text" />
            )}
          </Pressable>
        );
      })}
    </View>
  );

  // Large labels wrap, because scrolling would hide most of them.
  if (hasLargeText) return tabList;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {tabList}
      </ScrollView>
    </View>
  );
}
