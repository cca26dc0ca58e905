import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Position } from "geojson";

import { MapMarker } from "@/components/map/MapMarker";
import { MapShapes } from "@/components/map/MapShapes";
import { useMapTone } from "@/hooks/map/useBaseLayer";
import { getPolygons, toCoordinate } from "@/lib/geometry/positions";
import type { AreaGeometry } from "@/lib/geometry/types";
import { MIN_RING_VERTEX_COUNT } from "@/lib/geometry/validation";
import type {
  ShapeLayer,
  ShapesProps,
} from "@/services/device/interfaces/mapEngine";
import { colors, radii } from "@/theme";
import { areaColors, type MapTone } from "@/theme/mapColors";

interface Props {
  geometry: AreaGeometry;
  errorPositions: Position[];
}

/** Mapbox refuses a polygon ring of fewer than 4 positions, so such a ring is only outlined. */
function createShape(geometry: AreaGeometry): ShapesProps["shape"] {
  const polygons = getPolygons(geometry);
  const isFillable = (ring: Position[]): boolean =>
    ring.length > MIN_RING_VERTEX_COUNT;
  const fills = polygons
    .filter(([outerRing]) => isFillable(outerRing))
    .map((rings) => ({
      type: "Polygon" as const,
      coordinates: rings.filter(isFillable),
    }));
  const outlines = polygons
    .flat()
    .filter((ring) => ring.length > 1)
    .map((ring) => ({ type: "LineString" as const, coordinates: ring }));
  return {
    type: "FeatureCollection",
    features: [...fills, ...outlines].map((part) => ({
      type: "Feature",
      geometry: part,
      properties: {},
    })),
  };
}

function createLayers(tone: MapTone): ShapeLayer[] {
  const color = areaColors[tone].boundary;
  return [
    {
      id: "drawing-fill",
      type: "fill",
      filter: ["==", ["geometry-type"], "Polygon"],
      paint: { "fill-color": color, "fill-opacity": 0.2 },
    },
    {
      id: "drawing-line",
      type: "line",
      filter: ["==", ["geometry-type"], "LineString"],
      layout: { "line-join": "round" },
      paint: { "line-color": color, "line-width": 3 },
    },
  ];
}

/** The shape under edit, with a mark at each position that makes it invalid. */
export function DrawingOverlay({ geometry, errorPositions }: Props): ReactNode {
  const { t } = useTranslation();
  const tone = useMapTone();
  const shape = useMemo(() => createShape(geometry), [geometry]);
  const layers = useMemo(() => createLayers(tone), [tone]);

  return (
    <>
      <MapShapes id="drawing" shape={shape} layers={layers} />
      {errorPositions.map((position, index) => (
        <MapMarker
          key={index}
          coordinate={toCoordinate(position)}
          label={t("territories.drawing.errorPosition")}
          layer="top"
        >
          <View style={styles.errorMark}>
            <XIcon size={16} weight="bold" color={colors.surface} />
          </View>
        </MapMarker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  errorMark: {
    padding: 4,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
});
