export function createFakeFileStore() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    findFileUri: async (path: string) =>
      files.has(path) ? `file:///documents/${path}` : null,
    getDirectoryUri: (path: string) => `file:///documents/${path}/`,
    findFileSize: async (path: string) => files.get(path)?.length ?? null,
    writeFile: async (path: string, bytes: Uint8Array) =>
      void files.set(path, bytes),
    async importFile(sourceUri: string, path: string) {
      files.set(path, Buffer.from(sourceUri));
      return sourceUri.length;
    },
    deleteFile: async (path: string) => void files.delete(path),
    async deleteDirectory(path: string) {
      [...files.keys()]
        .filter((filePath) => filePath.startsWith(`${path}/`))
        .forEach((filePath) => files.delete(filePath));
    },
    createFormPart: async (path: string) => new Blob([files.get(path).slice()]),
  };
}
