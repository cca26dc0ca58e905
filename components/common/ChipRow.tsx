import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/theme";

interface Props {
  children: ReactNode;
  /** The parent's horizontal padding, through which the chips scroll to the screen's edge. */
  parentPadding?: number;
}

export function ChipRow({
  children,
  parentPadding = spacing.cardMargin,
}: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: parentPadding },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingVertical: 4 },
});
