import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TerritoryMap } from "@/components/map/TerritoryMap";
import type { StandPlanState } from "@/hooks/rosters/useStandPlan";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { getBounds } from "@/lib/geometry/bounds";
import type { Drive } from "@/services/database/queries/drives";
import { findFeature } from "@/services/database/queries/features";
import { radii } from "@/theme";

import { OwnStandMarker } from "./OwnStandMarker";

const WINDOW_HEIGHT_RATIO = 0.27;

interface Props {
  territoryId: string | null;
  drive: Drive;
  plan: StandPlanState;
}

export function PlanMap({ territoryId, drive, plan }: Props): ReactNode {
  const { userId } = useSession();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const ownStand = plan.stands.find(({ person }) => person?.id === userId);
  // Undefined if the whole territory is the drive.
  const area = useDatabaseQuery(findFeature, drive.id);
  const framedFeatures =
    area && !area.deleted ? [area, ...plan.driveStands] : plan.driveStands;
  const geometries = framedFeatures.flatMap(({ geometry }) => geometry ?? []);

  return (
    <View style={[styles.map, { height }]}>
      <TerritoryMap
        territoryId={territoryId}
        bounds={getBounds(geometries)}
        frameKey={drive.id}
        isInteractive={false}
      >
        {ownStand && <OwnStandMarker stand={ownStand} />}
      </TerritoryMap>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", borderRadius: radii.card },
});
