import { type ReactNode, useEffect, useState } from "react";

import type { AppConfiguration } from "@/services/device/configuration";
import type {
  MapEngine,
  MapViewProps,
} from "@/services/device/interfaces/mapEngine";

import { initializeMapbox } from "./mapbox/initializeMapbox";
import { MapboxDraggableMarker, MapboxMarker } from "./mapbox/MapboxMarkers";
import { MapboxShapes } from "./mapbox/MapboxShapes";
import { MapboxView } from "./mapbox/MapboxView";

export function createMapEngine({
  mapboxAccessToken,
}: AppConfiguration): MapEngine {
  // Android throws when a map is created before the access token is set.
  function InitializedMapView(props: MapViewProps): ReactNode {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      void initializeMapbox(mapboxAccessToken).then(() =>
        setIsInitialized(true),
      );
    }, []);
    return isInitialized && <MapboxView {...props} />;
  }

  return {
    isConfigured: mapboxAccessToken !== "",
    MapView: InitializedMapView,
    Shapes: MapboxShapes,
    Marker: MapboxMarker,
    DraggableMarker: MapboxDraggableMarker,
  };
}
