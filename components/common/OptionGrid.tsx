import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

interface Props {
  columnCount: number;
  /** OptionTiles. */
  children: ReactNode;
}

export function OptionGrid({ columnCount, children }: Props): ReactNode {
  // Rounded down, or the sum of a row's widths can exceed 100% and wrap.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View role="radiogroup" style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.gap / 2 },
  cell: { padding: spacing.gap / 2 },
});
