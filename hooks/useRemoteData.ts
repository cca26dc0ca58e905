import { useEffect, useEffectEvent, useState } from "react";

import { classifyFailure } from "@/services/api/errors";
import type { Session } from "@/services/session";

import { useIsOffline } from "./useIsOffline";
import type { LoadState, LoadStatus } from "./usePull";
import { useSession } from "./useSession";

const DEBOUNCE_MS = 200;

interface RemoteResult<Data> {
  requestId: string;
  status: LoadStatus;
  data?: Data;
}

/** Loads data that is not stored, such as search results, whenever `requestKey` changes. `data` is the last result until the next arrives. */
export function useRemoteData<Data>(
  requestKey: string,
  fetchData: (session: Session) => Promise<Data>,
): LoadState & { data: Data | undefined } {
  const session = useSession();
  const isOffline = useIsOffline();
  const [refreshCount, setRefreshCount] = useState(0);
  const [result, setResult] = useState<RemoteResult<Data> | null>(null);
  const requestId = `${refreshCount}:${requestKey}`;

  const loadResult = useEffectEvent(async (): Promise<RemoteResult<Data>> => {
    try {
      return { requestId, status: "loaded", data: await fetchData(session) };
    } catch (error) {
      return {
        requestId,
        status:
          classifyFailure(error).kind === "unreachable" ? "offline" : "error",
      };
    }
  });

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const loadedResult = await loadResult();
      if (isCurrent) {
        setResult(loadedResult);
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [requestId, isOffline]);

  return {
    data: result?.data,
    status: result?.requestId === requestId ? result.status : "loading",
    isRefreshing: false,
    refresh: () => setRefreshCount((count) => count + 1),
  };
}
