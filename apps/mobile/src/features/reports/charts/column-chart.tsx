import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Text, type TextTone } from "@ridgeboard/ui/components/text";
import { useFontScale, useIsRtl, useIsWide, useThemeColors } from "@ridgeboard/ui/theme";
import { scaleBand } from "d3-scale";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { useFormat } from "../../../i18n/use-format";
import type { Figure } from "../components/figure-table";
import { buildValueAxis, getColumnPage, type ValueAxis } from "./chart-geometry";
import { useMarkColors } from "./use-mark-colors";

const PLOT_TOP = 32;
const PLOT_BOTTOM = 216;
const PLOT_HEIGHT = PLOT_BOTTOM + 8;
const MAX_COLUMN_WIDTH = 56;
const COLUMN_WIDTH_RATIO = 0.64;
const MIN_BAND_WIDTH = 48;
const VALUE_CHARACTER_WIDTH = 7;
/** The table view has the same figures at any text size. */
const MAX_FONT_SCALE = 1.5;

export interface ColumnFigure extends Figure {
  /** A rounded form of `text`, shown above the column. */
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

/**
 * Shows the latest columns that fit at a full target size, and pages to earlier ones on the same
 * axis. Labels are Text and not SVG text, which does not join Arabic letters on Android.
 */
export function ColumnChart({ figures }: ColumnChartProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const labelScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const axis = buildValueAxis(
    figures.map(({ magnitude }) => magnitude),
    PLOT_TOP,
    PLOT_BOTTOM,
  );
  const pageSize = Math.max(1, Math.floor(width / getMinBandWidth(figures, labelScale)));
  const { columns, hasEarlier, hasLater } = getColumnPage(figures, pageSize, pageIndex);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === width || layout.width === 0) return;
    setWidth(layout.width);
    setPageIndex(0);
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {isWide && <TickLabels axis={axis} />}
        <View className="flex-1" style={{ minHeight: PLOT_HEIGHT }} onLayout={handleLayout}>
          {width > 0 && (
            <>
              <ColumnButtons figures={columns} axis={axis} />
              <View aria-hidden pointerEvents="none" className="absolute inset-0">
                <Columns figures={columns} axis={axis} width={width} />
              </View>
            </>
          )}
        </View>
      </View>
      {width > 0 && (hasEarlier || hasLater) && (
        <View className="flex-row justify-between">
          <IconButton
            variant="secondary"
            icon="chevron-left"
            label={t("reports.months.showEarlier")}
            isDisabled={!hasEarlier}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <IconButton
            variant="secondary"
            icon="chevron-right"
            label={t("reports.months.showLater")}
            isDisabled={!hasLater}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
    </View>
  );
}

function getMinBandWidth(figures: readonly ColumnFigure[], labelScale: number): number {
  const valueWidths = figures.map(({ shortText }) => shortText.length * VALUE_CHARACTER_WIDTH);
  return Math.max(MIN_BAND_WIDTH, ...valueWidths) * labelScale;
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
          <Text
            variant="badge"
            tone="muted"
            align="end"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatQuantity(String(tick))}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Columns({ figures, axis, width }: PlotProps): ReactElement {
  const isRtl = useIsRtl();
  const isWide = useIsWide();
  const colors = useThemeColors();
  const markColors = useMarkColors();
  const bands = scaleBand(
    figures.map(({ key }) => key),
    isRtl ? [width, 0] : [0, width],
  );
  const columnWidth = Math.min(bands.bandwidth() * COLUMN_WIDTH_RATIO, MAX_COLUMN_WIDTH);
  // A phone has no tick labels, so only its baseline is drawn.
  const lineTicks = isWide ? axis.ticks : [0];

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {lineTicks.map((tick) => (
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

/** One full-height button per column, with its value and labels. */
function ColumnButtons({ figures, axis }: Omit<PlotProps, "width">): ReactElement {
  return (
    <View className="flex-row">
      {figures.map((figure, index) => (
        <Pressable
          key={figure.key}
          aria-label={`${figure.label}: ${figure.text}`}
          className="flex-1 rounded-lg web:hover:bg-surface"
          onPress={figure.onPress}
        >
          <View style={{ height: PLOT_HEIGHT }}>
            <View
              className="justify-end"
              style={{ height: axis.getY(Math.max(figure.magnitude, 0)) }}
            >
              {figure.magnitude !== 0 && <ChartLabel text={figure.shortText} />}
            </View>
          </View>
          <ChartLabel text={figure.axisLabel} tone="muted" />
          {figure.axisGroup !== figures[index - 1]?.axisGroup && (
            <ChartLabel text={figure.axisGroup} />
          )}
        </Pressable>
      ))}
    </View>
  );
}

function ChartLabel({
  text,
  tone,
}: {
  readonly text: string;
  readonly tone?: TextTone;
}): ReactElement {
  return (
    <Text
      variant="badge"
      tone={tone}
      align="center"
      isTabular
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}
