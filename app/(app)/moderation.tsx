import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { UnavailableState } from "@/components/common/UnavailableState";
import { FlaggedSubjectCard } from "@/components/moderation/FlaggedSubjectCard";
import { ObservationQueue } from "@/components/moderation/ObservationQueue";
import { ReviewQueue } from "@/components/moderation/ReviewQueue";
import { useProfile } from "@/hooks/useProfile";
import { fetchFlaggedSubjects } from "@/services/api/moderation";
import { spacing } from "@/theme";

export default function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const isModerator = useProfile().role === "moderator";
  const [segment, setSegment] = useState<"flags" | "observations">("flags");

  return (
    <Screen>
      <ScreenHeader title={t("moderation.title")} />
      {isModerator ? (
        <>
          <View style={styles.segments}>
            <SegmentedControl
              value={segment}
              onChange={setSegment}
              options={[
                { value: "flags", label: t("moderation.flags.title") },
                {
                  value: "observations",
                  label: t("moderation.observations.title"),
                },
              ]}
            />
          </View>
          {segment === "flags" ? (
            <ReviewQueue
              fetchItems={fetchFlaggedSubjects}
              getItemId={(subject) => subject.subjectId}
              renderCard={(subject, reloadQueue) => (
                <FlaggedSubjectCard
                  subject={subject}
                  onReviewed={reloadQueue}
                />
              )}
              emptyMessage={t("moderation.flags.empty")}
            />
          ) : (
            <ObservationQueue />
          )}
        </>
      ) : (
        <UnavailableState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
});
