import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { IconTile } from "@/components/common/IconTile";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { useTerritoryDetails } from "@/hooks/territories/useTerritoryDetails";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import {
  canEditTerritory,
  getTerritories,
} from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";

import { TerritoryThumbnail } from "./TerritoryThumbnail";

const THUMBNAIL_SIZE = 48;

interface Props {
  isVisible: boolean;
  onClose: () => void;
  onDismissed?: () => void;
  selectedId?: string | null;
  onSelect: (territoryId: string) => void;
  /** Adds a "no territory" option. */
  onClear?: () => void;
  isEditableOnly?: boolean;
  footer?: ReactNode;
}

interface OptionProps {
  territory: Territory;
  isSelected: boolean;
  onPress: () => void;
}

function TerritoryOption({
  territory,
  isSelected,
  onPress,
}: OptionProps): ReactNode {
  const details = useTerritoryDetails(territory);
  return (
    <SelectableRow
      role="radio"
      title={territory.name}
      subtitle={details}
      leading={
        <TerritoryThumbnail territoryId={territory.id} size={THUMBNAIL_SIZE} />
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

export function TerritoryPickerSheet({
  selectedId,
  onSelect,
  onClear,
  isEditableOnly = false,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const allTerritories = useDatabaseQuery(getTerritories);
  const territories = isEditableOnly
    ? allTerritories.filter(canEditTerritory)
    : allTerritories;

  function selectTerritory(territoryId: string): void {
    onSelect(territoryId);
    sheetProps.onClose();
  }

  function clearSelection(): void {
    onClear?.();
    sheetProps.onClose();
  }

  return (
    <Sheet title={t("territories.picker.title")} {...sheetProps}>
      <View role="radiogroup">
        {territories.map((territory) => (
          <TerritoryOption
            key={territory.id}
            territory={territory}
            isSelected={territory.id === selectedId}
            onPress={() => selectTerritory(territory.id)}
          />
        ))}
        {onClear && (
          <SelectableRow
            role="radio"
            title={t("territories.picker.none")}
            leading={
              <IconTile
                icon={ProhibitIcon}
                tone="neutral"
                weight="regular"
                size={THUMBNAIL_SIZE}
              />
            }
            isSelected={!selectedId}
            onPress={clearSelection}
          />
        )}
      </View>
      {territories.length === 0 && (
        <EmptyState
          isCompact
          title={t("territories.picker.empty.title")}
          message={t("territories.picker.empty.message")}
        />
      )}
    </Sheet>
  );
}
