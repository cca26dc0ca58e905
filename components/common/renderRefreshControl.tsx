import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import type { LoadState } from "@/hooks/usePull";
import { colors } from "@/theme";

/** The `refreshControl` of a list. Not a component: Android clones this element to wrap the list in it. */
export function renderRefreshControl({
  isRefreshing,
  refresh,
}: LoadState): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
