import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { colors, floatingShadow, fonts, radii } from "@/theme";

interface Props {
  title: string;
  detail?: string;
}

/** The white pill of a marker. A long title is truncated; the detail never is. */
export function MapLabel({ title, detail }: Props): ReactNode {
  return (
    <View style={styles.label}>
      <AppText variant="caption" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  title: { maxWidth: 120, fontFamily: fonts.semiBold },
});
