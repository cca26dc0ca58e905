import { readPreviewSetting } from "@/dev/previewSettings";
import { createPhotoPicker as createPhonePhotoPicker } from "@/services/device/adapters/photoPicker";
import type { PhotoPicker } from "@/services/device/interfaces/photoPicker";

/** Adds the preview setting `cameraPermission`, since expo-image-picker always grants the camera in a browser. */
export function createPhotoPicker(): PhotoPicker {
  const photoPicker = createPhonePhotoPicker();
  return {
    ...photoPicker,
    pickPhotos: async (source, maxCount) =>
      source === "camera" && readPreviewSetting("cameraPermission") === "denied"
        ? "denied"
        : photoPicker.pickPhotos(source, maxCount),
  };
}
