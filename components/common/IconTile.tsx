import type { Icon, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, type Tone, tones } from "@/theme";

interface Props {
  icon: Icon;
  tone?: Tone;
  size?: number;
  weight?: IconWeight;
}

export function IconTile({
  icon: TileIcon,
  tone = "primary",
  size = 36,
  weight = "fill",
}: Props): ReactNode {
  const { fill, content } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 3.2,
          backgroundColor: colors[fill],
        },
      ]}
    >
      <TileIcon size={size * 0.55} weight={weight} color={colors[content]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
