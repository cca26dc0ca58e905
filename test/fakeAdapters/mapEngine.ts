import { createElement, useEffect, useId, useImperativeHandle } from "react";

import type { Coordinate } from "@/lib/geometry/types";
import type {
  DraggableMarkerProps,
  MapViewProps,
  MarkerProps,
  ShapesProps,
} from "@/services/device/interfaces/mapEngine";

/** Renders markers as plain views. `mapProps`, `pressMap` and `panTo` apply to the map that mounted last. */
export function createFakeMapEngine() {
  const maps = new Map<string, MapViewProps>();
  const shapes = new Map<string, ShapesProps>();

  function useRecordedProps<Props>(
    records: Map<string, Props>,
    key: string,
    props: Props,
  ) {
    useEffect(() => void records.set(key, props));
    useEffect(() => () => void records.delete(key), [records, key]);
  }

  function MapView(props: MapViewProps) {
    const { ref, onCameraChange, children } = props;
    useRecordedProps(maps, useId(), props);
    useImperativeHandle(ref, () => ({
      setCamera: (camera) => onCameraChange(camera, false),
    }));
    return createElement("View", { testID: "map" }, children);
  }

  function Shapes(props: ShapesProps) {
    useRecordedProps(shapes, props.id, props);
    return null;
  }

  const engine = {
    isConfigured: true,
    MapView,
    Shapes,
    Marker: ({ coordinate, children }: MarkerProps) =>
      createElement("View", { testID: "map-marker", coordinate }, children),
    /** Responds to fireEvent.press, and to fireEvent(marker, "dragEnd", coordinate). */
    DraggableMarker: ({ label, children, ...props }: DraggableMarkerProps) =>
      createElement(
        "View",
        { ...props, accessible: true, role: "button", "aria-label": label },
        children,
      ),
    /** The props of each mounted MapShapes, by id. */
    shapes,
    get mapProps() {
      return [...maps.values()].at(-1);
    },
    pressMap: (coordinate: Coordinate) => engine.mapProps.onPress(coordinate),
    panTo: (center: Coordinate, zoom = 15) =>
      engine.mapProps.onCameraChange({ center, zoom }, true),
  };
  return engine;
}
