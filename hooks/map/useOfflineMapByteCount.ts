import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getOfflineMapByteCount } from "@/services/database/queries/offlineMaps";

/** The storage that all of the user's offline maps take. */
export function useOfflineMapByteCount(): number {
  return useDatabaseQuery(getOfflineMapByteCount);
}
