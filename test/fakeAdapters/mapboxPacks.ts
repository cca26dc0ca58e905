import type {
  PackDefinition,
  PackListeners,
} from "@/services/device/interfaces/mapboxPacks";

export const FAKE_PACK_BYTE_COUNT = 2_000_000;

export function createFakeMapboxPacks() {
  const mapboxPacks = {
    isAvailable: true,
    packs: new Map<string, PackDefinition>(),
    /** Those of the running download, or null. */
    listeners: null as PackListeners | null,
    /** False leaves each download running until the test calls `listeners`. */
    isInstant: true,
    async startDownload(definition: PackDefinition, listeners: PackListeners) {
      mapboxPacks.packs.set(definition.name, definition);
      mapboxPacks.listeners = listeners;
      if (mapboxPacks.isInstant) {
        listeners.onProgress({
          completedResourceCount: 1,
          requiredResourceCount: 1,
          byteCount: FAKE_PACK_BYTE_COUNT,
        });
      }
    },
    async stopDownload() {
      mapboxPacks.listeners = null;
    },
    findProgress: async () => null,
    deletePack: async (name: string) => void mapboxPacks.packs.delete(name),
  };
  return mapboxPacks;
}
