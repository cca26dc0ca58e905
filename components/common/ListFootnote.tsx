import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";

/** Says, after a list's last row, that the list is incomplete. */
export function ListFootnote({ message }: { message: string }): ReactNode {
  return (
    <AppText
      variant="secondary"
      color="textSecondary"
      isCentered
      style={styles.footnote}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: spacing.gap },
});
