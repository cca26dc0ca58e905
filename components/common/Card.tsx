import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, spacing } from "@/theme";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
