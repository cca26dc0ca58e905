import { type ReactNode, useCallback, useEffect, useMemo, useRef } from "react";

import { useFirstPosition } from "@/hooks/map/useFirstPosition";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { mergeBounds } from "@/lib/geometry/bounds";
import type { Coordinate } from "@/lib/geometry/types";
import { getPointBounds } from "@/lib/maps/boundsRelations";
import { getMapFeatures } from "@/services/database/queries/mapFeatures";

import { BaseMap, type BaseMapProps } from "./BaseMap";
import { TerritoryFeatures } from "./TerritoryFeatures";

interface Props extends BaseMapProps {
  territoryId: string | null;
  /** Framed in place of the territory, as `bounds` is. */
  center?: Coordinate | null;
  /** Without it, a press on a feature reaches `onPress`. */
  onFeaturePress?: (featureId: string) => void;
  /** A feature that the caller draws itself, for example while it is edited. */
  hiddenFeatureId?: string | null;
  /** Without markers, points are drawn as dots and drives have no label. */
  hasFeatureMarkers?: boolean;
}

/** A BaseMap with the stored features of `territoryId`. It frames them, or the user's position if there are none. */
export function TerritoryMap({
  territoryId,
  center,
  bounds,
  frameKey = territoryId,
  onFeaturePress,
  hiddenFeatureId,
  hasFeatureMarkers = true,
  children,
  ...mapProps
}: Props): ReactNode {
  const features = useDatabaseQuery(getMapFeatures, territoryId ?? "");
  const drawnFeatures = useMemo(
    () => features.filter((feature) => feature.id !== hiddenFeatureId),
    [features, hiddenFeatureId],
  );
  const featureBounds = useMemo(() => mergeBounds(features), [features]);
  const framedBounds = center
    ? getPointBounds(center)
    : (bounds ?? featureBounds);
  const firstPosition = useFirstPosition(framedBounds === null);

  // A constant callback keeps TerritoryFeatures from rendering with each render of the caller.
  const latestOnFeaturePress = useRef(onFeaturePress);
  useEffect(() => {
    latestOnFeaturePress.current = onFeaturePress;
  });
  const handleFeaturePress = useCallback(
    (featureId: string) => latestOnFeaturePress.current?.(featureId),
    [],
  );

  return (
    <BaseMap
      {...mapProps}
      frameKey={frameKey}
      bounds={framedBounds ?? (firstPosition && getPointBounds(firstPosition))}
    >
      <TerritoryFeatures
        features={drawnFeatures}
        hasMarkers={hasFeatureMarkers}
        onFeaturePress={onFeaturePress && handleFeaturePress}
      />
      {children}
    </BaseMap>
  );
}
