import { router } from "expo-router";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { useBaseLayer } from "@/hooks/map/useBaseLayer";
import { useDownloadOffer } from "@/hooks/map/useDownloadOffer";
import { useOfflineMapStatus } from "@/hooks/map/useOfflineMapStatus";
import { joinDetails } from "@/lib/formatting";

import { DownloadOfferRow } from "./DownloadOfferRow";
import { DownloadRow } from "./DownloadRow";

/** A row for a RowGroup: says that the territory's map is ready, or shows its download, or offers the current layer. */
export function OfflineMapRow({
  territoryId,
}: {
  territoryId: string;
}): ReactNode {
  const { t } = useTranslation();
  const currentLayer = useBaseLayer();
  const { isAvailable, downloads } = useOfflineMapStatus(territoryId);
  const { territoryProblem, estimatedByteCounts, downloadLayer } =
    useDownloadOffer(territoryId);

  if (isAvailable) {
    const layerNames = downloads
      .filter(({ state }) => state === "complete")
      .map(({ layer }) => t(`maps.layers.${layer}`));
    return (
      <ListRow
        title={t("maps.offline.ready")}
        subtitle={joinDetails(...layerNames)}
        leading={<IconTile icon={CheckIcon} weight="bold" />}
        onPress={() => router.push("/offline-maps")}
      />
    );
  }

  const download =
    downloads.find(({ state }) => state === "queued") ?? downloads.at(0);
  if (download) {
    return (
      <DownloadRow
        download={download}
        title={t("maps.offline.map")}
        onUpdate={() => downloadLayer(download.layer)}
      />
    );
  }
  if (territoryProblem) {
    return (
      <ListRow
        title={t("maps.offline.map")}
        subtitle={t(`maps.offline.territoryProblems.${territoryProblem}`)}
        leading={
          <IconTile icon={CloudSlashIcon} tone="neutral" weight="bold" />
        }
      />
    );
  }

  const layer =
    estimatedByteCounts[currentLayer] > 0 ? currentLayer : "topographic";
  return (
    <DownloadOfferRow
      layer={layer}
      estimatedByteCount={estimatedByteCounts[layer]}
      onDownload={() => downloadLayer(layer)}
    />
  );
}
