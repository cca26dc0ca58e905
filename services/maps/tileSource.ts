import type { Bounds } from "@/lib/geometry/types";
import type { BaseLayer } from "@/lib/maps/baseLayers";
import type { MapViewport } from "@/lib/maps/camera";

/** The tiles of one base layer inside `bounds`, at the zooms of getOfflineZoomRange. */
export interface TileRegion {
  id: string;
  layer: BaseLayer;
  bounds: Bounds;
}

export interface StoredRegion extends TileRegion {
  isComplete: boolean;
}

export interface DrawingContext {
  layer: BaseLayer;
  viewport: MapViewport;
  /** Of every layer. */
  storedRegions: StoredRegion[];
  isOffline: boolean;
}

export interface DownloadProgress {
  /** From 0 to 1. */
  completedFraction: number;
  byteCount: number;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

/** One provider of a base layer's tiles. `Drawing` is what the map engine takes to draw them. */
export interface TileSource<Drawing = unknown> {
  getDrawing(context: DrawingContext): Drawing;
  /** Returns 0 if the source has nothing to save there. */
  estimateByteCount(layer: BaseLayer, bounds: Bounds): number;
  /** Keeps what an earlier call saved. Resolves to the region's size in bytes once it is complete; rejects if aborted. */
  downloadRegion(region: TileRegion, options: DownloadOptions): Promise<number>;
  /** Does nothing if the region is absent. */
  deleteRegion(regionId: string): Promise<void>;
}

/** A failed download. `code` is translated; the message never contains a tile URL, which would reveal a location. */
export class TileDownloadError extends Error {
  readonly code: "tiles_unreachable" | "tiles_refused" | "tiles_not_stored";
  /** From the response's Retry-After header, or 0. */
  readonly retryAfterMs: number;

  constructor(
    code: TileDownloadError["code"],
    message: string,
    retryAfterMs = 0,
  ) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
