import type { PickedPhoto } from "@/services/device/interfaces/photoPicker";

export const PICKED_PHOTO: PickedPhoto = {
  uri: "file:///cache/photo.heic",
  width: 4000,
  height: 3000,
};

export function createFakePhotoPicker() {
  const picker = {
    result: [PICKED_PHOTO] as PickedPhoto[] | "denied",
    pickPhotos: async () => picker.result,
    recoverPickedPhotos: async () => [],
    encodeJpeg: async (photo: PickedPhoto) => `${photo.uri}.jpg`,
  };
  return picker;
}
