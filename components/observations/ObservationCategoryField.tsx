import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";
import { OptionGrid } from "@/components/common/OptionGrid";
import { OptionTile } from "@/components/common/OptionTile";
import {
  OBSERVATION_CATEGORIES,
  type ObservationFormValues,
} from "@/lib/validation/observation";

import { CATEGORY_ICONS } from "./categoryIcons";

export function ObservationCategoryField({
  control,
}: {
  control: Control<ObservationFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({
    control,
    name: "category",
  }).field;

  return (
    <>
      <OptionGrid columnCount={2}>
        {OBSERVATION_CATEGORIES.map((category) => (
          <OptionTile
            key={category}
            label={t(`observations.categories.${category}`)}
            icon={CATEGORY_ICONS[category]}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </OptionGrid>
      {(value === "disease_or_death" || value === "incident") && (
        <Notice message={t(`observations.form.advice.${value}`)} />
      )}
    </>
  );
}
