import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import {
  applyChoice,
  createImportItems,
  type ImportChoice,
  type ImportItem,
} from "@/lib/mapFiles/importItems";
import type { ParsedFeature } from "@/lib/mapFiles/types";
import { openTerritoryMap } from "@/lib/territoryNavigation";
import {
  canEditTerritory,
  getTerritories,
} from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import { importFeatures } from "@/services/operations/mapFiles";
import { showToast } from "@/stores/toastStore";

export interface DestinationSelection {
  /** Undefined selects a new territory. */
  territory: Territory | undefined;
  newTerritoryName: string;
  hasEditableTerritory: boolean;
  selectTerritory: (territoryId: string | undefined) => void;
}

interface ImportPreviewState {
  items: ImportItem[];
  includedItems: ImportItem[];
  setChoice: (editedItems: ImportItem[], choice: ImportChoice) => void;
  destination: DestinationSelection;
  saveItems: () => void;
  isSaved: boolean;
  errorMessage: string | null;
}

export function useImportPreview(
  features: ParsedFeature[],
  newTerritoryName: string,
  initialTerritoryId?: string,
): ImportPreviewState {
  const { t } = useTranslation();
  const session = useSession();
  const [items, setItems] = useState(() => createImportItems(features));
  const [territoryId, selectTerritory] = useState(initialTerritoryId);
  const [isSaved, setIsSaved] = useState(false);
  const editableTerritories =
    useDatabaseQuery(getTerritories).filter(canEditTerritory);
  const territory = editableTerritories.find(({ id }) => id === territoryId);
  const includedItems = items.filter((item) => item.isIncluded);

  function setChoice(editedItems: ImportItem[], choice: ImportChoice): void {
    const indexes = new Set(editedItems.map((item) => item.index));
    setItems(
      items.map((item) =>
        indexes.has(item.index) ? applyChoice(item, choice) : item,
      ),
    );
  }

  const { runAction: saveItems, errorMessage } = useAsyncAction(async () => {
    const savedTerritoryId = importFeatures(
      session,
      territory ? { territoryId: territory.id } : { newTerritoryName },
      includedItems,
    );
    setIsSaved(true);
    showToast(t("mapFiles.preview.saved", { count: includedItems.length }));
    openTerritoryMap(savedTerritoryId);
  });

  return {
    items,
    includedItems,
    setChoice,
    destination: {
      territory,
      newTerritoryName,
      hasEditableTerritory: editableTerritories.length > 0,
      selectTerritory,
    },
    saveItems,
    isSaved,
    errorMessage,
  };
}
