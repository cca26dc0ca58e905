import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useRemoteData } from "@/hooks/useRemoteData";
import type { ApiClient } from "@/services/api/types";
import { spacing } from "@/theme";

interface Props<Item> {
  fetchItems: (api: ApiClient) => Promise<Item[]>;
  getItemId: (item: Item) => string;
  /** The card calls `reloadQueue` after a decision. */
  renderCard: (item: Item, reloadQueue: () => void) => ReactNode;
  emptyMessage: string;
}

/** A list that is never stored on the phone, since it holds other users' private content. */
export function ReviewQueue<Item>({
  fetchItems,
  getItemId,
  renderCard,
  emptyMessage,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const queue = useRemoteData("queue", ({ api }) => fetchItems(api));
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      data={queue.data ?? []}
      keyExtractor={getItemId}
      renderItem={({ item }) => (
        // The key keeps a recycled card from carrying an open dialog to another item.
        <View key={getItemId(item)} style={styles.item}>
          {renderCard(item, queue.refresh)}
        </View>
      )}
      contentContainerStyle={{
        paddingHorizontal: spacing.cardMargin,
        paddingBottom,
      }}
      refreshControl={renderRefreshControl(queue)}
      ListEmptyComponent={
        <LoadFallback loadState={queue}>
          <EmptyState
            title={t("moderation.emptyTitle")}
            message={emptyMessage}
          />
        </LoadFallback>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.gap },
});
