import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { RowGroupItem } from "@/components/common/RowGroupItem";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { LoadState } from "@/hooks/usePull";
import { spacing } from "@/theme";

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  loadState: LoadState;
  /** The cards above the rows. */
  children: ReactNode;
  footer?: ReactNode;
}

/** The scrolling body of the roll call, the briefing and the stand plan. */
export function RosterList<Item>({
  items,
  getKey,
  renderRow,
  loadState,
  children,
  footer,
}: Props<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <RowGroupItem rowIndex={index} rowCount={items.length}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={renderRefreshControl(loadState)}
      contentContainerStyle={{
        paddingHorizontal: spacing.cardMargin,
        paddingBottom,
      }}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  footer: { paddingTop: spacing.gap },
});
