import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import type { Tone } from "../theme/colors";
import { useHasLargeText, useIsWide } from "../theme/layout";
import { Card } from "./card";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text, type TextVariant } from "./text";

// Phones shrink a figure to fit one line. Browsers cannot, so there it wraps.
const FIGURE_LINE_LIMIT = Platform.OS === "web" ? undefined : 1;

interface StatTileProps {
  readonly label: string;
  /** A formatted figure. A long one is set smaller, and never truncated. */
  readonly value: string;
  readonly icon: IconName;
  readonly tone?: Tone;
  /** Fits three tiles in a phone's row instead of two. */
  readonly isCompact?: boolean;
  readonly onPress?: () => void;
  readonly testID?: string;
}

/** A headline figure. Put tiles in a StatGrid. */
export function StatTile({
  label,
  value,
  icon,
  tone,
  isCompact = false,
  onPress,
  testID,
}: StatTileProps): ReactElement {
  const isWide = useIsWide();
  const columnBasis = isCompact ? "basis-[30%]" : "min-w-[8rem] basis-[40%]";
  const phoneBasis = useHasLargeText() ? "basis-full" : columnBasis;

  return (
    <View
      role="group"
      aria-label={label}
      testID={testID}
      className={`grow ${isWide ? "basis-[9rem]" : phoneBasis}`}
    >
      <Card onPress={onPress} className={isCompact && !isWide ? "grow p-3" : "grow"}>
        <IconTile icon={icon} tone={tone} />
        <View className={isCompact ? undefined : "grow justify-end"}>
          <Text
            role="none"
            variant={getFigureVariant(value, isWide)}
            isTabular
            adjustsFontSizeToFit
            numberOfLines={FIGURE_LINE_LIMIT}
          >
            {value}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      </Card>
    </View>
  );
}

function getFigureVariant(value: string, isWide: boolean): TextVariant {
  if (value.length <= 5) return "figure";
  if (value.length <= (isWide ? 13 : 8)) return "heading";
  return isWide || value.length <= 11 ? "title" : "strong";
}
