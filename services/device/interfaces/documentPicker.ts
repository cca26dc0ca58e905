export interface PickedDocument {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, never the user's file. */
  deleteCopy(): void;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
