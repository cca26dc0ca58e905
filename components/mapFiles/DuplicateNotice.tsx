import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { FeatureGeometry } from "@/lib/geometry/types";
import type { ImportItem } from "@/lib/mapFiles/importItems";
import { getFeatures } from "@/services/database/queries/features";

interface Props {
  territoryId: string;
  includedItems: ImportItem[];
  onExclude: (items: ImportItem[]) => void;
}

function getGeometryKey({ geometry }: { geometry: FeatureGeometry }): string {
  return JSON.stringify(geometry.coordinates);
}

/** Warns about the items whose coordinates equal those of a feature of `territoryId`. */
export function DuplicateNotice({
  territoryId,
  includedItems,
  onExclude,
}: Props): ReactNode {
  const { t } = useTranslation();
  const storedFeatures = useDatabaseQuery(getFeatures, territoryId);
  const storedKeys = useMemo(
    () => new Set(storedFeatures.map(getGeometryKey)),
    [storedFeatures],
  );
  const duplicates = includedItems.filter((item) =>
    storedKeys.has(getGeometryKey(item)),
  );
  const count = duplicates.length;
  if (count === 0) {
    return null;
  }

  return (
    <Notice message={t("mapFiles.preview.duplicates", { count })}>
      <Button
        label={t("mapFiles.preview.excludeDuplicates", { count })}
        variant="secondary"
        size="small"
        onPress={() => onExclude(duplicates)}
      />
    </Notice>
  );
}
