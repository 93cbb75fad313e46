import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "../theme/colors";
import { LOGO_SHAPE } from "../theme/logo-shape";

/** The decorative Ridgeboard mark. */
export function Logo({ size = 48 }: { readonly size?: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_SHAPE.size} ${LOGO_SHAPE.size}`}
    >
      <Path d={LOGO_SHAPE.slopePath} fill={colors.accent} />
      <Path
        d={LOGO_SHAPE.outlinePath}
        fill="none"
        stroke={colors.foreground}
        strokeWidth={LOGO_SHAPE.strokeWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
