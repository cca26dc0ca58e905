import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { OptionGrid } from "@/components/common/OptionGrid";
import { OptionTile } from "@/components/common/OptionTile";
import { FEATURE_CATEGORY_ICONS } from "@/components/map/featureIcons";
import {
  FEATURE_CATEGORIES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from "@/lib/territories";
import type { FeatureFormValues } from "@/lib/validation/territories";
import { spacing } from "@/theme";

interface Props {
  control: Control<FeatureFormValues>;
  hasCategory: boolean;
}

export function FeatureFields({ control, hasCategory }: Props): ReactNode {
  const { t } = useTranslation();
  const { field: categoryField } = useController({ control, name: "category" });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.name}>
          <FormTextField
            control={control}
            name="name"
            label={t("territories.editor.name")}
            maxLength={MAX_NAME_LENGTH}
          />
        </View>
        {categoryField.value === "stand" && (
          <View style={styles.standNumber}>
            <FormTextField
              control={control}
              name="standNumber"
              label={t("territories.editor.standNumber")}
              inputMode="numeric"
            />
          </View>
        )}
      </View>
      {hasCategory && (
        <Field label={t("territories.editor.category")}>
          <OptionGrid columnCount={3}>
            {FEATURE_CATEGORIES.map((category) => (
              <OptionTile
                key={category}
                icon={FEATURE_CATEGORY_ICONS[category]}
                label={t(`territories.categories.${category}`)}
                isSelected={categoryField.value === category}
                onPress={() => categoryField.onChange(category)}
              />
            ))}
          </OptionGrid>
        </Field>
      )}
      <FormTextField
        control={control}
        name="notes"
        label={t("territories.editor.notes")}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap },
  name: { flex: 1 },
  standNumber: { width: 112 },
});
