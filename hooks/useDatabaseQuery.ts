import { useMemo, useSyncExternalStore } from "react";

import type { Database } from "@/services/database/database";
import { createLiveQuery } from "@/services/database/liveQuery";

import { useSession } from "./useSession";

type QueryArgument =
  string | number | boolean | null | readonly string[] | Record<string, string>;

/** Returns `query(database, ...queryArguments)`, and renders again when a table that it read changes. `query` must be a module-level function. */
export function useDatabaseQuery<Arguments extends QueryArgument[], Result>(
  query: (database: Database, ...queryArguments: Arguments) => Result,
  ...queryArguments: Arguments
): Result {
  const { database } = useSession();
  // As JSON, the arguments compare by value.
  const argumentsJson = JSON.stringify(queryArguments);
  const liveQuery = useMemo(
    () =>
      createLiveQuery(database, () =>
        query(database, ...(JSON.parse(argumentsJson) as Arguments)),
      ),
    [database, query, argumentsJson],
  );
  return useSyncExternalStore(liveQuery.subscribe, liveQuery.getSnapshot);
}
