import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";

import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { RowGroupItem } from "@/components/common/RowGroupItem";
import { SectionTitle } from "@/components/common/SectionTitle";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { LoadState } from "@/hooks/usePull";
import type { User } from "@/services/database/schema/accounts";
import { spacing } from "@/theme";

interface Section<Hunter> {
  title?: string;
  hunters: Hunter[];
  renderRow: (hunter: Hunter) => ReactNode;
}

interface Props<Hunter> extends Pick<ScrollViewProps, "onScroll"> {
  /** A hunter is in at most one section. An empty section is omitted. */
  sections: Section<Hunter>[];
  loadState: LoadState;
  /** Unlike the rest, it has no horizontal margin. */
  header?: ReactElement;
  emptyState?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized list with one card per section. */
export function HunterList<Hunter extends User>({
  sections,
  loadState,
  header,
  emptyState,
  footer,
  onScroll,
}: Props<Hunter>): ReactNode {
  const paddingBottom = useBottomPadding();
  const rows = sections.flatMap((section) =>
    section.hunters.map((hunter, rowIndex) => ({ section, hunter, rowIndex })),
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.hunter.id}
      renderItem={({ item: { section, hunter, rowIndex } }) => (
        <View
          style={[
            styles.inset,
            rowIndex === section.hunters.length - 1 && styles.spaced,
          ]}
        >
          {rowIndex === 0 && section.title !== undefined && (
            <View style={styles.spaced}>
              <SectionTitle title={section.title} />
            </View>
          )}
          <RowGroupItem rowIndex={rowIndex} rowCount={section.hunters.length}>
            {section.renderRow(hunter)}
          </RowGroupItem>
        </View>
      )}
      // By default, the list would scroll to follow an accepted request into its new section.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={onScroll}
      refreshControl={renderRefreshControl(loadState)}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.inset}>{emptyState}</View>}
      ListFooterComponent={<View style={styles.inset}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.cardMargin },
  spaced: { paddingBottom: spacing.gap },
});
