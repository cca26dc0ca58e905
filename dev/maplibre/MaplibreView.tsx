import { Map as MaplibreMap, type MapMouseEvent } from "maplibre-gl";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from "@/lib/maps/camera";
import {
  type MapViewProps,
  RASTER_SLOTS,
} from "@/services/device/interfaces/mapEngine";

import { MaplibreContext, type MaplibreInstance } from "./maplibreContext";
import { MaplibreRaster } from "./MaplibreRaster";

function createMap(
  container: HTMLElement,
  { initialCamera, isInteractive }: MapViewProps,
): MaplibreMap {
  const map = new MaplibreMap({
    container,
    ...initialCamera,
    style: {
      version: 8,
      // Each animated frame is costly on software WebGL.
      transition: { duration: 0 },
      sources: {},
      layers: RASTER_SLOTS.map((slot) => ({
        id: slot,
        type: "background",
        layout: { visibility: "none" },
      })),
    },
    fadeDuration: 0,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    interactive: isInteractive,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on("error", (event) => {
    // A tile that fails to load stays blank, as on a phone.
    if (!("tile" in event)) {
      console.error(event.error);
    }
  });
  // test/e2e/support/map.ts reads this property.
  Object.assign(container, { map });
  return map;
}

/** Draws the rasters, shapes and markers. Mapbox styles need Mapbox's own SDK, so `mapboxStyle` is ignored. */
export function MaplibreView(props: MapViewProps): ReactNode {
  const { ref, backgroundColor, rasters, onCameraChange, onPress, children } =
    props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MaplibreMap>(null);
  const [instance, setInstance] = useState<MaplibreInstance | null>(null);

  useImperativeHandle(ref, () => ({
    setCamera: (camera, durationMs) =>
      mapRef.current?.easeTo({ ...camera, duration: durationMs }),
  }));

  const createInitialMap = useEffectEvent((container: HTMLElement) =>
    createMap(container, props),
  );
  const handleMove = useEffectEvent((map: MaplibreMap, isGesture: boolean) => {
    const { lat, lng } = map.getCenter();
    onCameraChange(
      { center: { lat, lon: lng }, zoom: map.getZoom() },
      isGesture,
    );
  });
  const handleClick = useEffectEvent(
    ({ point, lngLat, originalEvent }: MapMouseEvent) => {
      // A click on a marker bubbles to the map.
      if (!(originalEvent.target instanceof HTMLCanvasElement)) {
        return;
      }
      const pressHandlers = [...(instance?.pressHandlers ?? [])].reverse();
      if (!pressHandlers.some((handlePress) => handlePress(point))) {
        onPress({ lat: lngLat.lat, lon: lngLat.lng });
      }
    },
  );

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const map = createInitialMap(containerRef.current);
    mapRef.current = map;
    map.on("style.load", () => setInstance({ map, pressHandlers: new Set() }));
    map.on("move", (event) => handleMove(map, Boolean(event.originalEvent)));
    map.on("click", (event) => handleClick(event));
    // The children's cleanups run after this one, and still use the map.
    return () => queueMicrotask(() => map.remove());
  }, []);

  return (
    <>
      <div
        ref={containerRef}
        style={{
          position: "absolute",
          inset: 0,
          isolation: "isolate",
          backgroundColor,
        }}
      />
      {instance && (
        <MaplibreContext value={instance}>
          {rasters.map((raster) => (
            <MaplibreRaster key={raster.id} raster={raster} />
          ))}
          {children}
        </MaplibreContext>
      )}
    </>
  );
}
