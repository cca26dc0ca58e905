import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "@/services/device/interfaces/documentPicker";

/** Reads the browser's File, since expo-file-system has no browser implementation. */
export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset?.file) {
        return null;
      }
      const { file, uri } = asset;
      return {
        fileName: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        deleteCopy: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
