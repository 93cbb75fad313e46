import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsRtl, useThemeColors } from "@ridgeboard/ui/theme";
import { scaleBand } from "d3-scale";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { useFormat } from "../../../i18n/use-format";
import type { Figure } from "../components/figure-table";
import { buildValueAxis, type ValueAxis } from "./chart-geometry";
import { useMarkColors } from "./use-mark-colors";

const PLOT_TOP = 24;
const PLOT_BOTTOM = 216;
const PLOT_HEIGHT = PLOT_BOTTOM + 8;
const MAX_COLUMN_WIDTH = 56;
const COLUMN_WIDTH_RATIO = 0.64;
const AXIS_LABEL_WIDTH = 56;
const VALUE_CHARACTER_WIDTH = 7;

export interface ColumnFigure extends Figure {
  /** A rounded form of `text`, shown above the column where it fits. */
  readonly shortText: string;
  readonly axisLabel: string;
  /** Shown under `axisLabel` where it changes, such as the year. */
  readonly axisGroup: string;
  readonly onPress: () => void;
}

interface ColumnChartProps {
  readonly figures: readonly ColumnFigure[];
}

interface PlotProps extends ColumnChartProps {
  readonly axis: ValueAxis;
  readonly width: number;
}

/** Labels are Text and not SVG text, which does not join Arabic letters on Android. */
export function ColumnChart({ figures }: ColumnChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const axis = buildValueAxis(
    figures.map(({ magnitude }) => magnitude),
    PLOT_TOP,
    PLOT_BOTTOM,
  );

  return (
    <View className="flex-row gap-2">
      <TickLabels axis={axis} />
      <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ColumnButtons figures={figures} axis={axis} width={width} />
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
          <Columns figures={figures} axis={axis} width={width} />
        </View>
      </View>
    </View>
  );
}

function TickLabels({ axis }: Pick<PlotProps, "axis">): ReactElement {
  const { formatQuantity } = useFormat();
  const tickSpacing = (PLOT_BOTTOM - PLOT_TOP) / (axis.ticks.length - 1);
  return (
    <View
      aria-hidden
      className="flex-col-reverse self-start"
      style={{ marginTop: PLOT_TOP - tickSpacing / 2, marginBottom: -tickSpacing / 2 }}
    >
      {axis.ticks.map((tick) => (
        <View key={tick} className="justify-center" style={{ height: tickSpacing }}>
          <Text variant="badge" tone="muted" align="end" isTabular>
            {formatQuantity(String(tick))}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Columns({ figures, axis, width }: PlotProps): ReactElement {
  const isRtl = useIsRtl();
  const colors = useThemeColors();
  const markColors = useMarkColors();
  const bands = scaleBand(
    figures.map(({ key }) => key),
    isRtl ? [width, 0] : [0, width],
  );
  const columnWidth = Math.min(bands.bandwidth() * COLUMN_WIDTH_RATIO, MAX_COLUMN_WIDTH);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {axis.ticks.map((tick) => (
        <Line
          key={tick}
          x2={width}
          y1={axis.getY(tick)}
          y2={axis.getY(tick)}
          stroke={tick === 0 ? colors.control : colors.border}
          strokeDasharray={tick === 0 ? undefined : "2 4"}
        />
      ))}
      {figures.map(({ key, magnitude }) => (
        <Rect
          key={key}
          x={(bands(key) ?? 0) + (bands.bandwidth() - columnWidth) / 2}
          y={axis.getY(Math.max(magnitude, 0))}
          width={columnWidth}
          height={Math.abs(axis.getY(magnitude) - axis.getY(0))}
          rx={4}
          fill={magnitude < 0 ? markColors.success : markColors.accent}
        />
      ))}
    </Svg>
  );
}

/** One full-height button per column, with as many of the labels as fit. */
function ColumnButtons({ figures, axis, width }: PlotProps): ReactElement {
  const bandWidth = width / figures.length;
  const labelStep = width > 0 ? Math.ceil(AXIS_LABEL_WIDTH / bandWidth) : figures.length;
  const showsValues = figures.every(
    ({ shortText }) => shortText.length * VALUE_CHARACTER_WIDTH <= bandWidth,
  );

  return (
    <View className="flex-row">
      {figures.map((figure, index) => (
        <Pressable
          key={figure.key}
          aria-label={`${figure.label}: ${figure.text}`}
          className="min-w-0 flex-1 items-center rounded-lg web:hover:bg-surface"
          onPress={figure.onPress}
        >
          <View style={{ height: PLOT_HEIGHT }}>
            <View
              className="justify-end"
              style={{ height: axis.getY(Math.max(figure.magnitude, 0)) }}
            >
              {showsValues && figure.magnitude !== 0 && (
                <Text variant="badge" isTabular>
                  {figure.shortText}
                </Text>
              )}
            </View>
          </View>
          {index % labelStep === 0 && (
            <View style={{ width: AXIS_LABEL_WIDTH }}>
              <Text
                variant="badge"
                tone="muted"
                align="center"
                adjustsFontSizeToFit
                numberOfLines={1}
              >
                {figure.axisLabel}
              </Text>
              {figure.axisGroup !== figures[index - labelStep]?.axisGroup && (
                <Text variant="badge" align="center" adjustsFontSizeToFit numberOfLines={1}>
                  {figure.axisGroup}
                </Text>
              )}
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}
