import { memo, type ReactNode } from "react";

import { useServices } from "@/hooks/useServices";
import type { ShapesProps } from "@/services/device/interfaces/mapEngine";

/** Draws GeoJSON in a BaseMap. Each render serialises `shape` on a phone, so memoise the props. */
export const MapShapes = memo(function MapShapes(
  props: ShapesProps,
): ReactNode {
  const { Shapes } = useServices().adapters.mapEngine;
  return <Shapes {...props} />;
});
