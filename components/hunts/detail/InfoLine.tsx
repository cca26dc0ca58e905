import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { colors } from "@/theme";

export function InfoLine({
  icon: LineIcon,
  text,
}: {
  icon: Icon;
  text: string;
}): ReactNode {
  return (
    <View style={styles.line}>
      <LineIcon size={22} color={colors.text} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 10 },
  text: { flex: 1 },
});
