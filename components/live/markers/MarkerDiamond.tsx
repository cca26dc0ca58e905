import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, floatingShadow } from "@/theme";

import { MARKER_RADIUS, type MarkerCircle } from "./MarkerCircle";

/** A beater's marker. Its shape still tells them from a shooter when both are grey. */
export function MarkerDiamond({
  color,
  children,
}: ComponentProps<typeof MarkerCircle>): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={[styles.diamond, { backgroundColor: colors[color] }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  diamond: {
    position: "absolute",
    inset: 3,
    borderRadius: 7,
    borderWidth: 2.5,
    borderColor: colors.surface,
    transform: [{ rotate: "45deg" }],
    ...floatingShadow,
  },
});
