import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/common/Touchable";
import { colors, sizes } from "@/theme";

interface Props {
  label: string;
  onPress: () => void;
}

/** The three dots at the end of a row. */
export function MenuButton({ label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <DotsThreeIcon size={24} weight="bold" color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: "auto",
    marginRight: -12,
  },
});
