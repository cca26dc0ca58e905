import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { MapLabel } from "@/components/map/MapLabel";
import { MapMarker } from "@/components/map/MapMarker";
import {
  type AgedPosition,
  useLiveParticipants,
} from "@/hooks/live/useLiveParticipants";
import { useMapViewport } from "@/hooks/map/useMapViewport";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { joinDetails } from "@/lib/formatting";
import { isBeater } from "@/lib/huntRoles";
import { formatAge, formatPoorAccuracy } from "@/lib/liveFormatting";
import { hasSouthernNeighbor } from "@/lib/livePositions";
import { getScaleBar } from "@/lib/maps/camera";
import { getFirstName, getInitials } from "@/lib/text";
import type { RosterPerson } from "@/services/database/queries/rosters";

import { MARKER_RADIUS, MarkerCircle } from "./MarkerCircle";
import { MarkerDiamond } from "./MarkerDiamond";

// Within this distance on screen, a marker's label covers the marker below it.
const LABEL_OVERLAP_RADIUS = 56;

interface MarkerProps {
  user: RosterPerson;
  position: AgedPosition;
  /** Shows the age in place of the initials, and no name. */
  isCompact: boolean;
}

function ParticipantMarker({
  user,
  position,
  isCompact,
}: MarkerProps): ReactNode {
  const { t } = useTranslation();
  // Measured, so that the circle stays centred on the fix at any text size.
  const [height, setHeight] = useState(2 * MARKER_RADIUS);
  const accuracy = formatPoorAccuracy(position, useLocale());
  const age = formatAge(position.ageMs);
  const labelKey = position.isStale
    ? "live.participants.staleMarker"
    : "live.participants.marker";
  const MarkerShape = isBeater(user) ? MarkerDiamond : MarkerCircle;
  const roleColor = isBeater(user) ? "accent" : "primary";
  const color = position.isStale ? "stalePosition" : roleColor;

  return (
    <MapMarker
      coordinate={position}
      label={joinDetails(
        t(labelKey, { name: user.displayName, age }),
        isBeater(user) && t(`rosters.roles.${user.role}`),
      )}
      anchor={{ x: 0.5, y: MARKER_RADIUS / height }}
      isOnTop
    >
      <View
        // A hidden screen has no size.
        onLayout={({ nativeEvent }) =>
          setHeight(nativeEvent.layout.height || height)
        }
        style={styles.marker}
      >
        <MarkerShape color={color}>
          <AppText
            variant="badge"
            color={color === "accent" ? "text" : "surface"}
            allowFontScaling={false}
            style={isCompact && styles.age}
          >
            {isCompact ? age : getInitials(user.displayName)}
          </AppText>
        </MarkerShape>
        {(!isCompact || accuracy !== null) && (
          <MapLabel
            title={getFirstName(user.displayName)}
            detail={joinDetails(age, accuracy)}
          />
        )}
      </View>
    </MapMarker>
  );
}

/** Every other participant at their last fix, however old. */
export function ParticipantMarkers({
  huntDayId,
}: {
  huntDayId: string;
}): ReactNode {
  const { userId } = useSession();
  const scale = getScaleBar(useMapViewport(), LABEL_OVERLAP_RADIUS);
  const overlapRadiusM = (LABEL_OVERLAP_RADIUS * scale.distanceM) / scale.width;
  const participants = useLiveParticipants(huntDayId)
    .filter(({ user }) => user.id !== userId)
    // A constant order, because iOS hides a marker view that changes its index.
    .sort((first, second) => (first.user.id < second.user.id ? -1 : 1));
  const positions = participants.flatMap(({ position }) => position ?? []);

  return participants.map(
    ({ user, position }) =>
      position && (
        <ParticipantMarker
          key={user.id}
          user={user}
          position={position}
          isCompact={hasSouthernNeighbor(position, positions, overlapRadiusM)}
        />
      ),
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center", gap: 2 },
  age: { width: 2 * MARKER_RADIUS, fontSize: 11, textAlign: "center" },
});
