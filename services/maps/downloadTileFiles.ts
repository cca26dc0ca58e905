import { SECOND_MS } from "@/lib/time";
import { classifyFailure } from "@/services/api/errors";
import type { Adapters } from "@/services/device/interfaces";

import { type DownloadOptions, TileDownloadError } from "./tileSource";

const CONCURRENT_REQUEST_COUNT = 4;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
// A service answers so for a tile outside its coverage.
const ABSENT_TILE_STATUSES = [204, 404];
const IMAGE_SIGNATURES = {
  png: [0x89, 0x50, 0x4e, 0x47],
  jpeg: [0xff, 0xd8, 0xff],
};

interface TileFile {
  url: string;
  path: string;
}

function isImage(bytes: Uint8Array): boolean {
  return Object.values(IMAGE_SIGNATURES).some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Resolves to null for an absent tile. */
async function fetchTile(
  { tileClient }: Adapters,
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  try {
    const { status, data } = await tileClient.get<ArrayBuffer>(url, {
      responseType: "arraybuffer",
      timeout: REQUEST_TIMEOUT_MS,
      signal,
      validateStatus: (responseStatus) =>
        responseStatus === 200 || ABSENT_TILE_STATUSES.includes(responseStatus),
    });
    return status === 200 ? new Uint8Array(data) : null;
  } catch (error) {
    const { kind, status, retryAfterMs } = classifyFailure(error);
    throw new TileDownloadError(
      kind === "refused" ? "tiles_refused" : "tiles_unreachable",
      `Tile request failed with status=${status}`,
      retryAfterMs,
    );
  }
}

/** Resolves to the size of the tile's file. */
async function storeTile(
  adapters: Adapters,
  { url, path }: TileFile,
  signal: AbortSignal,
): Promise<number> {
  const storedByteCount = await adapters.fileStore.findFileSize(path);
  if (storedByteCount !== null) {
    return storedByteCount;
  }
  const bytes = await fetchTile(adapters, url, signal);
  if (bytes === null) {
    return 0;
  }
  // A WMS error or a captive portal's page arrives with status 200.
  if (!isImage(bytes)) {
    throw new TileDownloadError(
      "tiles_unreachable",
      `Tile response of byteCount=${bytes.length} is neither PNG nor JPEG`,
    );
  }
  await adapters.fileStore.writeFile(path, bytes).catch(() => {
    throw new TileDownloadError(
      "tiles_not_stored",
      `Cannot write a tile of byteCount=${bytes.length}`,
    );
  });
  return bytes.length;
}

/** Stores each missing file, and resolves to the size of all. The first failure stops it, after the writes in progress. */
export async function downloadTileFiles(
  adapters: Adapters,
  tileFiles: TileFile[],
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  let completedCount = 0;
  let byteCount = 0;

  async function storeRemainingTiles(): Promise<void> {
    while (nextIndex < tileFiles.length && errors.length === 0) {
      const tileByteCount = await storeTile(
        adapters,
        tileFiles[nextIndex++],
        signal,
      );
      byteCount += tileByteCount;
      completedCount += 1;
      onProgress({
        completedFraction: completedCount / tileFiles.length,
        byteCount,
      });
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
      storeRemainingTiles().catch((error) => errors.push(error)),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
  return byteCount;
}
