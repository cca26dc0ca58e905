import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "@/services/device/interfaces/documentPicker";

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // Neither platform reliably knows the MIME types of GPX and GeoJSON, so a filter would disable valid files.
      const { assets } = await getDocumentAsync({
        type: "*/*",
        copyToCacheDirectory: true,
      });
      if (!assets) {
        return null;
      }
      const [{ name, uri }] = assets;
      const copy = new File(uri);
      return {
        fileName: name,
        byteCount: copy.size,
        readBytes: () => copy.bytes(),
        deleteCopy: () => copy.delete(),
      };
    },
  };
}
