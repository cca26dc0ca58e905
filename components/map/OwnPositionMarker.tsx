import { circle } from "@turf/circle";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOwnPosition } from "@/hooks/map/useOwnPosition";
import { toPosition } from "@/lib/geometry/positions";
import type { ShapeLayer } from "@/services/device/interfaces/mapEngine";
import { colors, floatingShadow, radii } from "@/theme";
import { mapColors } from "@/theme/mapColors";

import { MapMarker } from "./MapMarker";
import { MapShapes } from "./MapShapes";

const MAX_PRECISE_ACCURACY_M = 30;
const ACCURACY_LAYERS: ShapeLayer[] = [
  {
    id: "fill",
    type: "fill",
    paint: { "fill-color": mapColors.ownPositionHalo },
  },
];

/** The user's position, with a circle of its accuracy when that is poor. Nothing without permission or fix. */
export function OwnPositionMarker(): ReactNode {
  const { t } = useTranslation();
  const { position } = useOwnPosition();
  const accuracyCircle = useMemo(
    () =>
      position && position.accuracyM > MAX_PRECISE_ACCURACY_M
        ? circle(toPosition(position), position.accuracyM, { units: "meters" })
        : null,
    [position],
  );

  return (
    position && (
      <>
        {accuracyCircle && (
          <MapShapes
            id="own-accuracy"
            shape={accuracyCircle}
            layers={ACCURACY_LAYERS}
          />
        )}
        <MapMarker coordinate={position} label={t("maps.ownPosition")} isOnTop>
          <View style={styles.halo}>
            <View style={styles.dot} />
          </View>
        </MapMarker>
      </>
    )
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 16,
    borderRadius: radii.round,
    backgroundColor: mapColors.ownPositionHalo,
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.ownPosition,
    ...floatingShadow,
  },
});
