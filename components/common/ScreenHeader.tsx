import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { BackButton } from "./BackButton";

interface Props {
  title?: string;
  backKind?: "back" | "close";
  onBack?: () => void;
  /** A RoundButton. */
  action?: ReactNode;
  hasOfflineBanner?: boolean;
}

/** The header of a screen outside the tabs. */
export function ScreenHeader({
  title,
  backKind,
  onBack,
  action,
  hasOfflineBanner = true,
}: Props): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <BackButton kind={backKind} onPress={onBack} />
        {title !== undefined && (
          <AppText
            role="heading"
            variant="header"
            isCentered
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {hasOfflineBanner && <OfflineBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.gap,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.roundButton },
});
