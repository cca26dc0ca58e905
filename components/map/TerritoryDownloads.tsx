import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";
import { RowGroup } from "@/components/common/RowGroup";
import { useBaseLayer } from "@/hooks/map/useBaseLayer";
import { useDownloadOffer } from "@/hooks/map/useDownloadOffer";
import { useOfflineMapStatus } from "@/hooks/map/useOfflineMapStatus";
import type { Bounds } from "@/lib/geometry/types";

import { DownloadOfferRow } from "./DownloadOfferRow";
import { DownloadRow } from "./DownloadRow";

interface Props {
  territoryId: string;
  /** Downloaded in place of a territory that is empty or too large. */
  visibleBounds: Bounds | null;
}

/** The layer sheet's list: the territory's offline maps, and the offer to download the current layer. */
export function TerritoryDownloads({
  territoryId,
  visibleBounds,
}: Props): ReactNode {
  const { t } = useTranslation();
  const currentLayer = useBaseLayer();
  const { downloads } = useOfflineMapStatus(territoryId);
  const { territoryProblem, bounds, estimatedByteCounts, downloadLayer } =
    useDownloadOffer(territoryId, visibleBounds);
  const hasOffer =
    bounds !== null && !downloads.some(({ layer }) => layer === currentLayer);

  return (
    <>
      {territoryProblem && (
        <Notice
          icon={InfoIcon}
          tone={bounds ? "neutral" : "accent"}
          message={`${t(`maps.offline.territoryProblems.${territoryProblem}`)} ${t(bounds ? "maps.offline.visibleArea" : "maps.offline.zoomIn")}`}
        />
      )}
      {(hasOffer || downloads.length > 0) && (
        <RowGroup isOutlined>
          {downloads.map((download) => (
            <DownloadRow
              key={download.layer}
              download={download}
              onUpdate={() => downloadLayer(download.layer)}
            />
          ))}
          {hasOffer && (
            <DownloadOfferRow
              layer={currentLayer}
              estimatedByteCount={estimatedByteCounts[currentLayer]}
              onDownload={() => downloadLayer(currentLayer)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
