import { useEffect, useEffectEvent, useState } from "react";

import { translateErrorCode } from "@/locales";
import type {
  PhotoSource,
  PickedPhoto,
} from "@/services/device/interfaces/photoPicker";
import { importPhoto } from "@/services/photos/photoFiles";
import { showToast } from "@/stores/toastStore";

import { useSession } from "./useSession";

interface PhotoPickerState {
  pickPhotos: (source: PhotoSource) => void;
  deniedSource: PhotoSource | null;
  clearDeniedSource: () => void;
}

function showPhotoError(): void {
  showToast(translateErrorCode("invalid_image"));
}

export function usePhotoPicker(
  maxCount: number,
  onPicked: (mediaKeys: string[]) => void,
): PhotoPickerState {
  const session = useSession();
  const { photoPicker } = session.adapters;
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function importPhotos(photos: PickedPhoto[]): Promise<void> {
    const mediaKeys: string[] = [];
    // One at a time: a decoded camera photo takes about 50 MB.
    for (const photo of photos.slice(0, maxCount)) {
      await importPhoto(session, photo).then(
        (mediaKey) => mediaKeys.push(mediaKey),
        showPhotoError,
      );
    }
    if (mediaKeys.length > 0) {
      onPicked(mediaKeys);
    }
  }

  function pickPhotos(source: PhotoSource): void {
    photoPicker
      .pickPhotos(source, maxCount)
      .then((result) =>
        result === "denied" ? setDeniedSource(source) : importPhotos(result),
      )
      .catch(showPhotoError);
  }

  const recoverPhotos = useEffectEvent(() =>
    photoPicker.recoverPickedPhotos().then(importPhotos, showPhotoError),
  );
  useEffect(() => void recoverPhotos(), []);

  return {
    pickPhotos,
    deniedSource,
    clearDeniedSource: () => setDeniedSource(null),
  };
}
