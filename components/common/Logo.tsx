import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { type ColorName, colors } from "@/theme";

const LOGO_PATH =
  "M45 10 25 38h9L16 61h10L8 86h27c3-13 15-19 13-31-1-8-5-13-3-45ZM55 10c-3 29 3 34 5 44 2 13-3 19-1 32h33L74 61h10L66 38h9Z";

interface Props {
  size: number;
  color: ColorName;
  opacity?: number;
}

export function Logo({ size, color, opacity = 1 }: Props): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" opacity={opacity}>
      <Path
        d={LOGO_PATH}
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
