import { useState } from "react";

import type { Coordinate } from "@/lib/geometry/types";

import { useOwnPosition } from "./useOwnPosition";

/** Returns the first fix received while `isEnabled`, after which it stops watching. */
export function useFirstPosition(isEnabled: boolean): Coordinate | null {
  const [firstPosition, setFirstPosition] = useState<Coordinate | null>(null);
  const { position } = useOwnPosition(isEnabled && firstPosition === null);
  if (position && firstPosition === null) {
    setFirstPosition(position);
  }
  return firstPosition;
}
