import type { Icon } from "phosphor-react-native";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, type Tone, tones } from "@/theme";

import { AppText } from "./AppText";

interface Props {
  message: string;
  tone?: Tone;
  icon?: Icon;
  /** A small Button below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = "accent",
  icon: NoticeIcon = WarningCircleIcon,
  children,
}: Props): ReactNode {
  const { fill, content } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View
        accessible
        role={tone === "danger" ? "alert" : "status"}
        aria-live="polite"
        style={styles.message}
      >
        <NoticeIcon size={22} color={colors[content]} />
        <AppText variant="label" color={content} style={styles.text}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.tile,
  },
  message: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
});
