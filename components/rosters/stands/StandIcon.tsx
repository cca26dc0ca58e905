import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { colors } from "@/theme";

const STAND_ICON_SIZE = 36;
const VARIANTS = {
  assigned: { fill: "text", content: "surface" },
  free: { fill: "background", content: "textSecondary" },
  own: { fill: "accent", content: "text" },
} as const;

interface Props {
  standNumber: number;
  variant: keyof typeof VARIANTS;
}

export function StandIcon({ standNumber, variant }: Props): ReactNode {
  const { fill, content } = VARIANTS[variant];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText variant="button" color={content} allowFontScaling={false}>
        {standNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: STAND_ICON_SIZE,
    height: STAND_ICON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 3,
    borderRadius: STAND_ICON_SIZE / 3,
  },
});
