import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { RoundButton } from "@/components/common/RoundButton";
import { MAX_ANIMAL_COUNT } from "@/lib/validation/reports";
import { sizes } from "@/theme";

interface Props {
  count: number;
  onChange: (count: number) => void;
}

export function CountStepper({ count, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.label}>
        {t("live.report.count")}
      </AppText>
      <RoundButton
        icon={MinusIcon}
        label={t("live.report.decrease")}
        size={sizes.row}
        isRepeatable
        isDisabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <AppText
        variant="screenTitle"
        isCentered
        aria-live="polite"
        style={styles.count}
      >
        {count}
      </AppText>
      <RoundButton
        icon={PlusIcon}
        label={t("live.report.increase")}
        size={sizes.row}
        isRepeatable
        isDisabled={count >= MAX_ANIMAL_COUNT}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
  count: { minWidth: 64 },
});
