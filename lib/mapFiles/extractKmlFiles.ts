import { type UnzipFileInfo, unzipSync } from "fflate";

import { checkMapFileSize, MapFileError } from "./errors";

const ZIP_SIGNATURE = [0x50, 0x4b];
// macOS archives hold a binary "._name" metadata entry for each file.
const METADATA_ENTRY_PATTERN = /(^|\/)\._/;

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function unzipKmlEntries(archive: Uint8Array): Uint8Array[] {
  let totalByteCount = 0;

  // fflate calls this before inflating an entry, and never writes more than its originalSize.
  function selectEntry({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!/\.kml$/i.test(name) || METADATA_ENTRY_PATTERN.test(name)) {
      return false;
    }
    totalByteCount += Math.max(size, originalSize);
    checkMapFileSize(totalByteCount);
    return true;
  }

  try {
    return Object.values(unzipSync(archive, { filter: selectEntry }));
  } catch (error) {
    throw error instanceof MapFileError
      ? error
      : new MapFileError("malformed_file", `invalid ZIP archive: ${error}`);
  }
}

/** Returns the content of every KML entry of a KMZ `archive`. */
export function extractKmlFiles(archive: Uint8Array): Uint8Array[] {
  const kmlFiles = unzipKmlEntries(archive);
  if (kmlFiles.length === 0) {
    throw new MapFileError("archive_without_kml", "archive has no KML entry");
  }
  return kmlFiles;
}
