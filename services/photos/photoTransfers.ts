import { CodedError } from "@/services/api/errors";
import { fetchMedia, postMedia } from "@/services/api/media";
import {
  findPhoto,
  setPhotosUploaded,
  storePhoto,
} from "@/services/database/queries/photos";
import type { Session } from "@/services/session";

import { getPhotoPath } from "./photoFiles";

// By file path, so that twenty avatars of one hunter share one request.
const pendingDownloads = new Map<string, Promise<void>>();

/** Uploads those of `mediaKeys` that the server does not have yet. */
export async function uploadPhotos(
  { adapters, api, database, userId }: Session,
  mediaKeys: string[],
): Promise<void> {
  for (const mediaKey of mediaKeys) {
    if (findPhoto(database, mediaKey)?.isUploaded === false) {
      const path = getPhotoPath(userId, mediaKey);
      if ((await adapters.fileStore.findFileUri(path)) === null) {
        throw new CodedError(
          "photo_file_missing",
          `No file for mediaKey=${mediaKey}`,
        );
      }
      await postMedia(
        api,
        mediaKey,
        await adapters.fileStore.createFormPart(path, "image/jpeg"),
      );
      setPhotosUploaded(database, [mediaKey], true);
    }
  }
}

async function downloadPhoto(
  { adapters, api, database }: Session,
  mediaKey: string,
  path: string,
): Promise<void> {
  try {
    const bytes = await fetchMedia(api, mediaKey);
    await adapters.fileStore.writeFile(path, bytes);
    storePhoto(database, {
      mediaKey,
      byteCount: bytes.length,
      isUploaded: true,
      storedAtMs: Date.now(),
    });
  } finally {
    pendingDownloads.delete(path);
  }
}

/** Resolves to the local URI of a photo, downloading it first if needed; to null if it is absent and there is no network. */
export async function loadPhotoUri(
  session: Session,
  mediaKey: string,
): Promise<string | null> {
  const { fileStore } = session.adapters;
  const path = getPhotoPath(session.userId, mediaKey);
  const storedUri = await fileStore.findFileUri(path);
  if (
    storedUri !== null ||
    session.connectivity.getState().isConnected === false
  ) {
    return storedUri;
  }

  if (!pendingDownloads.has(path)) {
    pendingDownloads.set(path, downloadPhoto(session, mediaKey, path));
  }
  await pendingDownloads.get(path);
  return fileStore.findFileUri(path);
}
