import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import landscape from "@/assets/images/landscape-dawn.webp";
import { GoogleButton } from "@/components/accounts/GoogleButton";
import { AppText } from "@/components/common/AppText";
import { Logo } from "@/components/common/Logo";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { Screen } from "@/components/common/Screen";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { colors, spacing } from "@/theme";

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const hasExpired = useStore(
    authentication.store,
    (state) => state.status === "expired",
  );
  const {
    runAction: signIn,
    isRunning,
    errorMessage,
  } = useAsyncAction(authentication.signIn);

  return (
    <Screen hasHero>
      <View aria-hidden style={styles.landscape}>
        <Image
          source={landscape}
          accessibilityLabel=""
          contentPosition="bottom"
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.background, colors.backgroundTransparent]}
          style={styles.gradient}
        />
      </View>
      <View style={styles.brand}>
        <View style={styles.appIcon}>
          <Logo size={68} color="surface" />
        </View>
        <AppText role="heading" variant="numeral">
          {t("common.appName")}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.tagline}>
          {t("accounts.signIn.tagline")}
        </AppText>
      </View>
      <View style={styles.actions}>
        <PinnedFooter>
          {hasExpired && <Notice message={t("accounts.signIn.expired")} />}
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : (
            <OfflineNotice message={t("accounts.signIn.offline")} />
          )}
          <GoogleButton isLoading={isRunning} onPress={signIn} />
        </PinnedFooter>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: "48%",
  },
  gradient: { height: "24%" },
  brand: {
    flex: 11,
    alignItems: "center",
    justifyContent: "center",
    gap: 14,
    paddingHorizontal: spacing.textMargin,
  },
  appIcon: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 28,
    backgroundColor: colors.primary,
  },
  tagline: { maxWidth: 272, fontSize: 18, lineHeight: 25 },
  actions: { flex: 9, justifyContent: "flex-end", paddingBottom: 14 },
});
