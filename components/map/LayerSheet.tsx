import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Notice } from "@/components/common/Notice";
import { Sheet } from "@/components/common/Sheet";
import { useBaseLayer, useFallbackLayer } from "@/hooks/map/useBaseLayer";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { Bounds } from "@/lib/geometry/types";
import { intersectBounds } from "@/lib/maps/boundsRelations";
import { getMapRasters } from "@/services/database/queries/mapRasters";
import { findTerritory } from "@/services/database/queries/territories";

import { DownloadAllButton } from "./DownloadAllButton";
import { LayerPicker } from "./LayerPicker";
import { TerritoryDownloads } from "./TerritoryDownloads";

interface Props {
  isVisible: boolean;
  onClose: () => void;
  territoryId: string | null;
  visibleBounds: Bounds | null;
}

export function LayerSheet({
  isVisible,
  onClose,
  territoryId,
  visibleBounds,
}: Props): ReactNode {
  const { t } = useTranslation();
  const baseLayer = useBaseLayer();
  const fallbackLayer = useFallbackLayer();
  const territory = useDatabaseQuery(findTerritory, territoryId ?? "");
  const visibleRasters = useDatabaseQuery(getMapRasters, baseLayer).filter(
    (raster) => visibleBounds && intersectBounds(raster.bounds, visibleBounds),
  );
  const onlineOnlyRaster = visibleRasters.find(
    (raster) => !raster.isDownloadable,
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("maps.baseLayer")}
      footer={
        territory && (
          <DownloadAllButton
            territoryId={territory.id}
            visibleBounds={visibleBounds}
          />
        )
      }
    >
      <LayerPicker />
      {fallbackLayer && (
        <Notice
          message={t("maps.offline.fallbackMessage", {
            layerName: t(`maps.layers.${fallbackLayer}`),
          })}
        />
      )}
      {onlineOnlyRaster && (
        <Notice
          message={t("maps.offline.onlineOnly", {
            attribution: onlineOnlyRaster.attribution,
          })}
        />
      )}
      {baseLayer === "cadastre" && visibleRasters.length === 0 && (
        <Notice message={t("maps.noCadastre.message")} />
      )}
      {territory && (
        <>
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.heading}
          >
            {t("maps.offline.territoryTitle", { name: territory.name })}
          </AppText>
          <TerritoryDownloads
            territoryId={territory.id}
            visibleBounds={visibleBounds}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, marginBottom: -4, paddingHorizontal: 4 },
});
