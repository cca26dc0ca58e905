import type { MapboxPacks } from "@/services/device/interfaces/mapboxPacks";

async function rejectCall(): Promise<never> {
  throw new Error("Mapbox offline packs need the native SDK");
}

/** The preview draws and saves raster tiles only. */
export function createMapboxPacks(): MapboxPacks {
  return {
    isAvailable: false,
    startDownload: rejectCall,
    stopDownload: rejectCall,
    findProgress: rejectCall,
    deletePack: rejectCall,
  };
}
