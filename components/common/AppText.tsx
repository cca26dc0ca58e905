import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import {
  type ColorName,
  colors,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from "@/theme";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
