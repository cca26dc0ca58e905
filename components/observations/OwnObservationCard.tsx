import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SyncFailure } from "@/components/sync/SyncFailure";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { getObservationKey } from "@/services/database/queries/observations";
import type { Observation } from "@/services/database/schema/observations";
import { spacing } from "@/theme";

import { ObservationCard } from "./ObservationCard";

export function OwnObservationCard({
  observation,
}: {
  observation: Observation;
}): ReactNode {
  const syncStatus = useSyncStatus(getObservationKey(observation.id));
  return (
    <View style={styles.item}>
      <ObservationCard observation={observation} syncState={syncStatus.state}>
        {syncStatus.state === "failed" && (
          <SyncFailure item={syncStatus.failedItem} />
        )}
      </ObservationCard>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.cardMargin, marginBottom: spacing.gap },
});
