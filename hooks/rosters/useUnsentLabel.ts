import { useTranslation } from "react-i18next";

import { useSyncStatus } from "@/hooks/useSyncStatus";

/** Returns the label of `entityKey`'s pending or failed write, or null if it is synced. */
export function useUnsentLabel(entityKey: string): string | null {
  const { t } = useTranslation();
  const { state } = useSyncStatus(entityKey);
  return state === "synced" ? null : t(`rosters.unsent.${state}`);
}
