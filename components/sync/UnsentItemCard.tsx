import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useSession } from "@/hooks/useSession";
import type { UnsentItem } from "@/services/database/queries/outboxItems";
import { spacing } from "@/theme";

import { SyncBadge } from "./SyncBadge";
import { SyncFailure } from "./SyncFailure";

export function UnsentItemCard({ item }: { item: UnsentItem }): ReactNode {
  const { t } = useTranslation();
  const { labelKey } = useSession().sender.getHandler(item.kind);
  const age = useRelativeTime(item.createdAt);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{t(labelKey)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {age}
          </AppText>
        </View>
        <SyncBadge state={item.status} />
      </View>
      {item.summary !== "" && (
        <AppText numberOfLines={3}>{item.summary}</AppText>
      )}
      <SyncFailure item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.cardMargin, marginBottom: spacing.gap },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  titles: { flex: 1 },
});
