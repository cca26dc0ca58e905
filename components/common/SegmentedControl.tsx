import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The height for gloved hands in live mode. */
  isLarge?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isLarge = false,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 4, bottom: 4 }}
            style={[
              styles.segment,
              isLarge && styles.largeSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant={isLarge ? "button" : "control"}
              color={isSelected ? "text" : "textSecondary"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 4,
    borderRadius: radii.field,
    backgroundColor: colors.skeleton,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: 13,
  },
  largeSegment: { minHeight: sizes.field },
  selectedSegment: {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
});
