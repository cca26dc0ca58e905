import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProfileForm } from "@/components/accounts/ProfileForm";
import { SessionGate } from "@/components/accounts/SessionGate";
import { AppText } from "@/components/common/AppText";
import { BackButton } from "@/components/common/BackButton";
import { Screen } from "@/components/common/Screen";
import { useServices } from "@/hooks/useServices";

export default function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {t("accounts.setup.title")}
        </AppText>
        <BackButton kind="close" onPress={authentication.signOut} />
      </View>
      <AppText color="textSecondary">{t("accounts.setup.message")}</AppText>
    </View>
  );

  return (
    <Screen backgroundColor="surface">
      <SessionGate>
        <ProfileForm header={header} submitLabel={t("accounts.setup.submit")} />
      </SessionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 30 },
  titleRow: { flexDirection: "row", gap: 8 },
  title: { flex: 1 },
});
