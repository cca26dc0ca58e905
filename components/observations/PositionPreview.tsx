import { circle } from "@turf/circle";
import { ArrowsOutCardinalIcon } from "phosphor-react-native/src/icons/ArrowsOutCardinal";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/common/RoundButton";
import { BaseMap } from "@/components/map/BaseMap";
import { MapShapes } from "@/components/map/MapShapes";
import { PinMarker } from "@/components/map/PinMarker";
import { padBounds } from "@/lib/geometry/bounds";
import type { ObservationPosition } from "@/lib/validation/observation";
import type { ShapeLayer } from "@/services/device/interfaces/mapEngine";
import { colors, radii, spacing } from "@/theme";

const MIN_VISIBLE_RADIUS_M = 120;
const ACCURACY_LAYERS: ShapeLayer[] = [
  {
    id: "fill",
    type: "fill",
    paint: { "fill-color": colors.surface, "fill-opacity": 0.25 },
  },
  {
    id: "outline",
    type: "line",
    paint: { "line-color": colors.surface, "line-width": 1.5 },
  },
];

interface Props {
  position: ObservationPosition;
  onMove: () => void;
}

export function PositionPreview({ position, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const { lat, lon } = position;
  const radiusM = position.accuracyM ?? 0;
  const accuracyCircle = useMemo(
    () => circle([lon, lat], radiusM, { units: "meters" }),
    [lat, lon, radiusM],
  );
  const bounds = useMemo(
    () =>
      padBounds(
        { west: lon, south: lat, east: lon, north: lat },
        Math.max(radiusM, MIN_VISIBLE_RADIUS_M),
      ),
    [lat, lon, radiusM],
  );

  return (
    <View style={styles.map}>
      <BaseMap bounds={bounds} isInteractive={false}>
        {radiusM > 0 && (
          <MapShapes
            id="observation-accuracy"
            shape={accuracyCircle}
            layers={ACCURACY_LAYERS}
          />
        )}
        <PinMarker
          color="danger"
          coordinate={position}
          label={t("observations.position.pin")}
        />
      </BaseMap>
      <RoundButton
        icon={ArrowsOutCardinalIcon}
        label={t("observations.position.move")}
        isFloating
        onPress={onMove}
        style={styles.moveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 168, overflow: "hidden", borderRadius: radii.tile },
  moveButton: { position: "absolute", top: spacing.gap, right: spacing.gap },
});
