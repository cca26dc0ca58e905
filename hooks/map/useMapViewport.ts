import { createContext, useContext } from "react";

import type { MapViewport } from "@/lib/maps/camera";

export const MapViewportContext = createContext<MapViewport | null>(null);

/** The enclosing map's viewport when it last came to rest. */
export function useMapViewport(): MapViewport {
  const viewport = useContext(MapViewportContext);
  if (!viewport) {
    throw new Error("useMapViewport requires BaseMap");
  }
  return viewport;
}
