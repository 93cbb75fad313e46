import { Icon } from "@ridgeboard/ui/components/icon";
import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Text } from "@ridgeboard/ui/components/text";
import { useHasLargeText } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

const ROW_CLASSES = "min-h-12 flex-row items-center gap-2 rounded-lg px-2 py-2";

export interface Figure {
  readonly key: string;
  readonly label: string;
  /** The exact figure, formatted. */
  readonly text: string;
  /** Sizes the figure's mark in a chart, and is never displayed. */
  readonly magnitude: number;
  readonly caption?: string;
  /** Opens the rows behind the figure. */
  readonly onPress?: () => void;
}

interface FigureTableProps<Item> {
  readonly figures: readonly Item[];
  /** Drawn before the label. */
  readonly renderMarker?: (figure: Item) => ReactNode;
  /** Drawn under the label and the figure. */
  readonly renderBar?: (figure: Item) => ReactNode;
}

/** A chart's exact figures. Each row is one control, so screen readers get it as a list. */
export function FigureTable<Item extends Figure>({
  figures,
  renderMarker,
  renderBar,
}: FigureTableProps<Item>): ReactElement {
  // With large text, a figure that does not fit beside the whole label moves under it.
  const hasLargeText = useHasLargeText();
  const labelClasses = hasLargeText ? "grow" : "flex-1";

  function renderCells(figure: Item): ReactElement {
    const hasCaption = figure.caption !== undefined;
    return (
      <>
        {renderMarker?.(figure)}
        <View className="flex-1 gap-1.5">
          <View>
            {hasCaption && <Text numberOfLines={2}>{figure.label}</Text>}
            <View className={`flex-row items-center gap-x-3 ${hasLargeText ? "flex-wrap" : ""}`}>
              {hasCaption ? (
                <Text variant="caption" tone="muted" numberOfLines={1} className={labelClasses}>
                  {figure.caption}
                </Text>
              ) : (
                <Text numberOfLines={2} className={labelClasses}>
                  {figure.label}
                </Text>
              )}
              <Text variant="strong" align="end" isTabular>
                {figure.text}
              </Text>
            </View>
          </View>
          {renderBar?.(figure)}
        </View>
      </>
    );
  }

  return (
    <View role="list" className="-mx-2">
      {figures.map((figure) => (
        <View key={figure.key} role="listitem">
          {figure.onPress ? (
            <Pressable className={`${ROW_CLASSES} web:hover:bg-surface`} onPress={figure.onPress}>
              {renderCells(figure)}
              <Icon name="chevron-right" size={16} tone="muted" />
            </Pressable>
          ) : (
            <View accessible className={ROW_CLASSES}>
              {renderCells(figure)}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
