import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: Icon;
  /** A picture in place of `icon`. */
  children?: ReactNode;
}

export function OptionTile({
  label,
  isSelected,
  onPress,
  icon: TileIcon,
  children,
}: Props): ReactNode {
  const contentColor = isSelected ? "primary" : "text";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {TileIcon && (
        <TileIcon
          size={26}
          weight={isSelected ? "fill" : "regular"}
          color={colors[contentColor]}
        />
      )}
      {children}
      <AppText variant="secondaryStrong" color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
});
