import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/theme";

import { RowGroupItem } from "./RowGroupItem";

interface Props {
  children: ReactNode;
  /** For a group on a white surface. */
  isOutlined?: boolean;
}

/** A card whose children are separated by dividers. */
export function RowGroup({ children, isOutlined = false }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={isOutlined && styles.outline}>
      {rows.map((row, rowIndex) => (
        <RowGroupItem key={row.key} rowIndex={rowIndex} rowCount={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
