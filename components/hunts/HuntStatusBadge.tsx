import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import type { HuntPhase } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";

import { InvitationStatusBadge } from "./InvitationStatusBadge";

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
}

/** Shows a live, over or cancelled `phase`. Otherwise the user's invitation status or the organiser's counts. */
export function HuntStatusBadge({ huntDay, phase }: Props): ReactNode {
  const { t } = useTranslation();
  const {
    ownStatus,
    invitedCount,
    acceptedCount,
    declinedCount,
    requestedCount,
  } = huntDay;
  const inviteeCount = invitedCount + acceptedCount + declinedCount;

  if (phase === "cancelled" || phase === "over") {
    return (
      <Badge
        tone={phase === "over" ? "neutral" : "danger"}
        label={t(`hunts.phases.${phase}`)}
      />
    );
  }
  if (phase === "live") {
    return (
      <Badge
        tone="accent"
        icon={BroadcastIcon}
        label={t("hunts.phases.live")}
      />
    );
  }
  if (ownStatus !== "organiser") {
    // An unanswered invitation shows its buttons instead.
    return (
      ownStatus &&
      ownStatus !== "invited" && <InvitationStatusBadge status={ownStatus} />
    );
  }
  if (requestedCount > 0) {
    return (
      <Badge
        tone="accent"
        label={t("hunts.card.requestCount", { count: requestedCount })}
      />
    );
  }
  return (
    inviteeCount > 0 && <Badge label={`${acceptedCount}/${inviteeCount}`} />
  );
}
