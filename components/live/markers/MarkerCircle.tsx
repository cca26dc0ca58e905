import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, colors, floatingShadow, radii } from "@/theme";

export const MARKER_RADIUS = 19;

interface Props {
  color: ColorName;
  children: ReactNode;
}

export function MarkerCircle({ color, children }: Props): ReactNode {
  return (
    <View style={[styles.circle, { backgroundColor: colors[color] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 2.5,
    borderColor: colors.surface,
    ...floatingShadow,
  },
});
