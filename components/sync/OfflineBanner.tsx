import { router } from "expo-router";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useUnsentSummary } from "@/hooks/useUnsentSummary";
import { joinDetails } from "@/lib/formatting";
import { colors, radii, sizes, spacing } from "@/theme";

/** Shows while the phone is offline or an item has failed, and opens the unsent items. */
export function OfflineBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { hasFailedItem, description } = useUnsentSummary();
  if (!isOffline && !hasFailedItem) {
    return null;
  }

  const BannerIcon = isOffline ? CloudSlashIcon : WarningCircleIcon;
  return (
    <Touchable
      onPress={() => router.navigate("/unsent-items")}
      hitSlop={4}
      style={[styles.banner, !isOffline && styles.failureBanner, style]}
    >
      <BannerIcon size={20} color={colors.surface} />
      <AppText
        variant="label"
        color="surface"
        aria-live="polite"
        style={styles.text}
      >
        {joinDetails(isOffline && t("sync.offline"), description)}
      </AppText>
      <CaretRightIcon size={16} weight="bold" color={colors.surface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.chip,
    marginHorizontal: spacing.cardMargin,
    marginBottom: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
  },
  failureBanner: { backgroundColor: colors.danger },
  text: { flex: 1 },
});
