import { Camera, MapView } from "@rnmapbox/maps";
import {
  type ComponentRef,
  type ReactNode,
  useImperativeHandle,
  useRef,
} from "react";
import { StyleSheet } from "react-native";

import { toCoordinate, toPosition } from "@/lib/geometry/positions";
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from "@/lib/maps/camera";
import type { MapViewProps } from "@/services/device/interfaces/mapEngine";

import { MapboxRasters } from "./MapboxRasters";

const LOGO_WIDTH = 90;

/** An unreachable style URL prevents all rendering, shapes and markers included. This style needs no request. */
function createBlankStyleJson(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      {
        id: "background",
        type: "background",
        paint: { "background-color": backgroundColor },
      },
    ],
  });
}

export function MapboxView({
  ref,
  initialCamera,
  mapboxStyle,
  backgroundColor,
  rasters,
  isInteractive,
  logoPosition,
  onStyleLoad,
  onCameraChange,
  onPress,
  children,
}: MapViewProps): ReactNode {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);

  useImperativeHandle(ref, () => ({
    setCamera: ({ center, zoom }, durationMs) =>
      cameraRef.current?.setCamera({
        centerCoordinate: toPosition(center),
        zoomLevel: zoom,
        animationMode: durationMs > 0 ? "easeTo" : "none",
        animationDuration: durationMs,
      }),
  }));

  return (
    <MapView
      // iOS hides every MarkerView after a style change, so each style gets a new map.
      key={mapboxStyle?.url ?? backgroundColor}
      styleURL={mapboxStyle?.url}
      styleJSON={
        mapboxStyle ? undefined : createBlankStyleJson(backgroundColor)
      }
      style={styles.map}
      projection="mercator"
      // On Android, a MarkerView is invisible over a SurfaceView in an edge-to-edge window.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={logoPosition}
      attributionPosition={{
        ...logoPosition,
        left: logoPosition.left + LOGO_WIDTH,
      }}
      onDidFinishLoadingStyle={onStyleLoad}
      onCameraChanged={({ properties, gestures }) =>
        onCameraChange(
          { center: toCoordinate(properties.center), zoom: properties.zoom },
          gestures.isGestureActive,
        )
      }
      onPress={({ geometry }) => onPress(toCoordinate(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        minZoomLevel={MIN_MAP_ZOOM}
        maxZoomLevel={MAX_MAP_ZOOM}
        defaultSettings={{
          centerCoordinate: toPosition(initialCamera.center),
          zoomLevel: initialCamera.zoom,
        }}
      />
      <MapboxRasters
        rasters={rasters}
        hillshadeTileset={mapboxStyle?.hillshadeTileset}
      />
      {children}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
