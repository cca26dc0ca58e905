import type { ReactNode } from "react";

import { RowGroup } from "@/components/common/RowGroup";
import { SectionTitle } from "@/components/common/SectionTitle";
import { useDownloadOffer } from "@/hooks/map/useDownloadOffer";
import { useOfflineMapStatus } from "@/hooks/map/useOfflineMapStatus";
import type { Territory } from "@/services/database/schema/territories";

import { DownloadRow } from "./DownloadRow";
import { OfflineMapRow } from "./OfflineMapRow";

/** One territory on the storage screen: its offline maps, or the offer to download one. */
export function StoredMapsSection({
  territory,
}: {
  territory: Territory;
}): ReactNode {
  const { downloads } = useOfflineMapStatus(territory.id);
  const { downloadLayer } = useDownloadOffer(territory.id);

  return (
    <>
      <SectionTitle title={territory.name} />
      <RowGroup>
        {downloads.map((download) => (
          <DownloadRow
            key={download.layer}
            download={download}
            onUpdate={() => downloadLayer(download.layer)}
          />
        ))}
        {downloads.length === 0 && <OfflineMapRow territoryId={territory.id} />}
      </RowGroup>
    </>
  );
}
