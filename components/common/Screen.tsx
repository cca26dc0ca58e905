import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ColorName, colors } from "@/theme";

import { HeroBackground } from "./HeroBackground";

interface Props {
  children: ReactNode;
  backgroundColor?: ColorName;
  hasHero?: boolean;
  /** Lets a map or a picture extend under the status bar. The content then applies the top inset itself. */
  isEdgeToEdge?: boolean;
  statusBarStyle?: "dark" | "light";
}

export function Screen({
  children,
  backgroundColor = "background",
  hasHero = false,
  isEdgeToEdge = false,
  statusBarStyle = "dark",
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors[backgroundColor],
          paddingTop: isEdgeToEdge ? 0 : insets.top,
        },
      ]}
    >
      {isFocused && <StatusBar style={statusBarStyle} />}
      {hasHero && <HeroBackground />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
