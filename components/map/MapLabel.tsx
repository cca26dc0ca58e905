import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { colors, floatingShadow, fonts, radii } from "@/theme";

interface Props {
  title: string;
  detail?: string;
  icon?: Icon;
}

/** The white pill of a marker. A long title is truncated; the detail never is. */
export function MapLabel({ title, detail, icon: LabelIcon }: Props): ReactNode {
  return (
    <View style={styles.label}>
      {LabelIcon && <LabelIcon size={14} weight="fill" color={colors.text} />}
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
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  title: { maxWidth: 120, fontFamily: fonts.semiBold },
});
