import Constants from "expo-constants";
import { router } from "expo-router";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/accounts/AppIcon";
import { ContactRow } from "@/components/accounts/ContactRow";
import { ExplanationRow } from "@/components/accounts/ExplanationRow";
import { AppText } from "@/components/common/AppText";
import { CardStack } from "@/components/common/CardStack";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SectionTitle } from "@/components/common/SectionTitle";
import { useServices } from "@/hooks/useServices";
import { spacing } from "@/theme";

const CREDITS = ["maps", "animals", "icons", "fonts"] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { contactEmail } = useServices().adapters.configuration;

  return (
    <Screen hasHero>
      <ScreenHeader title={t("about.title")} hasOfflineBanner={false} />
      <CardStack>
        <View style={styles.brand}>
          <AppIcon />
          <AppText variant="screenTitle">{t("common.appName")}</AppText>
          <AppText color="textSecondary">
            {t("about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <RowGroup>
          <ListRow
            title={t("about.rules.title")}
            leading={<IconTile icon={HandshakeIcon} />}
            onPress={() => router.push("/community-rules")}
          />
          {contactEmail !== "" && <ContactRow email={contactEmail} />}
        </RowGroup>
        <SectionTitle title={t("about.credits.title")} />
        <RowGroup>
          {CREDITS.map((name) => (
            <ExplanationRow
              key={name}
              title={t(`about.credits.${name}.title`)}
              message={t(`about.credits.${name}.message`)}
            />
          ))}
        </RowGroup>
      </CardStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: spacing.cardPadding,
  },
});
