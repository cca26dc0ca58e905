import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, colors, sizes } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const MIN_TEXTS_WIDTH = 136;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the caret of a pressable row; null removes it. A string shows as secondary text. */
  trailing?: ReactNode;
  /** Replaces the caret, and moves below the texts when it would leave them less than MIN_TEXTS_WIDTH. */
  badge?: ReactNode;
  /** A control beside the pressable area, so that buttons never nest. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  badge,
  action,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="bodyMedium" color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {badge}
      </View>
      {typeof trailing === "string" ? (
        <AppText
          variant="secondary"
          color="textSecondary"
          numberOfLines={2}
          style={styles.value}
        >
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
      {onPress && trailing === undefined && !badge && !action && (
        <CaretRightIcon size={16} weight="bold" color={colors.text} />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: sizes.row,
    paddingVertical: 8,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 4,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXTS_WIDTH },
  value: { maxWidth: "50%", textAlign: "right" },
});
