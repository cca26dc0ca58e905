import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SyncBadge } from "@/components/sync/SyncBadge";
import { useHuntDaySyncStatus } from "@/hooks/hunts/useHuntDaySyncStatus";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import type { AgendaEntry } from "@/lib/agenda";
import { formatDate, formatTime, joinDetails } from "@/lib/formatting";
import { isOpenPhase } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { answerInvitation } from "@/services/operations/invitations";
import type { Tone } from "@/theme";

import { AnswerButtons } from "@/components/common/AnswerButtons";
import { HuntDayLinkCard } from "./HuntDayLinkCard";
import { HuntStatusBadge } from "./HuntStatusBadge";

interface Props {
  entry: AgendaEntry<HuntDayView>;
  /** For a list that spans several months. */
  hasFullDate: boolean;
}

function getTone({ huntDay, phase, needsAnswer }: Props["entry"]): Tone {
  if (!isOpenPhase(phase) || huntDay.ownStatus === "declined") {
    return "neutral";
  }
  return needsAnswer || phase === "live" ? "accent" : "primary";
}

export function HuntDayCard({ entry, hasFullDate }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const locale = useLocale();
  const { huntDay, phase, needsAnswer } = entry;
  const { id, startsAt, timeZone } = huntDay;
  const syncStatus = useHuntDaySyncStatus(huntDay);

  return (
    <HuntDayLinkCard
      huntDay={huntDay}
      tone={getTone(entry)}
      subtitle={joinDetails(
        hasFullDate && formatDate(startsAt, locale, timeZone),
        formatTime(startsAt, locale, timeZone),
        huntDay.territoryName ?? huntDay.groupName,
        huntDay.ownStatus === "organiser"
          ? t("hunts.card.ownOrganiser")
          : t("hunts.card.organiser", { name: huntDay.organiser.displayName }),
      )}
      badge={
        <SyncBadge state={syncStatus.state}>
          <HuntStatusBadge huntDay={huntDay} phase={phase} />
        </SyncBadge>
      }
    >
      {needsAnswer && (
        <AnswerButtons
          name={huntDay.title}
          size="small"
          onAccept={() => answerInvitation(session, id, "accepted")}
          onDecline={() => answerInvitation(session, id, "declined")}
        />
      )}
    </HuntDayLinkCard>
  );
}
