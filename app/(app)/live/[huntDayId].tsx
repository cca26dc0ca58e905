import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AlertBars } from "@/components/alerts/AlertBars";
import { SosButton } from "@/components/alerts/SosButton";
import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { ClosedLiveState } from "@/components/live/ClosedLiveState";
import { LiveHuntScreen } from "@/components/live/LiveHuntScreen";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { usePull } from "@/hooks/usePull";
import { getHuntPhase, isParticipant } from "@/lib/huntTiming";
import { SECOND_MS } from "@/lib/time";
import {
  findLiveHunt,
  isLiveModeActive,
  type LiveHunt,
} from "@/services/database/queries/liveHunts";
import { createHuntDayPull } from "@/services/sync/features/hunts/pulls";

const DEADLINE_CHECK_INTERVAL_MS = 30 * SECOND_MS;

function canShowLiveMode(hunt: LiveHunt, timeMs: number): boolean {
  const canWaitForStart =
    hunt.ownStatus === "accepted" && getHuntPhase(hunt, timeMs) === "startable";
  return canWaitForStart || isLiveModeActive(hunt, timeMs);
}

export default function LiveHuntRoute(): ReactNode {
  const { t } = useTranslation();
  const { huntDayId } = useLocalSearchParams<{ huntDayId: string }>();
  const hunt = useDatabaseQuery(findLiveHunt, huntDayId);
  const loadState = usePull(createHuntDayPull(huntDayId));
  const timeMs = useCurrentTimeMs(DEADLINE_CHECK_INTERVAL_MS);

  if (hunt && canShowLiveMode(hunt, timeMs)) {
    return <LiveHuntScreen hunt={hunt} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={hunt?.title ?? t("live.title")}
        action={
          hunt &&
          isParticipant(hunt) &&
          getHuntPhase(hunt, timeMs) === "over" && (
            <SosButton huntDayId={hunt.id} />
          )
        }
      />
      <CardStack>
        <AlertBars isFloating />
        {hunt && isParticipant(hunt) ? (
          <ClosedLiveState
            huntDayId={hunt.id}
            phase={getHuntPhase(hunt, timeMs)}
          />
        ) : (
          <LoadFallback loadState={loadState} />
        )}
      </CardStack>
    </Screen>
  );
}
