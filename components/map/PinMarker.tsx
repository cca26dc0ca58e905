import type { ReactNode } from "react";

import type { Coordinate } from "@/lib/geometry/types";
import type { ColorName } from "@/theme";

import { MapMarker } from "./MapMarker";
import { Pin } from "./Pin";

const TIP_ANCHOR = { x: 0.5, y: 1 };

interface Props {
  coordinate: Coordinate;
  /** For screen readers. */
  label: string;
  color?: ColorName;
}

export function PinMarker({ coordinate, label, color }: Props): ReactNode {
  return (
    <MapMarker
      coordinate={coordinate}
      label={label}
      anchor={TIP_ANCHOR}
      layer="top"
    >
      <Pin color={color} />
    </MapMarker>
  );
}
