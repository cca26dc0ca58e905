import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncFailure } from "@/components/sync/SyncFailure";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { isRefusalCode } from "@/services/api/errors";
import { getObservationKey } from "@/services/database/queries/observations";
import type { Observation } from "@/services/database/schema/observations";
import { moveObservationToDraft } from "@/services/operations/observations";
import { showToast } from "@/stores/toastStore";
import { spacing } from "@/theme";

import { ObservationCard } from "./ObservationCard";

export function OwnObservationCard({
  observation,
}: {
  observation: Observation;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const syncStatus = useSyncStatus(getObservationKey(observation.id));

  function editObservation(outboxItemId: number): void {
    if (!moveObservationToDraft(session, observation, outboxItemId)) {
      showToast(t("observations.form.draftInProgress"));
    }
    router.push("/observations/new");
  }

  return (
    <View style={styles.item}>
      <ObservationCard observation={observation} syncState={syncStatus.state}>
        {syncStatus.state === "failed" && (
          <SyncFailure
            item={syncStatus.failedItem}
            // An edit is sent under a new id, which would duplicate an observation that the server has stored.
            onEdit={
              isRefusalCode(syncStatus.failedItem.errorCode)
                ? () => editObservation(syncStatus.failedItem.id)
                : undefined
            }
          />
        )}
      </ObservationCard>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.cardMargin, marginBottom: spacing.gap },
});
