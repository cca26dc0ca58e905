import { Marker, type MarkerOptions } from "maplibre-gl";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import type { Coordinate } from "@/lib/geometry/types";
import type {
  DraggableMarkerProps,
  MarkerProps,
} from "@/services/device/interfaces/mapEngine";

import { useMaplibre } from "./maplibreContext";

function useMarker({ lat, lon }: Coordinate, options: MarkerOptions): Marker {
  const { map } = useMaplibre();
  const [marker] = useState(
    () => new Marker({ element: document.createElement("div"), ...options }),
  );

  useEffect(() => {
    marker.setLngLat({ lat, lon });
  }, [marker, lat, lon]);

  useEffect(() => {
    const element = marker.addTo(map).getElement();
    // maplibre labels every marker as a button; the children have their own role.
    for (const attribute of ["role", "aria-label", "tabindex"]) {
      element.removeAttribute(attribute);
    }
    return () => void marker.remove();
  }, [map, marker]);

  return marker;
}

export function MaplibreMarker({
  coordinate,
  anchor,
  isOnTop,
  isPressable,
  children,
}: MarkerProps): ReactNode {
  const element = useMarker(coordinate, { anchor: "top-left" }).getElement();

  useEffect(() => {
    element.style.setProperty("pointer-events", "none");
    element.style.setProperty("z-index", isOnTop ? "1" : "0");
  }, [element, isOnTop]);

  return createPortal(
    <div
      style={{
        width: "max-content",
        transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
        pointerEvents: isPressable ? "auto" : "none",
      }}
    >
      {children}
    </div>,
    element,
  );
}

export function MaplibreDraggableMarker({
  coordinate,
  label,
  onPress,
  onDragEnd,
  children,
}: DraggableMarkerProps): ReactNode {
  const marker = useMarker(coordinate, { draggable: true });

  const handleDragEnd = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat();
    onDragEnd({ lat, lon: lng });
  });
  useEffect(
    () => marker.on("dragend", () => handleDragEnd()).unsubscribe,
    [marker],
  );

  return createPortal(
    <div role="button" aria-label={label} onClick={() => onPress?.()}>
      {children}
    </div>,
    marker.getElement(),
  );
}
