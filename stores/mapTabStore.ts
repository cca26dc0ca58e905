import { create } from "zustand";

import type { MapViewport } from "@/lib/maps/camera";

/** The Map tab's last viewport, at which a new drawing opens. */
export const useMapTabStore = create<{ viewport: MapViewport | null }>(() => ({
  viewport: null,
}));
