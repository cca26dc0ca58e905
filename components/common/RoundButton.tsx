import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, floatingShadow, radii, sizes } from "@/theme";

import { Touchable } from "./Touchable";

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  /** Adds the shadow of a button over a map, a picture or a list. */
  isFloating?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  hasUnreadMark?: boolean;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon: ButtonIcon,
  label,
  onPress,
  isPrimary = false,
  isFloating = false,
  isDisabled = false,
  isRepeatable,
  hasUnreadMark = false,
  size = sizes.roundButton,
  style,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size },
        isPrimary && styles.primary,
        isFloating && styles.floating,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <ButtonIcon
        size={Math.min(size / 2, 26)}
        color={isPrimary ? colors.surface : colors.text}
        weight={isPrimary ? "bold" : "regular"}
      />
      {hasUnreadMark && <View style={styles.unreadMark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: { borderWidth: 0, backgroundColor: colors.primary },
  floating: { borderWidth: 0, ...floatingShadow },
  disabled: { opacity: 0.45 },
  unreadMark: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
