import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProfileForm } from "@/components/accounts/ProfileForm";
import { SessionGate } from "@/components/accounts/SessionGate";
import { AppText } from "@/components/common/AppText";
import { BackButton } from "@/components/common/BackButton";
import { Screen } from "@/components/common/Screen";
import { useServices } from "@/hooks/useServices";

// At a larger scale, "connaissance" breaks inside the word in a 320-point window.
const MAX_TITLE_SCALE = 1.3;

export default function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const header = (
    <View style={styles.header}>
      <View>
        <AppText
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {t("accounts.setup.title")}
        </AppText>
        <View style={styles.closeButton}>
          <BackButton kind="close" onPress={authentication.signOut} />
        </View>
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
  // Beside the title's short first line, which leaves the whole width to the second.
  closeButton: { position: "absolute", top: 0, right: 0 },
});
