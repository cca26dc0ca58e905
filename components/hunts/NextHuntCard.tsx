import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { joinDetails } from "@/lib/formatting";
import { formatRelativeDayAndTime } from "@/lib/huntFormatting";
import { getHuntPhase, isOpenPhase, isParticipant } from "@/lib/huntTiming";
import { MINUTE_MS } from "@/lib/time";
import { getOwnHuntDays } from "@/services/database/queries/huntDays";
import { getCurrentOwnAssignments } from "@/services/database/queries/standPlans";

import { HuntDayLinkCard } from "./HuntDayLinkCard";
import { HuntStatusBadge } from "./HuntStatusBadge";

/** The live or next hunt day in which the user takes part. Renders nothing if there is none. */
export function NextHuntCard(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const openHuntDays = useDatabaseQuery(getOwnHuntDays).filter(
    (candidate) =>
      isParticipant(candidate) && isOpenPhase(getHuntPhase(candidate, timeMs)),
  );
  const huntDay =
    openHuntDays.find(({ state }) => state === "live") ?? openHuntDays.at(0);
  const standNumbers = useDatabaseQuery(
    getCurrentOwnAssignments,
    huntDay?.id ?? "",
  ).map(({ standNumber }) => standNumber);
  if (!huntDay) {
    return null;
  }

  const isLive = huntDay.state === "live";
  return (
    <HuntDayLinkCard
      huntDay={huntDay}
      tone={isLive ? "accent" : "primary"}
      subtitle={joinDetails(
        formatRelativeDayAndTime(
          huntDay.startsAt,
          timeMs,
          locale,
          huntDay.timeZone,
        ),
        standNumbers.length > 0
          ? t("rosters.ownStand.numbers", {
              count: standNumbers.length,
              numbers: standNumbers.join(", "),
            })
          : huntDay.territoryName,
      )}
      badge={isLive && <HuntStatusBadge huntDay={huntDay} phase="live" />}
    />
  );
}
