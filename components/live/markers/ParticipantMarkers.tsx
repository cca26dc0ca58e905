import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { MapLabel } from "@/components/map/MapLabel";
import {
  type AgedPosition,
  useLiveParticipants,
} from "@/hooks/live/useLiveParticipants";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { joinDetails } from "@/lib/formatting";
import { formatAge, formatPoorAccuracy } from "@/lib/liveFormatting";
import { getFirstName, getInitials } from "@/lib/text";
import type { User } from "@/services/database/schema/accounts";

import { RoundMarker } from "./RoundMarker";

function ParticipantMarker({
  user,
  position,
}: {
  user: User;
  position: AgedPosition;
}): ReactNode {
  const { t } = useTranslation();
  const accuracy = formatPoorAccuracy(position, useLocale());
  const age = formatAge(position.ageMs);
  const labelKey = position.isStale
    ? "live.participants.staleMarker"
    : "live.participants.marker";

  return (
    <RoundMarker
      coordinate={position}
      label={t(labelKey, { name: user.displayName, age })}
      color={position.isStale ? "stalePosition" : "primary"}
      caption={
        <MapLabel
          title={getFirstName(user.displayName)}
          detail={joinDetails(age, accuracy)}
        />
      }
      isOnTop
    >
      <AppText variant="badge" color="surface" allowFontScaling={false}>
        {getInitials(user.displayName)}
      </AppText>
    </RoundMarker>
  );
}

/** Every other participant at their last fix, however old. */
export function ParticipantMarkers({
  huntDayId,
}: {
  huntDayId: string;
}): ReactNode {
  const { userId } = useSession();
  return (
    useLiveParticipants(huntDayId)
      .filter(({ user }) => user.id !== userId)
      // A constant order, because iOS hides a marker view that changes its index.
      .sort((first, second) => (first.user.id < second.user.id ? -1 : 1))
      .map(
        ({ user, position }) =>
          position && (
            <ParticipantMarker key={user.id} user={user} position={position} />
          ),
      )
  );
}
