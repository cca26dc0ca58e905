import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { useDownloadOffer } from "@/hooks/map/useDownloadOffer";
import { useOfflineMapStatus } from "@/hooks/map/useOfflineMapStatus";
import { useLocale } from "@/hooks/useLocale";
import { formatMegabytes } from "@/lib/formatting";
import type { Bounds } from "@/lib/geometry/types";
import { BASE_LAYERS } from "@/lib/maps/baseLayers";
import type { DownloadState } from "@/services/maps/layerDownloads";

const SATISFIED_STATES: DownloadState[] = ["queued", "complete", "partial"];

interface Props {
  territoryId: string;
  visibleBounds: Bounds | null;
}

/** Downloads, resumes or updates every layer that needs it. Absent when none does. */
export function DownloadAllButton({
  territoryId,
  visibleBounds,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { downloads } = useOfflineMapStatus(territoryId);
  const { estimatedByteCounts, downloadLayer } = useDownloadOffer(
    territoryId,
    visibleBounds,
  );
  const missingLayers = BASE_LAYERS.filter(
    (layer) =>
      estimatedByteCounts[layer] > 0 &&
      !downloads.some(
        (download) =>
          download.layer === layer && SATISFIED_STATES.includes(download.state),
      ),
  );
  const byteCount = missingLayers.reduce(
    (sum, layer) => sum + estimatedByteCounts[layer],
    0,
  );

  return (
    missingLayers.length > 0 && (
      <Button
        icon={DownloadSimpleIcon}
        label={t("maps.offline.downloadAll", {
          size: formatMegabytes(byteCount, locale),
        })}
        onPress={() => missingLayers.forEach(downloadLayer)}
      />
    )
  );
}
