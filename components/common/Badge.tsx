import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, type Tone, tones } from "@/theme";

import { AppText } from "./AppText";

interface Props {
  label: string;
  tone?: Tone;
  icon?: Icon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = "primary",
  icon: BadgeIcon,
  style,
}: Props): ReactNode {
  const { fill, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {BadgeIcon && (
        <View>
          <BadgeIcon
            size={14}
            weight={tone === "primary" ? "fill" : "bold"}
            color={colors[content]}
          />
        </View>
      )}
      <AppText
        variant="badge"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: 26,
    paddingHorizontal: 9,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
