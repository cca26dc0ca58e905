import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { Badge } from "@/components/common/Badge";
import { ListRow } from "@/components/common/ListRow";
import {
  isLocated,
  type LiveParticipant,
  useLiveParticipants,
} from "@/hooks/live/useLiveParticipants";
import { useOwnFix } from "@/hooks/live/useOwnFix";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { capitalizeText, joinDetails } from "@/lib/formatting";
import type { Coordinate } from "@/lib/geometry/types";
import {
  formatAge,
  formatPoorAccuracy,
  formatRelativePosition,
} from "@/lib/liveFormatting";

interface Props {
  huntDayId: string;
  onPositionPress: (coordinate: Coordinate) => void;
}

/** Those without a recent position come first, since the map does not show where they are. Absent people come last. */
function getSortRank(participant: LiveParticipant): number {
  return participant.isCounted ? Number(isLocated(participant)) : 2;
}

export function ParticipantList({
  huntDayId,
  onPositionPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { userId } = useSession();
  const ownFix = useOwnFix(huntDayId);
  const participants = [...useLiveParticipants(huntDayId)].sort(
    (first, second) => getSortRank(first) - getSortRank(second),
  );

  function describePosition({
    user,
    position,
    isCounted,
  }: LiveParticipant): string {
    if (!isCounted) {
      return t("rosters.live.markedAbsent");
    }
    if (!position) {
      return t(
        user.isGuest
          ? "rosters.live.withoutApp"
          : "live.participants.noPosition",
      );
    }
    return joinDetails(
      position.isStale && t("live.participants.stale"),
      ownFix &&
        user.id !== userId &&
        formatRelativePosition(ownFix, position, locale),
      formatPoorAccuracy(position, locale),
    );
  }

  return (
    <View>
      {participants.map(({ user, position, isCounted }) => (
        <ListRow
          key={user.id}
          title={
            user.id === userId
              ? t("live.participants.ownName", { name: user.displayName })
              : user.displayName
          }
          subtitle={capitalizeText(
            joinDetails(
              describePosition({ user, position, isCounted }),
              user.role !== "shooter" &&
                t(`rosters.roles.${user.role}`).toLowerCase(),
            ),
          )}
          leading={<Avatar user={user} />}
          trailing={
            position && (
              <Badge
                label={formatAge(position.ageMs)}
                tone={position.isStale ? "neutral" : "primary"}
                icon={ClockIcon}
              />
            )
          }
          onPress={position && (() => onPositionPress(position))}
        />
      ))}
    </View>
  );
}
