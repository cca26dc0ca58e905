import { useMemo, useSyncExternalStore } from "react";

import { createLiveQuery, type LiveQuery } from "@/services/database/liveQuery";
import { getProfile } from "@/services/database/queries/users";
import type { Session } from "@/services/session";

const SIGNED_OUT_QUERY: LiveQuery<boolean> = {
  getSnapshot: () => false,
  subscribe: () => () => undefined,
};

/** Unlike useDatabaseQuery, works above SessionGate, where `session` can be null. */
export function useIsProfileComplete(session: Session | null): boolean {
  const query = useMemo(
    () =>
      session
        ? createLiveQuery(
            session.database,
            () => getProfile(session.database).country !== null,
          )
        : SIGNED_OUT_QUERY,
    [session],
  );
  return useSyncExternalStore(query.subscribe, query.getSnapshot);
}
