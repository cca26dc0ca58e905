import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/common/Logo";
import { colors } from "@/theme";

export function AppIcon(): ReactNode {
  return (
    <View style={styles.icon}>
      <Logo size={68} color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 28,
    backgroundColor: colors.primary,
  },
});
