import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MARKER_RADIUS } from "@/lib/maps/markerLayout";
import { type ColorName, colors, floatingShadow, radii } from "@/theme";

interface Props {
  color: ColorName;
  radius?: number;
  children: ReactNode;
}

export function MarkerCircle({
  color,
  radius = MARKER_RADIUS,
  children,
}: Props): ReactNode {
  return (
    <View
      style={[
        styles.circle,
        {
          width: 2 * radius,
          height: 2 * radius,
          backgroundColor: colors[color],
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    ...floatingShadow,
  },
});
