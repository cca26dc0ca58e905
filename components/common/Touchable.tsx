import { type ReactNode, useRef } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { PRESSED_OPACITY } from "@/theme";

const DOUBLE_TAP_INTERVAL_MS = 300;

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Counts every tap, as a stepper or a toggle needs. Otherwise a double tap counts once. */
  isRepeatable?: boolean;
}

export function Touchable({
  onPress,
  style,
  isRepeatable = false,
  ...pressableProps
}: Props): ReactNode {
  const lastPressAtMs = useRef(0);

  function handlePress(): void {
    if (
      isRepeatable ||
      Math.abs(Date.now() - lastPressAtMs.current) >= DOUBLE_TAP_INTERVAL_MS
    ) {
      lastPressAtMs.current = Date.now();
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  );
}
