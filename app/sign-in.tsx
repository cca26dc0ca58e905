import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import landscape from "@/assets/images/landscape-dawn.webp";
import { AppIcon } from "@/components/accounts/AppIcon";
import { GoogleButton } from "@/components/accounts/GoogleButton";
import { AppText } from "@/components/common/AppText";
import { HeroBackground } from "@/components/common/HeroBackground";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { Screen } from "@/components/common/Screen";
import { Touchable } from "@/components/common/Touchable";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { colors, sizes, spacing } from "@/theme";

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
    <Screen>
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
        <LinearGradient
          colors={[colors.transparent, colors.overlay]}
          locations={[0, 0.5]}
          style={styles.linkScrim}
        />
      </View>
      {/* Above the landscape, whose opaque top would cut the circles in a short window. */}
      <HeroBackground />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <AppIcon />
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
            <Touchable
              role="link"
              onPress={() => router.push("/community-rules")}
              style={styles.rulesLink}
            >
              <AppText variant="label" color="surface" isCentered>
                {t("accounts.signIn.acceptance")}
                {"\n"}
                <AppText
                  variant="secondaryStrong"
                  color="surface"
                  style={styles.rulesName}
                >
                  {t("accounts.signIn.rules")}
                </AppText>
              </AppText>
            </Touchable>
          </PinnedFooter>
        </View>
      </ScrollView>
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
    justifyContent: "space-between",
  },
  gradient: { height: "24%" },
  // Keeps the white rules link at 4.5:1 over the light gaps between the trees.
  linkScrim: { height: 170 },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 14,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.textMargin,
  },
  tagline: { maxWidth: 272, fontSize: 18, lineHeight: 25 },
  actions: { flexGrow: 1, justifyContent: "flex-end" },
  rulesLink: { minHeight: sizes.touchTarget, justifyContent: "center" },
  rulesName: { textDecorationLine: "underline" },
});
