import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { type ColorName, colors } from "@/theme";

export const PIN_HEIGHT = 42;

/** Its tip is at the middle of its bottom edge. */
export function Pin({ color = "primary" }: { color?: ColorName }): ReactNode {
  return (
    <Svg width={32} height={PIN_HEIGHT} viewBox="0 0 32 42">
      <Path
        d="M16 41C16 41 1 28.5 1 16a15 15 0 0 1 30 0C31 28.5 16 41 16 41Z"
        fill={colors[color]}
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={16} cy={16} r={5.5} fill={colors.surface} />
    </Svg>
  );
}
