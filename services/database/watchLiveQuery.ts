import type { LiveQuery } from "@/services/database/liveQuery";

/** Calls `onChange` after each change of `liveQuery`'s snapshot. Returns the function that stops watching. */
export function watchLiveQuery(
  liveQuery: LiveQuery<unknown>,
  onChange: () => unknown,
): () => void {
  let lastSnapshot = liveQuery.getSnapshot();
  return liveQuery.subscribe(() => {
    if (liveQuery.getSnapshot() !== lastSnapshot) {
      lastSnapshot = liveQuery.getSnapshot();
      // Deferred, because it may write to the database that is notifying.
      void Promise.resolve().then(onChange);
    }
  });
}
