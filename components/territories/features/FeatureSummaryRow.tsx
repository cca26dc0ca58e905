import type { ReactNode } from "react";

import { ListRow, type ListRowProps } from "@/components/common/ListRow";
import { FeatureIcon } from "@/components/map/FeatureIcon";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { useLocale } from "@/hooks/useLocale";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { getFeatureKindLabel, getFeatureTitle } from "@/lib/featureLabels";
import { formatHectares, joinDetails } from "@/lib/formatting";
import type { FeatureSummary } from "@/services/database/queries/featureSummaries";
import { getFeatureKey } from "@/services/sync/features/territories/keys";

interface Props extends Pick<ListRowProps, "onPress" | "action"> {
  feature: FeatureSummary;
}

export function FeatureSummaryRow({ feature, ...rowProps }: Props): ReactNode {
  const locale = useLocale();
  const { state } = useSyncStatus(getFeatureKey(feature.id));
  // An imported feature waits in a batch, and has no outbox item of its own.
  const isInUnsentBatch = state === "synced" && !feature.isOnServer;

  return (
    <ListRow
      title={getFeatureTitle(feature)}
      subtitle={joinDetails(
        feature.name && getFeatureKindLabel(feature),
        feature.type !== "poi" && formatHectares(feature.areaHectares, locale),
      )}
      leading={<FeatureIcon feature={feature} />}
      badge={<SyncBadge state={isInUnsentBatch ? "pending" : state} />}
      {...rowProps}
    />
  );
}
