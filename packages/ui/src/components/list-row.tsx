import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { OptionalPressable } from "../internal/optional-pressable";
import { useHasLargeText } from "../theme/layout";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text, type TextTone } from "./text";

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  /** An Avatar, IconTile or thumbnail. With large text it sits above the title. */
  readonly leading?: ReactNode;
  readonly badges?: ReactNode;
  /** A formatted figure at the end of the row. */
  readonly value?: string;
  readonly valueCaption?: string;
  readonly valueTone?: TextTone;
  /** Compact Buttons or IconButtons. They sit outside the pressable area and wrap below it. */
  readonly actions?: ReactNode;
  readonly onPress?: () => void;
  /** Further lines under the subtitle. Controls belong in `actions`. */
  readonly children?: ReactNode;
}

/** A record in a list. It is a group named by its title, which gives its actions their context. */
export function ListRow({
  title,
  subtitle,
  leading,
  badges,
  value,
  valueCaption,
  valueTone,
  actions,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <Card role="group" aria-label={title} className="flex-row flex-wrap justify-end gap-0 p-0">
      <OptionalPressable
        onPress={onPress}
        className={`min-h-16 max-w-full grow flex-row items-center gap-3 rounded-2xl px-4 py-3 ${hasLargeText ? "basis-full" : "basis-[13rem]"}`}
      >
        {!hasLargeText && leading}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View
            className={`max-w-full grow gap-0.5 ${hasLargeText ? "basis-full" : "basis-[7rem]"}`}
          >
            {hasLargeText && leading ? <View className="self-start">{leading}</View> : null}
            <Text variant="rowTitle" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="muted" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
            {children}
            {badges ? (
              <View className="mt-1 flex-row flex-wrap items-center gap-1">{badges}</View>
            ) : null}
          </View>
          {value ? (
            <View className="ms-auto max-w-full">
              <Text variant="strong" tone={valueTone} align="end" isTabular>
                {value}
              </Text>
              {valueCaption ? (
                <Text variant="caption" tone="muted" align="end" isTabular>
                  {valueCaption}
                </Text>
              ) : null}
            </View>
          ) : null}
        </View>
        {onPress && !actions && !value && <Icon name="chevron-right" tone="muted" />}
      </OptionalPressable>
      {actions ? (
        <View className="max-w-full flex-row flex-wrap content-center items-center justify-end gap-1 py-2 pe-2">
          {actions}
        </View>
      ) : null}
    </Card>
  );
}
