import { getUserDirectory } from "@/services/authentication/userStorage";
import type { Database } from "@/services/database/database";
import { getOutboxKeys } from "@/services/database/queries/outboxItems";
import {
  deletePhotoRow,
  findPhoto,
  getUploadedPhotos,
  storePhoto,
} from "@/services/database/queries/photos";
import type {
  JpegOptions,
  PickedPhoto,
} from "@/services/device/interfaces/photoPicker";
import type { Session } from "@/services/session";

const JPEG_OPTIONS: JpegOptions = { maxEdgePx: 1600, quality: 0.8 };
const MAX_CACHE_BYTES = 300_000_000;

export function getPhotoPath(userId: string, mediaKey: string): string {
  return `${getUserDirectory(userId)}/photos/${mediaKey}.jpg`;
}

function getQueuedMediaKeys(database: Database): Set<string> {
  return new Set(getOutboxKeys(database).flatMap((item) => item.mediaKeys));
}

async function deletePhoto(
  { adapters, database, userId }: Session,
  mediaKey: string,
): Promise<void> {
  deletePhotoRow(database, mediaKey);
  await adapters.fileStore.deleteFile(getPhotoPath(userId, mediaKey));
}

/** Compresses `photo` into the user's directory, which the system never purges. Resolves to its media key. */
export async function importPhoto(
  { adapters, database, userId }: Session,
  photo: PickedPhoto,
): Promise<string> {
  const mediaKey = adapters.idGenerator.createId();
  const jpegUri = await adapters.photoPicker.encodeJpeg(photo, JPEG_OPTIONS);
  const byteCount = await adapters.fileStore.importFile(
    jpegUri,
    getPhotoPath(userId, mediaKey),
  );
  storePhoto(database, {
    mediaKey,
    byteCount,
    isUploaded: false,
    storedAtMs: Date.now(),
  });
  return mediaKey;
}

async function deleteUnsentPhotos(
  session: Session,
  mediaKeys: string[],
): Promise<void> {
  const queuedKeys = getQueuedMediaKeys(session.database);
  for (const mediaKey of mediaKeys) {
    if (
      !queuedKeys.has(mediaKey) &&
      findPhoto(session.database, mediaKey)?.isUploaded === false
    ) {
      await deletePhoto(session, mediaKey);
    }
  }
}

/** Deletes, in the background, those of `mediaKeys` that are neither uploaded nor queued. */
export function releasePhotos(session: Session, mediaKeys: string[]): void {
  deleteUnsentPhotos(session, mediaKeys).catch(
    session.adapters.crashReporter.reportError,
  );
}

/** Deletes the oldest photos beyond MAX_CACHE_BYTES, among those that the server also has. */
export async function prunePhotoCache(session: Session): Promise<void> {
  const queuedKeys = getQueuedMediaKeys(session.database);
  let totalByteCount = 0;
  for (const photo of getUploadedPhotos(session.database)) {
    totalByteCount += photo.byteCount;
    if (totalByteCount > MAX_CACHE_BYTES && !queuedKeys.has(photo.mediaKey)) {
      await deletePhoto(session, photo.mediaKey);
    }
  }
}
