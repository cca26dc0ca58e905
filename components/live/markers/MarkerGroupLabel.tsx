import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MapLabel } from "@/components/map/MapLabel";
import { MapMarker } from "@/components/map/MapMarker";
import type { AgedPosition } from "@/hooks/live/useLiveParticipants";
import { useLocale } from "@/hooks/useLocale";
import { joinDetails } from "@/lib/formatting";
import { formatAgeRange, formatPoorAccuracy } from "@/lib/liveFormatting";
import { DOT_RADIUS, type MarkerGroup } from "@/lib/maps/markerLayout";
import { sizes } from "@/theme";

const ANCHORS = { below: { x: 0.5, y: 0 }, above: { x: 0.5, y: 1 } };

interface Props {
  group: MarkerGroup<AgedPosition>;
  onPress: () => void;
}

/** The number of dots in `group`, the ages of their newest and oldest fixes, and their worst accuracy if it is poor. */
export function MarkerGroupLabel({ group, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { positions, labelPosition, labelSide } = group;
  const detail = joinDetails(
    formatAgeRange(positions.map(({ ageMs }) => ageMs)),
    formatPoorAccuracy(
      { accuracyM: Math.max(...positions.map(({ accuracyM }) => accuracyM)) },
      useLocale(),
    ),
  );

  return (
    <MapMarker
      coordinate={labelPosition}
      label={t("live.participants.group", {
        participantCount: positions.length,
        detail,
      })}
      anchor={ANCHORS[labelSide]}
      layer="groupLabel"
      onPress={onPress}
    >
      <View style={[styles.touchTarget, labelSide === "above" && styles.above]}>
        <MapLabel
          icon={UsersIcon}
          title={`${positions.length} ·`}
          detail={detail}
        />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    paddingVertical: DOT_RADIUS + 2,
  },
  above: { justifyContent: "flex-end" },
});
