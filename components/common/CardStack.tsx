import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { LoadState } from "@/hooks/usePull";
import { spacing } from "@/theme";

import { renderRefreshControl } from "./renderRefreshControl";

interface Props extends Pick<ScrollViewProps, "onScroll"> {
  children: ReactNode;
  /** Enables pull-to-refresh. */
  loadState?: LoadState;
}

/** The scrolling body of a screen made of cards. */
export function CardStack({ children, loadState, onScroll }: Props): ReactNode {
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={onScroll}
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
