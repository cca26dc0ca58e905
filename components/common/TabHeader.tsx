import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { useIsWindowNarrow } from "@/hooks/useIsWindowNarrow";
import { spacing } from "@/theme";

import { AppText } from "./AppText";

interface Props {
  title: string;
  /** RoundButtons. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: Props): ReactNode {
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={isWindowNarrow ? "cardTitle" : "screenTitle"}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
      <OfflineBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: spacing.gap,
    paddingLeft: spacing.textMargin,
    paddingRight: 16,
    paddingTop: 12,
    paddingBottom: 14,
  },
  title: { flex: 1, alignSelf: "center" },
});
