import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { fetchObservationQueue } from "@/services/api/moderation";
import { spacing } from "@/theme";

import { ObservationReviewCard } from "./ObservationReviewCard";
import { ReviewQueue } from "./ReviewQueue";

const STATUSES = ["submitted", "received", "closed"] as const;

export function ObservationQueue(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>("submitted");

  return (
    <>
      <View style={styles.filters}>
        <ChipRow>
          {STATUSES.map((option) => (
            <Chip
              key={option}
              label={t(`moderation.observations.filters.${option}`)}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      </View>
      <ReviewQueue
        key={status}
        fetchItems={(api) => fetchObservationQueue(api, status)}
        getItemId={(observation) => observation.id}
        renderCard={(observation, reloadQueue) => (
          <ObservationReviewCard
            observation={observation}
            onReviewed={reloadQueue}
          />
        )}
        emptyMessage={t("moderation.observations.empty")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
});
