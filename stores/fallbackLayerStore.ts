import { create } from "zustand";

import type { BaseLayer } from "@/lib/maps/baseLayers";

/** The downloaded layer that the focused map draws offline in place of the selected one. */
export const useFallbackLayerStore = create<{
  fallbackLayer: BaseLayer | null;
}>(() => ({ fallbackLayer: null }));
