import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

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
import type { Coordinate } from "@/lib/geometry/types";
import { isBeater } from "@/lib/huntRoles";
import { formatAge, formatPoorAccuracy } from "@/lib/liveFormatting";
import {
  DOT_RADIUS,
  getMarkerLayout,
  MARKER_RADIUS,
  type MarkerVariant,
} from "@/lib/maps/markerLayout";
import { getFirstName, getInitials } from "@/lib/text";
import type { RosterPerson } from "@/services/database/queries/rosters";
import { colors, MAX_FONT_SCALE, radii } from "@/theme";

import { MarkerCircle } from "./MarkerCircle";
import { MarkerDiamond } from "./MarkerDiamond";
import { MarkerGroupLabel } from "./MarkerGroupLabel";

interface MarkerProps {
  user: RosterPerson;
  position: AgedPosition;
  variant: MarkerVariant | undefined;
}

interface Props {
  huntDayId: string;
  /** Receives the centre of the pressed group of dots, and the current zoom. */
  onGroupPress: (coordinate: Coordinate, zoom: number) => void;
}

function ParticipantMarker({
  user,
  position,
  variant,
}: MarkerProps): ReactNode {
  const { t } = useTranslation();
  // Measured, so that the circle stays centred on the fix at any text size.
  const [labelHeight, setLabelHeight] = useState(0);
  const accuracy = formatPoorAccuracy(position, useLocale());
  const age = formatAge(position.ageMs);
  const labelKey = position.isStale
    ? "live.participants.staleMarker"
    : "live.participants.marker";
  const MarkerShape = isBeater(user) ? MarkerDiamond : MarkerCircle;
  const roleColor = isBeater(user) ? "accent" : "primary";
  const color = position.isStale ? "stalePosition" : roleColor;
  const isCompact = variant === "compact";
  const radius = variant === "dot" ? DOT_RADIUS : MARKER_RADIUS;
  const hasLabel = variant === "labelled" || (isCompact && accuracy !== null);

  return (
    <MapMarker
      coordinate={position}
      label={joinDetails(
        t(labelKey, { name: user.displayName, age }),
        isBeater(user) && t(`rosters.roles.${user.role}`),
      )}
      anchor={{
        x: 0.5,
        y: radius / (2 * radius + (hasLabel ? labelHeight : 0)),
      }}
      layer="top"
    >
      <MarkerShape color={color} radius={radius}>
        {variant === "dot" ? (
          position.isStale && <View style={styles.staleCenter} />
        ) : (
          <AppText
            variant="badge"
            color={color === "accent" ? "text" : "surface"}
            allowFontScaling={false}
            style={isCompact && styles.age}
          >
            {isCompact ? age : getInitials(user.displayName)}
          </AppText>
        )}
      </MarkerShape>
      {hasLabel && (
        <View
          // A hidden screen has no size.
          onLayout={({ nativeEvent }) =>
            setLabelHeight(nativeEvent.layout.height || labelHeight)
          }
          style={styles.label}
        >
          <MapLabel
            title={getFirstName(user.displayName)}
            detail={joinDetails(age, accuracy)}
          />
        </View>
      )}
    </MapMarker>
  );
}

/** Every other participant at their last fix, however old. */
export function ParticipantMarkers({
  huntDayId,
  onGroupPress,
}: Props): ReactNode {
  const { userId } = useSession();
  const { zoom } = useMapViewport();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const positions = useLiveParticipants(huntDayId)
    .flatMap(({ user, position }) =>
      position && user.id !== userId
        ? { ...position, user, name: getFirstName(user.displayName) }
        : [],
    )
    // A constant order, because iOS hides a marker view that changes its index.
    .sort((first, second) => (first.user.id < second.user.id ? -1 : 1));
  const { variants, groups } = getMarkerLayout(positions, zoom, fontScale);

  return (
    <>
      {positions.map((position) => (
        <ParticipantMarker
          key={position.user.id}
          user={position.user}
          position={position}
          variant={variants.get(position)}
        />
      ))}
      {groups.map((group, groupIndex) => (
        <MarkerGroupLabel
          key={groupIndex}
          group={group}
          onPress={() => onGroupPress(group.centralPosition, zoom)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 2 },
  age: { width: 2 * MARKER_RADIUS, fontSize: 11, textAlign: "center" },
  staleCenter: {
    width: 5,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
