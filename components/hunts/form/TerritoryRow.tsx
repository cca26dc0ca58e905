import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { TerritoryPickerSheet } from "@/components/territories/TerritoryPickerSheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { HuntDayFormValues } from "@/lib/validation/hunts";
import { getTerritories } from "@/services/database/queries/territories";

export function TerritoryRow({
  control,
}: {
  control: Control<HuntDayFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { value: territoryId, onChange } = useController({
    control,
    name: "territoryId",
  }).field;
  const territory = useDatabaseQuery(getTerritories).find(
    ({ id }) => id === territoryId,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        title={t("hunts.form.territory")}
        subtitle={
          territory?.name ??
          t(territoryId ? "hunts.form.noAccess" : "hunts.form.none")
        }
        leading={<IconTile icon={MapTrifoldIcon} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <TerritoryPickerSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        isEditableOnly
        selectedId={territoryId}
        onSelect={onChange}
        onClear={() => onChange(null)}
      />
    </>
  );
}
