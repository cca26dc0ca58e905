import { useCallback } from "react";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import type { Session } from "@/services/session";

/** Like useDatabaseQuery, for a `query` that also needs the session's adapters. The arguments must be JSON values. */
export function useSessionQuery<Arguments extends unknown[], Result>(
  query: (session: Session, ...queryArguments: Arguments) => Result,
  ...queryArguments: Arguments
): Result {
  const session = useSession();
  const runQuery = useCallback(
    (_database: unknown, argumentsJson: string) =>
      query(session, ...(JSON.parse(argumentsJson) as Arguments)),
    [session, query],
  );
  return useDatabaseQuery(runQuery, JSON.stringify(queryArguments));
}
