import { desc, eq, inArray } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { photos, type StoredPhoto } from "@/services/database/schema/photos";
import { upsertRows } from "@/services/database/upsertRows";

export function findPhoto(
  database: Database,
  mediaKey: string,
): StoredPhoto | undefined {
  return database
    .select()
    .from(photos)
    .where(eq(photos.mediaKey, mediaKey))
    .get();
}

/** Newest first. */
export function getUploadedPhotos(database: Database): StoredPhoto[] {
  return database
    .select()
    .from(photos)
    .where(eq(photos.isUploaded, true))
    .orderBy(desc(photos.storedAtMs))
    .all();
}

export function storePhoto(database: Database, photo: StoredPhoto): void {
  upsertRows(database, photos, [photos.mediaKey], [photo]);
}

export function setPhotosUploaded(
  database: Database,
  mediaKeys: string[],
  isUploaded: boolean,
): void {
  database
    .update(photos)
    .set({ isUploaded })
    .where(inArray(photos.mediaKey, mediaKeys))
    .run();
}

export function deletePhotoRow(database: Database, mediaKey: string): void {
  database.delete(photos).where(eq(photos.mediaKey, mediaKey)).run();
}
