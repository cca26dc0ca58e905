/** Durable files. Paths are relative to the document directory, whose absolute path changes on an iOS update. */
export interface FileStore {
  /** Resolves to a URI that an image or a map can load, or to null if the file is absent. */
  findFileUri(path: string): Promise<string | null>;
  /** Returns a URI, ending with a slash, under which a map can load the directory's files. */
  getDirectoryUri(path: string): string;
  /** Resolves to the size in bytes, or to null if the file is absent. */
  findFileSize(path: string): Promise<number | null>;
  /** Writes atomically, creating the parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a temporary file to `path`. Resolves to its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  /** Does nothing if the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing if the directory is absent. */
  deleteDirectory(path: string): Promise<void>;
  /** Resolves to the value that FormData takes for this file. */
  createFormPart(path: string, mimeType: string): Promise<Blob>;
}
