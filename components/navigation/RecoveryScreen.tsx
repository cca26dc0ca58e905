import * as SplashScreen from "expo-splash-screen";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { colors, spacing } from "@/theme";

/** Replaces the navigator after a render error, or when the stored sign-in cannot be opened. */
export function RecoveryScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon={WarningCircleIcon}
        title={t("common.states.recovery.title")}
        message={t("common.states.recovery.message")}
      >
        <Button label={t("common.actions.retry")} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.cardMargin,
    backgroundColor: colors.background,
  },
});
