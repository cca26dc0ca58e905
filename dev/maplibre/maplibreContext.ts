import type { Map as MaplibreMap, Point } from "maplibre-gl";
import { createContext, useContext } from "react";

export interface MaplibreInstance {
  map: MaplibreMap;
  /** Each returns whether it handled the press at `point`. */
  pressHandlers: Set<(point: Point) => boolean>;
}

export const MaplibreContext = createContext<MaplibreInstance | null>(null);

export function useMaplibre(): MaplibreInstance {
  const instance = useContext(MaplibreContext);
  if (!instance) {
    throw new Error("useMaplibre requires MaplibreView");
  }
  return instance;
}
