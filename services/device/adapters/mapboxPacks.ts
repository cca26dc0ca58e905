import { offlineManager } from "@rnmapbox/maps";

import type { AppConfiguration } from "@/services/device/configuration";
import type {
  MapboxPacks,
  PackDefinition,
  PackListeners,
  PackProgress,
} from "@/services/device/interfaces/mapboxPacks";

import { initializeMapbox } from "./mapbox/initializeMapbox";

type ProgressListener = Parameters<typeof offlineManager.subscribe>[1];

function convertStatus(status: Parameters<ProgressListener>[1]): PackProgress {
  return {
    completedResourceCount: status.completedResourceCount,
    requiredResourceCount: status.requiredResourceCount,
    byteCount: status.completedResourceSize,
  };
}

async function createOrResumePack(
  { name, style, bounds, minZoom, maxZoom }: PackDefinition,
  { onProgress, onError }: PackListeners,
): Promise<void> {
  const reportProgress: ProgressListener = (_pack, status) => {
    onProgress(convertStatus(status));
    // The library takes 0 of 0 resources for a complete pack, and removes its listeners when this call returns.
    if (status.requiredResourceCount === 0) {
      void Promise.resolve().then(() =>
        offlineManager.subscribe(name, reportProgress, onError),
      );
    }
  };

  const existingPack = await offlineManager.getPack(name);
  // After a restart, Android resumes a pack without its extra tilesets, so such a pack is created again.
  if (existingPack && !style.hillshadeTileset) {
    await offlineManager.subscribe(name, reportProgress, onError);
    await existingPack.resume();
    return;
  }
  await offlineManager.deletePack(name);
  await offlineManager.createPack(
    {
      name,
      styleURL: style.url,
      tilesets: style.hillshadeTileset ? [style.hillshadeTileset] : [],
      bounds: [
        [bounds.east, bounds.north],
        [bounds.west, bounds.south],
      ],
      minZoom,
      maxZoom,
    },
    reportProgress,
    onError,
  );
}

export function createMapboxPacks({
  mapboxAccessToken,
}: AppConfiguration): MapboxPacks {
  return {
    isAvailable: mapboxAccessToken !== "",
    async startDownload(definition, listeners) {
      await initializeMapbox(mapboxAccessToken);
      await createOrResumePack(definition, listeners);
    },
    async stopDownload(name) {
      offlineManager.unsubscribe(name);
      const pack = await offlineManager.getPack(name);
      // pause rejects if the download is not running.
      await pack?.pause().catch(() => undefined);
    },
    async findProgress(name) {
      const pack = await offlineManager.getPack(name);
      return pack ? convertStatus(await pack.status()) : null;
    },
    async deletePack(name) {
      await initializeMapbox(mapboxAccessToken);
      await offlineManager.deletePack(name);
    },
  };
}
