import { useEffect } from "react";
import { create } from "zustand";

/** From bottom to top. A map lists its markers in this order. */
const MARKER_LAYERS = [
  "territory",
  "ownStand",
  "report",
  "groupLabel",
  "ownPosition",
  "top",
] as const;

export type MarkerLayer = (typeof MARKER_LAYERS)[number];

const useMountCountStore = create<Partial<Record<MarkerLayer, number>>>(
  () => ({}),
);

/**
 * Returns the React key of a marker view in `layer`. Mapbox has two levels, "top" and the rest, and stacks
 * each in mount order. The key therefore changes when a marker of a lower layer mounts, except in "top".
 */
export function useMarkerKey(layer: MarkerLayer): number {
  const lowerLayers =
    layer === "top" ? [] : MARKER_LAYERS.slice(0, MARKER_LAYERS.indexOf(layer));

  useEffect(() => {
    useMountCountStore.setState((mountCounts) => ({
      [layer]: (mountCounts[layer] ?? 0) + 1,
    }));
  }, [layer]);

  return useMountCountStore((mountCounts) =>
    lowerLayers.reduce(
      (sum, lowerLayer) => sum + (mountCounts[lowerLayer] ?? 0),
      0,
    ),
  );
}
