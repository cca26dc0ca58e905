import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/theme";

import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props extends Pick<ListRowProps, "title" | "subtitle" | "leading"> {
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({
  role,
  isSelected,
  onPress,
  ...rowProps
}: Props): ReactNode {
  const indicator = (
    <View
      style={[
        styles.indicator,
        role === "radio" && styles.radio,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && (
        <CheckIcon size={16} weight="bold" color={colors.surface} />
      )}
    </View>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      isRepeatable={role === "checkbox"}
      onPress={onPress}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.stalePosition,
  },
  radio: { borderRadius: radii.round },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
