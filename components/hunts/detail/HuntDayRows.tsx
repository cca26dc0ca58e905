import { router } from "expo-router";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/common/Avatar";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { OfflineMapRow } from "@/components/map/OfflineMapRow";
import { SummaryRow } from "@/components/summary/SummaryRow";
import { useHuntLocation } from "@/hooks/hunts/useHuntLocation";
import { type HuntPhase, isOpenPhase, isParticipant } from "@/lib/huntTiming";
import { openTerritoryMap } from "@/lib/territoryNavigation";
import type { HuntDayView } from "@/services/database/queries/huntDays";

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
}

/** The rows that lead to a hunt day's other screens. */
export function HuntDayRows({ huntDay, phase }: Props): ReactNode {
  const { t } = useTranslation();
  const { organiser } = huntDay;
  const mappedTerritoryId = useHuntLocation(huntDay) && huntDay.territoryId;
  const hasSummary =
    (phase === "live" || phase === "over") && isParticipant(huntDay);
  const hasChatHistory =
    phase === "over" &&
    huntDay.liveStartedAt !== null &&
    isParticipant(huntDay);

  return (
    <RowGroup>
      {hasSummary && <SummaryRow huntDayId={huntDay.id} />}
      {huntDay.ownStatus !== "organiser" && (
        <ListRow
          title={organiser.displayName}
          subtitle={t("hunts.detail.organiser")}
          leading={<Avatar user={organiser} size={36} />}
          onPress={() => router.push(`/hunters/${organiser.id}`)}
        />
      )}
      {mappedTerritoryId !== null && isOpenPhase(phase) && (
        <OfflineMapRow territoryId={mappedTerritoryId} />
      )}
      {mappedTerritoryId !== null && (
        <ListRow
          title={t("hunts.detail.openMap")}
          leading={<IconTile icon={MapTrifoldIcon} />}
          onPress={() => openTerritoryMap(mappedTerritoryId)}
        />
      )}
      {hasChatHistory && (
        <ListRow
          title={t("hunts.detail.chat")}
          leading={<IconTile icon={ChatCircleIcon} />}
          onPress={() => router.push(`/chat/${huntDay.id}`)}
        />
      )}
    </RowGroup>
  );
}
