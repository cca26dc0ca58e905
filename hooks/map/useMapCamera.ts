import { useIsFocused } from "expo-router";
import {
  type Ref,
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { Bounds, Coordinate } from "@/lib/geometry/types";
import {
  getFramingCamera,
  getViewport,
  type MapCamera,
  type MapPadding,
  type MapSize,
  POINT_ZOOM,
} from "@/lib/maps/camera";
import type { MapViewHandle } from "@/services/device/interfaces/mapEngine";
import { durationsMs } from "@/theme";

// Mapbox's own idle event also waits for tiles, which may never arrive.
const IDLE_DELAY_MS = 100;

export interface MapHandle {
  /** Shows `bounds` inside the map's padding. */
  fitBounds(bounds: Bounds): void;
  /** Centres the view on `coordinate`, zooming in to `minZoom` (POINT_ZOOM by default) if it is further out. */
  moveTo(coordinate: Coordinate, minZoom?: number): void;
  /** The coordinate at the centre of the whole view, padding included. */
  getCenter(): Coordinate;
  getVisibleBounds(): Bounds;
}

interface Options {
  ref: Ref<MapHandle> | undefined;
  bounds: Bounds;
  frameKey: string | null;
  size: MapSize;
  padding: MapPadding;
}

interface CameraControl {
  viewRef: RefObject<MapViewHandle | null>;
  /** The camera when it last came to rest. No state is set during a movement. */
  idleCamera: MapCamera;
  handleCameraChange(camera: MapCamera, isGesture: boolean): void;
  stopFraming(): void;
}

/** Keeps `bounds` framed until a gesture, a call on `ref` or `stopFraming`, and again for each new `frameKey`. */
export function useMapCamera({
  ref,
  bounds,
  frameKey,
  size,
  padding,
}: Options): CameraControl {
  const isFocused = useIsFocused();
  const durationMs = useReducedMotion() ? 0 : durationsMs.camera;
  const [idleCamera, setIdleCamera] = useState(() =>
    getFramingCamera(bounds, size, padding),
  );
  const viewRef = useRef<MapViewHandle>(null);
  const currentCamera = useRef(idleCamera);
  const isFraming = useRef(true);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function stopFraming(): void {
    isFraming.current = false;
  }

  function handleCameraChange(camera: MapCamera, isGesture: boolean): void {
    currentCamera.current = camera;
    if (isGesture) {
      stopFraming();
    }
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(
      () => setIdleCamera(currentCamera.current),
      IDLE_DELAY_MS,
    );
  }
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function animateCamera(camera: MapCamera): void {
    stopFraming();
    viewRef.current?.setCamera(camera, durationMs);
  }

  useImperativeHandle(ref, () => ({
    fitBounds: (targetBounds) =>
      animateCamera(getFramingCamera(targetBounds, size, padding)),
    moveTo: ({ lat, lon }, minZoom = POINT_ZOOM) =>
      animateCamera({
        center: { lat, lon },
        zoom: Math.max(currentCamera.current.zoom, minZoom),
      }),
    getCenter: () => currentCamera.current.center,
    getVisibleBounds: () => getViewport(currentCamera.current, size).bounds,
  }));

  useEffect(() => {
    isFraming.current = true;
  }, [frameKey]);

  const framingCamera = getFramingCamera(bounds, size, padding);
  const frameBounds = useEffectEvent(() => {
    currentCamera.current = framingCamera;
    // A native map that does not exist yet reads idleCamera when it is created.
    setIdleCamera(currentCamera.current);
    viewRef.current?.setCamera(currentCamera.current, 0);
  });
  useEffect(() => {
    // iOS drops camera updates on an inactive screen.
    if (isFocused && isFraming.current) {
      frameBounds();
    }
  }, [
    isFocused,
    frameKey,
    framingCamera.center.lat,
    framingCamera.center.lon,
    framingCamera.zoom,
  ]);

  return { viewRef, idleCamera, handleCameraChange, stopFraming };
}
