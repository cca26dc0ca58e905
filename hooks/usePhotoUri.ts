import { useEffect, useState } from "react";

import { loadPhotoUri } from "@/services/photos/photoTransfers";

import { useIsOffline } from "./useIsOffline";
import { useSession } from "./useSession";

/** Returns a photo's local URI: undefined while it loads, null if it cannot be loaded now. */
export function usePhotoUri(mediaKey: string): string | null | undefined {
  const session = useSession();
  const isOffline = useIsOffline();
  const [photo, setPhoto] = useState<{
    mediaKey: string;
    uri: string | null;
  } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadPhotoUri(session, mediaKey)
      .catch(() => null)
      .then((uri) => isCurrent && setPhoto({ mediaKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [session, mediaKey, isOffline]);

  return photo?.mediaKey === mediaKey ? photo.uri : undefined;
}
