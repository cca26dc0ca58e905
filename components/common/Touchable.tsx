import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { PRESSED_OPACITY } from "@/theme";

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
  const runGuardedAction = useDoubleTapGuard();

  return (
    <Pressable
      role="button"
      onPress={() => (isRepeatable ? onPress() : runGuardedAction(onPress))}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  );
}
