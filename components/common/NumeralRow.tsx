import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLocale } from "@/hooks/useLocale";
import { formatNumber } from "@/lib/formatting";

import { AppText } from "./AppText";

interface Props {
  figures: { value: number; label: string }[];
}

export function NumeralRow({ figures }: Props): ReactNode {
  const locale = useLocale();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText
            variant="numeral"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(value, locale)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  figure: { flex: 1 },
});
