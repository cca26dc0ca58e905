import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { colors, sizes } from "@/theme";

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An icon above its label. Tool buttons share the width of their row. */
export function ToolButton({
  icon: ToolIcon,
  label,
  onPress,
  isDisabled = false,
}: Props): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <ToolIcon size={26} color={colors.primary} />
      <AppText variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  disabled: { opacity: 0.4 },
});
