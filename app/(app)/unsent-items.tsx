import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { UnsentItemCard } from "@/components/sync/UnsentItemCard";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { spacing } from "@/theme";

export default function UnsentItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useDatabaseQuery(getUnsentItems);
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScreenHeader title={t("sync.title")} hasOfflineBanner={false} />
      <FlashList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item }) => <UnsentItemCard item={item} />}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={<OfflineNotice message={t("sync.offlineList")} />}
        ListHeaderComponentStyle={styles.notice}
        ListEmptyComponent={
          <EmptyState
            title={t("sync.empty.title")}
            message={t("sync.empty.message")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.cardMargin, paddingBottom: spacing.gap },
});
