export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Deletes the temporary copies that shareFile wrote. */
  deleteSharedFiles(): Promise<void>;
}
