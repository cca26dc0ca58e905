import type { ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { LoadState } from "@/hooks/usePull";
import { colors, spacing } from "@/theme";

interface Props {
  children: ReactNode;
  /** Enables pull-to-refresh. */
  loadState?: LoadState;
}

/** The scrolling body of a screen made of cards. */
export function CardStack({ children, loadState }: Props): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={
        loadState && (
          <RefreshControl
            refreshing={loadState.isRefreshing}
            onRefresh={loadState.refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.cardMargin,
  },
});
