import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker } from "@/services/device/interfaces/photoPicker";

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (source === "gallery") {
        // The system's gallery picker needs no permission.
        const { assets } = await launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });
        return assets ?? [];
      }
      if (!(await requestCameraPermissionsAsync()).granted) {
        return "denied";
      }
      return (await launchCameraAsync({ mediaTypes: "images" })).assets ?? [];
    },
    async recoverPickedPhotos() {
      const result = await getPendingResultAsync();
      return result && "assets" in result ? (result.assets ?? []) : [];
    },
    async encodeJpeg({ uri, width, height }, { maxEdgePx, quality }) {
      const context = ImageManipulator.manipulate(uri);
      if (Math.max(width, height) > maxEdgePx) {
        context.resize(
          width >= height ? { width: maxEdgePx } : { height: maxEdgePx },
        );
      }
      const image = await context.renderAsync();
      const result = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      image.release();
      context.release();
      return result.uri;
    },
  };
}
