import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/theme";

interface Props {
  rowIndex: number;
  rowCount: number;
  children: ReactNode;
}

/** One slice of a card of rows. A virtualized list renders these in place of RowGroup. */
export function RowGroupItem({
  rowIndex,
  rowCount,
  children,
}: Props): ReactNode {
  return (
    <View
      style={[
        styles.item,
        rowIndex === 0 && styles.firstItem,
        rowIndex === rowCount - 1 && styles.lastItem,
      ]}
    >
      <View style={rowIndex > 0 && styles.divider}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: spacing.cardPadding,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
