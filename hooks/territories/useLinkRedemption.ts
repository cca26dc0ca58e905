import { useEffect, useState } from "react";

import { useIsOffline } from "@/hooks/useIsOffline";
import { useSession } from "@/hooks/useSession";
import { openTerritoryMap } from "@/lib/territoryNavigation";
import { type Failure, reportFailure } from "@/services/api/errors";
import { redeemLink } from "@/services/operations/territorySharing";

interface LinkRedemption {
  /** Null while the request runs. */
  failure: Failure | null;
  retryRedemption: () => void;
}

/** Redeems `linkId` and opens its territory. Tries again when the network returns. */
export function useLinkRedemption(linkId: string): LinkRedemption {
  const session = useSession();
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    redeemLink(session, linkId).then(
      (territoryId) => isCurrent && openTerritoryMap(territoryId),
      (error) =>
        isCurrent &&
        setFailure(reportFailure(session.adapters.crashReporter, error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, linkId, isOffline, retryCount]);

  return {
    failure,
    retryRedemption() {
      setFailure(null);
      setRetryCount(retryCount + 1);
    },
  };
}
