import { circle } from "@turf/circle";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOwnPosition } from "@/hooks/map/useOwnPosition";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useSession } from "@/hooks/useSession";
import { toPosition } from "@/lib/geometry/positions";
import { MINUTE_MS, SECOND_MS } from "@/lib/time";
import type { DevicePosition } from "@/services/device/interfaces/positionProvider";
import type { ShapeLayer } from "@/services/device/interfaces/mapEngine";
import { colors, floatingShadow, radii } from "@/theme";
import { mapColors } from "@/theme/mapColors";

import { MapMarker } from "./MapMarker";
import { MapShapes } from "./MapShapes";

const MAX_PRECISE_ACCURACY_M = 30;
const STALE_AGE_MS = 2 * MINUTE_MS;
const AGE_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const ACCURACY_LAYERS: ShapeLayer[] = [
  {
    id: "fill",
    type: "fill",
    paint: { "fill-color": mapColors.ownPositionHalo },
  },
];

/** Turns grey and loses its halo when fixes stop arriving. */
function PositionDot({ position }: { position: DevicePosition }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useSession();
  const ageMs =
    useCurrentTimeMs(AGE_CHECK_INTERVAL_MS) -
    clock.convertDeviceTimeMs(position.timestampMs);
  const isStale = ageMs > STALE_AGE_MS;
  return (
    <MapMarker
      coordinate={position}
      label={t(isStale ? "maps.lastOwnPosition" : "maps.ownPosition")}
      layer="ownPosition"
    >
      <View style={[styles.halo, isStale && styles.staleHalo]}>
        <View style={[styles.dot, isStale && styles.staleDot]} />
      </View>
    </MapMarker>
  );
}

/** The user's position, with a circle of its accuracy when that is poor. Nothing without permission or fix. */
export function OwnPositionMarker(): ReactNode {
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
        <PositionDot position={position} />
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
  staleHalo: { backgroundColor: colors.transparent },
  staleDot: { backgroundColor: colors.stalePosition },
});
