import type { Bounds } from "@/lib/geometry/types";
import type { ZoomRange } from "@/lib/maps/tiles";

import type { MapboxStyle } from "./mapEngine";

export interface PackDefinition extends ZoomRange {
  name: string;
  style: MapboxStyle;
  bounds: Bounds;
}

export interface PackProgress {
  completedResourceCount: number;
  requiredResourceCount: number;
  byteCount: number;
}

export interface PackListeners {
  onProgress(progress: PackProgress): void;
  onError(): void;
}

/** Mapbox's offline packs, the only permitted way to store its tiles. */
export interface MapboxPacks {
  /** False without an access token. */
  isAvailable: boolean;
  /** Creates the pack or resumes it. Resolves when the download has started. */
  startDownload(
    definition: PackDefinition,
    listeners: PackListeners,
  ): Promise<void>;
  /** Removes the listeners, and pauses the download if it is running. */
  stopDownload(name: string): Promise<void>;
  /** Call it after stopDownload: the native module then no longer knows of a running download. Null if the pack is absent. */
  findProgress(name: string): Promise<PackProgress | null>;
  /** Does nothing if the pack is absent. */
  deletePack(name: string): Promise<void>;
}
