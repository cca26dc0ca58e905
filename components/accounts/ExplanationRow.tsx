import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";

interface Props {
  title: string;
  message: string;
  leading?: ReactNode;
}

/** A titled paragraph in a RowGroup. */
export function ExplanationRow({ title, message, leading }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
});
