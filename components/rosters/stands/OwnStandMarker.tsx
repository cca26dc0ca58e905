import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MapMarker } from "@/components/map/MapMarker";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getLabelCoordinate } from "@/lib/geometry/bounds";
import type { Stand } from "@/lib/standAssignments";
import { findFeature } from "@/services/database/queries/features";
import { colors, floatingShadow, radii } from "@/theme";

import { StandIcon } from "./StandIcon";

/** Covers the stand's ordinary marker. */
export function OwnStandMarker({ stand }: { stand: Stand }): ReactNode {
  const { t } = useTranslation();
  const feature = useDatabaseQuery(findFeature, stand.standId);
  if (!feature) {
    return null;
  }
  return (
    <MapMarker
      coordinate={getLabelCoordinate(feature.geometry)}
      label={t("rosters.ownStand.marker", { number: stand.standNumber })}
      layer="ownStand"
    >
      <View style={styles.outline}>
        <StandIcon standNumber={stand.standNumber} variant="own" />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  outline: {
    padding: 3,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
    ...floatingShadow,
  },
});
