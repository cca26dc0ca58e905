import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/common/Chip";
import { Field } from "@/components/common/Field";
import { HUNT_ROLES } from "@/lib/huntRoles";
import type { HuntRole } from "@/services/database/schema/rosters";
import { spacing } from "@/theme";

interface Props {
  value: HuntRole;
  onChange: (role: HuntRole) => void;
}

export function RoleField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t("rosters.rollCall.role")}>
      <View style={styles.chips}>
        {HUNT_ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`rosters.roles.${role}`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
