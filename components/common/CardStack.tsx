import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { LoadState } from "@/hooks/usePull";
import { spacing } from "@/theme";

import { renderRefreshControl } from "./renderRefreshControl";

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
      refreshControl={loadState && renderRefreshControl(loadState)}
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
