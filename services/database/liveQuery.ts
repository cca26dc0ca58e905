import type { Database } from "./database";

export interface LiveQuery<Result> {
  /** Returns the same result until a table that the query read is written. */
  getSnapshot(): Result;
  subscribe(listener: () => void): () => void;
}

export function createLiveQuery<Result>(
  { tableTracker }: Database,
  query: () => Result,
): LiveQuery<Result> {
  let cache: { result: Result; tableNames: string[]; version: number } | null =
    null;

  return {
    getSnapshot() {
      if (
        cache === null ||
        cache.version !== tableTracker.getVersion(cache.tableNames)
      ) {
        const { result, tableNames } = tableTracker.trackReads(query);
        cache = {
          result,
          tableNames,
          version: tableTracker.getVersion(tableNames),
        };
      }
      return cache.result;
    },
    subscribe: tableTracker.subscribe,
  };
}
