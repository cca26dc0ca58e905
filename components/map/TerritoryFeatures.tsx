import { memo, type ReactNode, useCallback, useMemo } from "react";

import { useMapTone } from "@/hooks/map/useBaseLayer";
import { useMapViewport } from "@/hooks/map/useMapViewport";
import { intersectBounds } from "@/lib/maps/boundsRelations";
import type { MapViewport } from "@/lib/maps/camera";
import type { MapFeature } from "@/services/database/queries/mapFeatures";

import { FeatureMarker } from "./FeatureMarker";
import { MapShapes } from "./MapShapes";
import { createTerritoryLayers, createTerritoryShape } from "./territoryShapes";

// A phone's map holds about 100 marker views, and a hunt's participants need the rest.
const MAX_MARKER_COUNT = 70;
// Further out, the markers would cover one another.
const MIN_MARKER_ZOOM = 12.3;

interface Props {
  features: MapFeature[];
  hasMarkers: boolean;
  onFeaturePress: ((featureId: string) => void) | undefined;
}

/** Returns the features that get a marker. Without one, a point is still drawn as a dot. */
function getMarkedFeatures(
  features: MapFeature[],
  viewport: MapViewport,
): MapFeature[] {
  if (viewport.zoom < MIN_MARKER_ZOOM) {
    return [];
  }
  const candidates = features.filter((feature) => feature.type !== "boundary");
  const visibleFeatures = candidates.filter((feature) =>
    intersectBounds(feature, viewport.bounds),
  );
  const visibleDrives = visibleFeatures.filter(
    (feature) => feature.type === "drive",
  );
  return (
    [candidates, visibleFeatures, visibleDrives].find(
      (subset) => subset.length <= MAX_MARKER_COUNT,
    ) ?? []
  );
}

export const TerritoryFeatures = memo(function TerritoryFeatures({
  features,
  hasMarkers,
  onFeaturePress,
}: Props): ReactNode {
  const tone = useMapTone();
  const viewport = useMapViewport();
  const shape = useMemo(
    () => createTerritoryShape(features, tone),
    [features, tone],
  );
  const layers = useMemo(() => createTerritoryLayers(tone), [tone]);
  const markedFeatures = hasMarkers
    ? getMarkedFeatures(features, viewport)
    : [];

  const pressSmallestFeature = useCallback(
    (featureIds: string[]) => {
      const [smallestFeature] = features
        .filter((feature) => featureIds.includes(feature.id))
        .sort((first, second) => first.areaHectares - second.areaHectares);
      if (smallestFeature) {
        onFeaturePress?.(smallestFeature.id);
      }
    },
    [features, onFeaturePress],
  );

  return (
    <>
      <MapShapes
        id="territory"
        shape={shape}
        layers={layers}
        onPress={onFeaturePress && pressSmallestFeature}
      />
      {markedFeatures.map((feature) => (
        <FeatureMarker
          key={feature.id}
          feature={feature}
          onPress={onFeaturePress}
        />
      ))}
    </>
  );
});
