import { useTranslation } from "react-i18next";

import { useSyncStatus } from "@/hooks/useSyncStatus";

/** Says that `entityKey`'s write has not left the phone. Null once it has. */
export function useUnsentLabel(entityKey: string): string | null {
  const { t } = useTranslation();
  const { state } = useSyncStatus(entityKey);
  return state === "synced" ? null : t(`rosters.unsent.${state}`);
}
