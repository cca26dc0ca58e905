import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useIsOffline } from "@/hooks/useIsOffline";
import { useSession } from "@/hooks/useSession";
import { loadPhotoUri } from "@/services/photos/photoTransfers";

/** Downloads photos for offline reading while the screen has the focus. One at a time, to leave bandwidth to the outbox. */
export function usePhotoPrefetch(mediaKeys: string[]): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  // As JSON, the keys compare by value.
  const mediaKeysJson = JSON.stringify(
    isFocused && !isOffline ? mediaKeys : [],
  );

  useEffect(() => {
    let isCurrent = true;

    async function downloadPhotos(): Promise<void> {
      for (const mediaKey of JSON.parse(mediaKeysJson) as string[]) {
        if (isCurrent) {
          // A failed download is attempted again when its photo is shown.
          await loadPhotoUri(session, mediaKey).catch(() => null);
        }
      }
    }

    void downloadPhotos();
    return () => {
      isCurrent = false;
    };
  }, [session, mediaKeysJson]);
}
