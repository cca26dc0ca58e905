import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  cell: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
});
