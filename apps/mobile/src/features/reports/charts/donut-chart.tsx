import { Text } from "@ridgeboard/ui/components/text";
import { type Tone, useIsRtl, useThemeColors } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { type Figure, FigureTable } from "../components/figure-table";
import { buildDonutPaths } from "./chart-geometry";
import { useMarkColors } from "./use-mark-colors";

const DIAMETER = 168;
const RING_WIDTH = 16;
const RADIUS = (DIAMETER - RING_WIDTH) / 2;
/** The text in the centre has to fit inside the ring. */
const MAX_FONT_SCALE = 1.25;
const VIEW_BOX = [-DIAMETER / 2, -DIAMETER / 2, DIAMETER, DIAMETER].join(" ");

export interface DonutFigure extends Figure {
  readonly tone: Tone;
}

interface DonutChartProps {
  readonly figures: readonly DonutFigure[];
  /** The figure in the centre, above `caption`. */
  readonly headline: string | undefined;
  readonly caption: string;
}

/** A ring of shares. Its table is also its legend. */
export function DonutChart({ figures, headline, caption }: DonutChartProps): ReactElement {
  const isRtl = useIsRtl();
  const colors = useThemeColors();
  const markColors = useMarkColors();
  const segments = figures.filter(({ magnitude }) => magnitude > 0);
  const paths = buildDonutPaths(
    segments.map(({ magnitude }) => magnitude),
    RADIUS,
    isRtl,
  );

  return (
    <>
      <View className="self-center">
        <Svg aria-hidden width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
          {segments.length === 0 && (
            <Circle r={RADIUS} fill="none" stroke={colors.border} strokeWidth={RING_WIDTH} />
          )}
          {segments.map(({ key, tone }, index) => (
            <Path
              key={key}
              d={paths[index]}
              fill="none"
              stroke={markColors[tone]}
              strokeWidth={RING_WIDTH}
            />
          ))}
        </Svg>
        <View className="absolute inset-6 items-center justify-center">
          {headline !== undefined && (
            <Text
              variant="figure"
              align="center"
              isTabular
              adjustsFontSizeToFit
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {headline}
            </Text>
          )}
          <Text
            variant="caption"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        </View>
      </View>
      <FigureTable
        figures={figures}
        renderMarker={({ tone }) => (
          <View className="size-3 rounded-full" style={{ backgroundColor: markColors[tone] }} />
        )}
      />
    </>
  );
}
