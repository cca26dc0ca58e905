import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/services/device/interfaces/fileStore";

async function moveIntoDocuments(source: File, path: string): Promise<File> {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
  return destination;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createFileStore(): FileStore {
  return {
    async findFileUri(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    },
    getDirectoryUri: (path) => new Directory(Paths.document, path).uri,
    async findFileSize(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.size : null;
    },
    async writeFile(path, bytes) {
      const partialFile = new File(Paths.document, `${path}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      await moveIntoDocuments(partialFile, path);
    },
    importFile: async (sourceUri, path) =>
      (await moveIntoDocuments(new File(sourceUri), path)).size,
    deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
    deleteDirectory: async (path) =>
      deleteIfPresent(new Directory(Paths.document, path)),
    async createFormPart(path, mimeType) {
      const { uri, name } = new File(Paths.document, path);
      // React Native's XMLHttpRequest streams a form part that is described by its URI.
      return { uri, name, type: mimeType } as unknown as Blob;
    },
  };
}
