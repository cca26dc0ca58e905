export type PhotoSource = "camera" | "gallery";

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  maxEdgePx: number;
  quality: number;
}

export interface PhotoPicker {
  /** Resolves to no photo if the user cancels. */
  pickPhotos(
    source: PhotoSource,
    maxCount: number,
  ): Promise<PickedPhoto[] | "denied">;
  /** Resolves to the photos picked just before Android destroyed the app's activity. */
  recoverPickedPhotos(): Promise<PickedPhoto[]>;
  /** Resolves to the URI of a temporary JPEG without metadata. */
  encodeJpeg(photo: PickedPhoto, options: JpegOptions): Promise<string>;
}
