import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import {
  type ChatEntry,
  getChatEntryKey,
} from "@/services/database/queries/chatEntries";
import { colors } from "@/theme";

export function DeliveryStatus({ entry }: { entry: ChatEntry }): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(getChatEntryKey(entry));

  if (syncStatus.state === "failed") {
    return (
      <>
        <View style={styles.status}>
          <SyncBadge state="failed" />
        </View>
        <SyncFailure item={syncStatus.failedItem} />
      </>
    );
  }
  return (
    <View style={styles.status}>
      <ClockIcon size={16} color={colors.accentText} />
      <AppText variant="secondary" color="accentText">
        {t("live.chat.pending")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
});
