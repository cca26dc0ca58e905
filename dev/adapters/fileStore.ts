import { createStore, del, delMany, get, keys, set } from "idb-keyval";

import type { FileStore } from "@/services/device/interfaces/fileStore";

/** Stands in for file://, which a page cannot load. */
export const FILE_SCHEME = "layon-file";

const blobStore = createStore("layon-files", "files");

export async function readFileAtUri(uri: string): Promise<ArrayBuffer> {
  const blob = await get<Blob>(uri.replace(`${FILE_SCHEME}://`, ""), blobStore);
  if (!blob) {
    throw new Error(`No file at uri=${uri}`);
  }
  return blob.arrayBuffer();
}

export function createFileStore(): FileStore {
  const objectUrls = new Map<string, string>();

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, blobStore);
    objectUrls.delete(path);
  }

  return {
    async findFileUri(path) {
      const blob = await get<Blob>(path, blobStore);
      if (!blob) {
        return null;
      }
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    getDirectoryUri: (path) => `${FILE_SCHEME}://${path}/`,
    findFileSize: async (path) =>
      (await get<Blob>(path, blobStore))?.size ?? null,
    writeFile: (path, bytes) => storeBlob(path, new Blob([bytes.slice()])),
    async importFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await storeBlob(path, blob);
      return blob.size;
    },
    deleteFile: (path) => del(path, blobStore),
    async deleteDirectory(path) {
      const filePaths = await keys<string>(blobStore);
      await delMany(
        filePaths.filter((filePath) => filePath.startsWith(`${path}/`)),
        blobStore,
      );
    },
    createFormPart: async (path, mimeType) =>
      new Blob([(await get<Blob>(path, blobStore)) ?? ""], { type: mimeType }),
  };
}
