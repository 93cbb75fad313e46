import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import type { Tone } from "../theme/colors";
import { useHasLargeText, useIsRtl, useIsWide } from "../theme/layout";
import { Card } from "./card";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { useFigureLength } from "./stat-grid";
import { Text, type TextVariant } from "./text";

// Phones shrink a figure to fit one line. Browsers cannot, so there the tile widens.
const FIGURE_LINE_LIMIT = Platform.OS === "web" ? undefined : 1;

interface StatTileProps {
  readonly label: string;
  /** A formatted figure. It is never truncated. */
  readonly value: string;
  readonly icon: IconName;
  readonly tone?: Tone;
  /** Fits three tiles in a phone's row instead of two. */
  readonly isCompact?: boolean;
  readonly onPress?: () => void;
}

/** A headline figure. Put tiles in a StatGrid. */
export function StatTile({
  label,
  value,
  icon,
  tone,
  isCompact = false,
  onPress,
}: StatTileProps): ReactElement {
  const isWide = useIsWide();
  const isRtl = useIsRtl();
  const hasLargeText = useHasLargeText();
  const figureLength = useFigureLength();
  const isNarrow = isCompact && !isWide && !hasLargeText;
  // Arabic labels are wider, and would wrap beside the icon on a phone.
  const hasSmallCaption = isNarrow || (isRtl && !isWide);
  const hasRoomForIcon = !isNarrow || figureLength <= 3;
  const columnBasis = isCompact ? "basis-[28%]" : "basis-[40%]";
  const phoneBasis = hasLargeText ? "basis-full" : columnBasis;

  const figure = (
    <Text
      role="none"
      variant={getFigureVariant(figureLength, isWide)}
      isTabular
      adjustsFontSizeToFit
      numberOfLines={FIGURE_LINE_LIMIT}
    >
      {value}
    </Text>
  );
  const caption = (
    <Text
      variant={hasSmallCaption ? "badge" : "label"}
      tone="muted"
      className={isNarrow ? "-me-1.5" : undefined}
    >
      {label}
    </Text>
  );

  return (
    <View
      role="group"
      aria-label={label}
      className={`grow web:min-w-min ${isWide ? "basis-[8rem]" : phoneBasis}`}
    >
      <Card onPress={onPress} className={`grow gap-0.5 ${isWide ? "" : "p-2.5"}`}>
        <View className="flex-row items-center justify-between gap-1">
          {isNarrow ? figure : caption}
          {hasRoomForIcon && <IconTile icon={icon} tone={tone} size="small" />}
        </View>
        {isNarrow ? caption : figure}
      </Card>
    </View>
  );
}

function getFigureVariant(figureLength: number, isWide: boolean): TextVariant {
  if (isWide) return figureLength <= 13 ? "figure" : "heading";
  if (figureLength <= 8) return "heading";
  return figureLength <= 13 ? "smallFigure" : "rowTitle";
}
