import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useMapTone } from "@/hooks/map/useBaseLayer";
import { colors } from "@/theme";

/** Text drawn directly on the map, with a halo in the base layer's tone. */
export function MapText({
  style,
  ...textProps
}: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      {...textProps}
      style={[styles.text, styles[useMapTone()], style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { textShadowOffset: { width: 0, height: 1 }, textShadowRadius: 3 },
  dark: { color: colors.surface, textShadowColor: colors.text },
  light: { color: colors.text, textShadowColor: colors.surface },
});
