import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { SectionTitle } from "@/components/common/SectionTitle";
import { SelectableRow } from "@/components/common/SelectableRow";
import { TerritoryPickerSheet } from "@/components/territories/TerritoryPickerSheet";
import type { DestinationSelection } from "@/hooks/mapFiles/useImportPreview";

export function DestinationOptions({
  destination,
}: {
  destination: DestinationSelection;
}): ReactNode {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { territory, newTerritoryName, hasEditableTerritory, selectTerritory } =
    destination;
  const newTerritoryRowProps = {
    title: t("mapFiles.destination.new"),
    subtitle: newTerritoryName,
    leading: <IconTile icon={PlusIcon} weight="bold" />,
  };

  return (
    <>
      <SectionTitle title={t("mapFiles.destination.title")} />
      {hasEditableTerritory ? (
        <View role="radiogroup" aria-label={t("mapFiles.destination.title")}>
          <RowGroup>
            <SelectableRow
              {...newTerritoryRowProps}
              role="radio"
              isSelected={!territory}
              onPress={() => selectTerritory(undefined)}
            />
            <SelectableRow
              role="radio"
              title={t("mapFiles.destination.existing")}
              subtitle={
                territory?.name ?? t("mapFiles.destination.existingHint")
              }
              leading={<IconTile icon={MapTrifoldIcon} />}
              isSelected={territory !== undefined}
              onPress={() => setIsPickerVisible(true)}
            />
          </RowGroup>
        </View>
      ) : (
        <RowGroup>
          <ListRow {...newTerritoryRowProps} />
        </RowGroup>
      )}
      <TerritoryPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        isEditableOnly
        selectedId={territory?.id}
        onSelect={selectTerritory}
      />
    </>
  );
}
