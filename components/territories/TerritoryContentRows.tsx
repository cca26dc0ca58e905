import { router } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { FileArrowUpIcon } from "phosphor-react-native/src/icons/FileArrowUp";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { OfflineMapRow } from "@/components/map/OfflineMapRow";
import { ExportSheet } from "@/components/mapFiles/ExportSheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { formatNumber } from "@/lib/formatting";
import { countFeatures } from "@/services/database/queries/features";
import { canEditTerritory } from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";

/** The list of features, the offline map, import and export, as far as the user's role allows. */
export function TerritoryContentRows({
  territory,
}: {
  territory: Territory;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const territoryId = territory.id;
  const featureCount = useDatabaseQuery(countFeatures, territoryId);
  const [isExportVisible, setIsExportVisible] = useState(false);
  const canExport = territory.role !== "guest" && featureCount > 0;

  return (
    <>
      <RowGroup>
        <ListRow
          title={t("territories.features.title")}
          subtitle={
            featureCount > 0
              ? t("territories.features.count", {
                  number: formatNumber(featureCount, locale),
                })
              : undefined
          }
          leading={<IconTile icon={MapPinIcon} />}
          onPress={() => router.push(`/territories/${territoryId}/features`)}
        />
        {featureCount > 0 && <OfflineMapRow territoryId={territoryId} />}
        {canEditTerritory(territory) && (
          <ListRow
            title={t("territories.actions.import")}
            leading={<IconTile icon={FileArrowUpIcon} />}
            onPress={() =>
              router.push({
                pathname: "/territories/import",
                params: { territoryId },
              })
            }
          />
        )}
        {canExport && (
          <ListRow
            title={t("territories.actions.export")}
            leading={<IconTile icon={ExportIcon} />}
            onPress={() => setIsExportVisible(true)}
          />
        )}
      </RowGroup>
      {canExport && (
        <ExportSheet
          isVisible={isExportVisible}
          onClose={() => setIsExportVisible(false)}
          territoryId={territoryId}
        />
      )}
    </>
  );
}
