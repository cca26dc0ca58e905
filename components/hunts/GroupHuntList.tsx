import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { usePull } from "@/hooks/usePull";
import { createAgendaEntry } from "@/lib/agenda";
import { MINUTE_MS } from "@/lib/time";
import { getGroupHuntDays } from "@/services/database/queries/huntDays";
import { createGroupHuntDaysPull } from "@/services/sync/features/hunts/pulls";
import { spacing } from "@/theme";

import { HuntDayCard } from "./HuntDayCard";

const PAGE_SIZE = 15;

/** A group's coming hunt days, then its past ones, latest first. It does not scroll. */
export function GroupHuntList({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const loadState = usePull(createGroupHuntDaysPull(groupId));
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = useDatabaseQuery(getGroupHuntDays, groupId).map((huntDay) =>
    createAgendaEntry(huntDay, timeMs),
  );
  const sortedEntries = [
    ...entries.filter(({ isPast }) => !isPast),
    ...entries.filter(({ isPast }) => isPast).reverse(),
  ];

  return (
    <View style={styles.list}>
      <Button
        size="small"
        variant="secondary"
        icon={PlusIcon}
        label={t("hunts.agenda.create")}
        onPress={() =>
          router.push({ pathname: "/hunt-days/new", params: { groupId } })
        }
      />
      {sortedEntries.slice(0, visibleCount).map((entry) => (
        <HuntDayCard key={entry.huntDay.id} entry={entry} hasFullDate />
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t("hunts.groupList.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {entries.length === 0 && (
        <LoadFallback loadState={loadState} isCompact>
          <EmptyState
            isCompact
            title={t("hunts.groupList.emptyTitle")}
            message={t("hunts.groupList.emptyMessage")}
          />
        </LoadFallback>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
});
