export const MAX_MAP_FILE_BYTE_COUNT = 20 * 1024 * 1024;

export type MapFileErrorCode =
  | "empty_file"
  | "file_too_large"
  | "unsupported_format"
  | "not_utf8"
  | "malformed_file"
  | "archive_without_kml"
  | "unknown_crs"
  | "missing_crs"
  | "no_features"
  | "too_many_features";

/** A fault that prevents importing any part of a file. */
export class MapFileError extends Error {
  readonly code: MapFileErrorCode;
  /** Set for unknown_crs. */
  readonly crsName?: string;

  constructor(code: MapFileErrorCode, message: string, crsName?: string) {
    super(message);
    this.code = code;
    this.crsName = crsName;
  }
}

export function checkMapFileSize(byteCount: number): void {
  if (byteCount > MAX_MAP_FILE_BYTE_COUNT) {
    throw new MapFileError(
      "file_too_large",
      `file is too large: byteCount=${byteCount} exceeds the 20 MB limit`,
    );
  }
}
