import { renderHook } from "@testing-library/react-native";

import { type MarkerLayer, useMarkerKey } from "@/hooks/map/useMarkerKey";

function mountMarker(layer: MarkerLayer) {
  return renderHook(() => useMarkerKey(layer)).result;
}

test.each([
  ["report", "territory"],
  ["report", "ownStand"],
  ["ownPosition", "report"],
  ["ownPosition", "groupLabel"],
] as const)(
  "the %s layer remounts above a new %s marker",
  (layer, newLayer) => {
    const markerKey = mountMarker(layer);
    const previousKey = markerKey.current;

    mountMarker(newLayer);

    expect(markerKey.current).not.toBe(previousKey);
  },
);

test.each([
  ["report", "report"],
  ["report", "ownPosition"],
  ["top", "ownPosition"],
] as const)(
  "the %s layer stays mounted with a new %s marker",
  (layer, newLayer) => {
    const markerKey = mountMarker(layer);
    const previousKey = markerKey.current;

    mountMarker(newLayer);

    expect(markerKey.current).toBe(previousKey);
  },
);
