import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { type ColorName, colors, radii, sizes } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { fill: "primary", outline: "primary", content: "surface" },
  secondary: { fill: "surface", outline: "primary", content: "primary" },
  accent: { fill: "accent", outline: "accent", content: "text" },
  destructive: { fill: "surface", outline: "danger", content: "danger" },
  text: { fill: "transparent", outline: "transparent", content: "primary" },
  onDanger: { fill: "surface", outline: "surface", content: "danger" },
  onDangerOutline: {
    fill: "transparent",
    outline: "surface",
    content: "surface",
  },
  disabled: { fill: "border", outline: "border", content: "textSecondary" },
} satisfies Record<string, Record<"fill" | "outline" | "content", ColorName>>;
const HEIGHTS = {
  small: sizes.roundButton,
  regular: sizes.button,
  large: sizes.liveButton,
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, "disabled">;
  size?: keyof typeof HEIGHTS;
  icon?: Icon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For a label that repeats in a list, such as "Accepter". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon: ButtonIcon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: Props): ReactNode {
  const { fill, outline, content } =
    VARIANTS[isDisabled ? "disabled" : variant];
  const isSmall = size === "small";

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      hitSlop={2}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        {
          minHeight: HEIGHTS[size],
          backgroundColor: colors[fill],
          borderColor: colors[outline],
        },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        ButtonIcon && (
          <ButtonIcon
            size={isSmall ? 18 : 20}
            weight="bold"
            color={colors[content]}
          />
        )
      )}
      <AppText
        variant={isSmall ? "control" : "button"}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.button,
    borderWidth: 1.5,
  },
  smallButton: { borderRadius: radii.tile },
  label: { flexShrink: 1 },
});
