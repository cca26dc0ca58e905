import {
  getSyncStatus,
  type SyncStatus,
} from "@/services/database/queries/outboxItems";

import { useDatabaseQuery } from "./useDatabaseQuery";

export function useSyncStatus(entityKey: string): SyncStatus {
  return useDatabaseQuery(getSyncStatus, entityKey);
}
