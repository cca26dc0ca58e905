import { MarkerView, PointAnnotation } from "@rnmapbox/maps";
import { type ReactNode, useEffect, useRef, useState } from "react";

import { toCoordinate, toPosition } from "@/lib/geometry/positions";
import type {
  DraggableMarkerProps,
  MarkerProps,
} from "@/services/device/interfaces/mapEngine";

export function MapboxMarker({
  coordinate,
  anchor,
  isOnTop,
  isPressable,
  children,
}: MarkerProps): ReactNode {
  return (
    <MarkerView
      coordinate={toPosition(coordinate)}
      anchor={anchor}
      // By default Mapbox hides a marker that overlaps another.
      allowOverlap
      allowOverlapWithPuck
      isSelected={isOnTop}
      pointerEvents={isPressable ? "auto" : "none"}
    >
      {children}
    </MarkerView>
  );
}

export function MapboxDraggableMarker({
  id,
  coordinate,
  label,
  onPress,
  onDragEnd,
  children,
}: DraggableMarkerProps): ReactNode {
  const annotationRef = useRef<PointAnnotation>(null);
  // A press on a selected annotation only deselects it, so each press replaces the annotation.
  const [pressCount, setPressCount] = useState(0);
  const annotationId = `${id}-${pressCount}`;

  // The annotation is a bitmap of children, which Mapbox redraws only on request.
  useEffect(() => {
    annotationRef.current?.refresh();
  }, [children]);

  function handleSelected(): void {
    setPressCount((count) => count + 1);
    onPress?.();
  }

  return (
    <PointAnnotation
      key={annotationId}
      ref={annotationRef}
      id={annotationId}
      title={label}
      coordinate={toPosition(coordinate)}
      draggable
      onSelected={handleSelected}
      onDragEnd={({ geometry }) =>
        onDragEnd(toCoordinate(geometry.coordinates))
      }
    >
      {children}
    </PointAnnotation>
  );
}
