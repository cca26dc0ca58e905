import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { useImportPreview } from "@/hooks/mapFiles/useImportPreview";
import { useLocale } from "@/hooks/useLocale";
import { formatNumber } from "@/lib/formatting";
import {
  getDefaultTerritoryName,
  type ImportItem,
} from "@/lib/mapFiles/importItems";
import type { ParsedMapFile } from "@/lib/mapFiles/types";

import { DestinationOptions } from "./DestinationOptions";
import { DuplicateNotice } from "./DuplicateNotice";
import { ImportChoiceSheet } from "./ImportChoiceSheet";
import { ImportList } from "./ImportList";
import { ImportSummaryCard } from "./ImportSummaryCard";

interface Props {
  fileName: string;
  mapFile: ParsedMapFile;
  initialTerritoryId?: string;
  onPickFile: () => void;
}

export function ImportPreview({
  fileName,
  mapFile: { features, skippedFeatures },
  initialTerritoryId,
  onPickFile,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const preview = useImportPreview(
    features,
    getDefaultTerritoryName(fileName),
    initialTerritoryId,
  );
  const [editedItems, setEditedItems] = useState<ImportItem[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { includedItems, destination, isSaved, errorMessage } = preview;
  const hasFeatures = features.length > 0;
  const truncatedCount = includedItems.filter(
    (item) => item.isTextTruncated,
  ).length;

  function editItems(items: ImportItem[]): void {
    setEditedItems(items);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ImportList
        items={preview.items}
        skippedFeatures={skippedFeatures}
        onEditItems={editItems}
      >
        <ImportSummaryCard
          fileName={fileName}
          includedItems={includedItems}
          skippedCount={skippedFeatures.length}
        />
        {truncatedCount > 0 && (
          <Notice
            message={t("mapFiles.preview.truncated", { count: truncatedCount })}
          />
        )}
        {hasFeatures ? (
          <DestinationOptions destination={destination} />
        ) : (
          <Notice message={t("mapFiles.preview.nothingImportable")} />
        )}
        {destination.territory && !isSaved && (
          <DuplicateNotice
            territoryId={destination.territory.id}
            includedItems={includedItems}
            onExclude={(items) => preview.setChoice(items, "excluded")}
          />
        )}
      </ImportList>
      <PinnedFooter>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        {hasFeatures ? (
          <Button
            label={t("mapFiles.preview.save", {
              count: includedItems.length,
              number: formatNumber(includedItems.length, locale),
            })}
            isDisabled={includedItems.length === 0}
            isLoading={isSaved}
            onPress={preview.saveItems}
          />
        ) : (
          <Button label={t("mapFiles.pickFile")} onPress={onPickFile} />
        )}
      </PinnedFooter>
      <ImportChoiceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        items={editedItems}
        onSelect={(choice) => preview.setChoice(editedItems, choice)}
      />
    </>
  );
}
