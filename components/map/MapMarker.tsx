import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/common/Touchable";
import { type MarkerLayer, useMarkerKey } from "@/hooks/map/useMarkerKey";
import { useServices } from "@/hooks/useServices";
import type { Coordinate } from "@/lib/geometry/types";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface Props {
  coordinate: Coordinate;
  /** For screen readers. */
  label?: string;
  /** Without it, touches go through to the map. */
  onPress?: () => void;
  /** The point of `children` that lies on `coordinate`, as fractions of their width and height. */
  anchor?: { x: number; y: number };
  /** On the live map, "top" is reserved for participants and alerts. */
  layer?: MarkerLayer;
  children: ReactNode;
}

/** A view at a coordinate of a BaseMap, never hidden by overlap. A map holds about 100; draw more with MapShapes. */
export function MapMarker({
  coordinate,
  label,
  onPress,
  anchor = CENTER_ANCHOR,
  layer = "territory",
  children,
}: Props): ReactNode {
  const { Marker } = useServices().adapters.mapEngine;
  const markerKey = useMarkerKey(layer);
  return (
    <Marker
      key={markerKey}
      coordinate={coordinate}
      anchor={anchor}
      isOnTop={layer === "top"}
      isPressable={onPress !== undefined}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.content}>
          {children}
        </Touchable>
      ) : (
        <View
          accessible={label !== undefined}
          role={label === undefined ? undefined : "img"}
          aria-label={label}
          style={styles.content}
        >
          {children}
        </View>
      )}
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center" },
});
