import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, floatingShadow } from "@/theme";

import type { MarkerCircle } from "./MarkerCircle";

/** A beater's marker. Its shape still tells them from a shooter when both are grey. */
export function MarkerDiamond({
  color,
  radius,
  children,
}: Required<ComponentProps<typeof MarkerCircle>>): ReactNode {
  return (
    <View style={[styles.frame, { width: 2 * radius, height: 2 * radius }]}>
      <View
        style={[
          styles.diamond,
          {
            inset: radius / 7,
            borderRadius: radius / 3,
            backgroundColor: colors[color],
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  diamond: {
    position: "absolute",
    borderWidth: 2,
    borderColor: colors.surface,
    transform: [{ rotate: "45deg" }],
    ...floatingShadow,
  },
});
