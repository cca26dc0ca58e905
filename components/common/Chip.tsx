import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that acts as a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: Props): ReactNode {
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? "radio" : "button"}
      aria-checked={isSelected}
      isRepeatable={isOption}
      onPress={onPress}
      hitSlop={4}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant="control"
        color={isSelected ? "surface" : "text"}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    maxWidth: 280,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
