import type { ReactNode } from "react";

import { useServices } from "@/hooks/useServices";
import type { DraggableMarkerProps } from "@/services/device/interfaces/mapEngine";

/** A marker in a BaseMap that the user can drag; on iOS, after a long press. */
export function DraggableMarker(props: DraggableMarkerProps): ReactNode {
  const { mapEngine } = useServices().adapters;
  return <mapEngine.DraggableMarker {...props} />;
}
