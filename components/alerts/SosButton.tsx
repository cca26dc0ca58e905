import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { colors, floatingShadow, radii, sizes } from "@/theme";

export function SosButton({ huntDayId }: { huntDayId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("alerts.sos.label")}
      onPress={() => router.navigate(`/emergency/${huntDayId}`)}
      style={styles.button}
    >
      <AppText variant="control" color="surface" maxFontSizeMultiplier={1.3}>
        {t("alerts.sos.button")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.row,
    height: sizes.row,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.danger,
    ...floatingShadow,
  },
});
