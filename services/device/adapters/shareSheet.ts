import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { ShareSheet } from "@/services/device/interfaces/shareSheet";

const EXPORT_DIRECTORY_NAME = "exports";

export function createShareSheet(): ShareSheet {
  return {
    async shareFile({ fileName, mimeType, content }) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    // expo-sharing accepts local files only.
    async shareText(message) {
      await Share.share({ message });
    },
    async deleteSharedFiles() {
      const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
