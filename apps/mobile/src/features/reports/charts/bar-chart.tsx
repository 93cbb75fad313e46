import { useIsRtl, useThemeColors } from "@ridgeboard/ui/theme";
import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { type Figure, FigureTable } from "../components/figure-table";
import { CardMessage } from "../components/report-card";
import { useMarkColors } from "./use-mark-colors";

const BAR_HEIGHT = 8;

interface BarChartProps {
  /** No magnitude may be negative. */
  readonly figures: readonly Figure[];
  readonly emptyMessage: string;
}

/** Horizontal bars on one scale, each inside its row of the table. */
export function BarChart({ figures, emptyMessage }: BarChartProps): ReactElement {
  const isRtl = useIsRtl();
  const colors = useThemeColors();
  const markColors = useMarkColors();
  if (figures.length === 0) return <CardMessage message={emptyMessage} />;

  const maximum = Math.max(...figures.map(({ magnitude }) => magnitude));
  const getPercent = scaleLinear([0, maximum || 1], [0, 100]);

  function renderBar({ magnitude }: Figure): ReactElement {
    const percent = getPercent(magnitude);
    return (
      <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.accentTint} />
        <Rect
          x={`${isRtl ? 100 - percent : 0}%`}
          width={`${percent}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={markColors.accent}
        />
      </Svg>
    );
  }

  return <FigureTable figures={figures} renderBar={renderBar} />;
}
