import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { UnavailableState } from "@/components/common/UnavailableState";
import { DrawingView } from "@/components/territories/drawing/DrawingView";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { FEATURE_TYPES, type FeatureType } from "@/lib/territories";
import { findFeature } from "@/services/database/queries/features";
import {
  canEditTerritory,
  findTerritory,
} from "@/services/database/queries/territories";

export default function DrawingScreen(): ReactNode {
  const { territoryId, type, featureId } = useLocalSearchParams<{
    territoryId: string;
    type: FeatureType;
    featureId?: string;
  }>();
  const territory = useDatabaseQuery(findTerritory, territoryId);
  // The drawing outlives its feature: saving restores a tombstone, and creates a feature that was discarded.
  const feature = useDatabaseQuery(findFeature, featureId ?? "");
  const isValidTarget = feature
    ? feature.type === type
    : FEATURE_TYPES.includes(type);

  if (!territory || !canEditTerritory(territory) || !isValidTarget) {
    return (
      <Screen>
        <ScreenHeader backKind="close" />
        <UnavailableState />
      </Screen>
    );
  }
  return (
    <DrawingView target={{ territoryId, type, featureId }} feature={feature} />
  );
}
