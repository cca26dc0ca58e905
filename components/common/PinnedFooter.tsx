import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import { spacing } from "@/theme";

/** Holds a screen's main button below its scrolling body. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.textMargin,
    paddingTop: 12,
  },
});
