import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/theme";

import { Card } from "./Card";

interface Props {
  rowCount?: number;
  hasPicture?: boolean;
}

export function SkeletonCard({
  rowCount = 3,
  hasPicture = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t("common.states.loading")}
      style={styles.card}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={styles.avatar} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
      {hasPicture && <View style={styles.picture} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  avatar: {
    width: 40,
    height: 40,
    borderRadius: radii.round,
    backgroundColor: colors.skeleton,
  },
  lines: { flex: 1, gap: 7 },
  line: {
    width: "28%",
    height: 13,
    borderRadius: radii.round,
    backgroundColor: colors.skeleton,
  },
  longLine: { width: "55%" },
  picture: {
    height: 160,
    borderRadius: radii.tile,
    backgroundColor: colors.skeleton,
  },
});
