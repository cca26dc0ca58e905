import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";

/** The heading between the cards of a CardStack. */
export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="header" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.cardPadding,
    paddingTop: 12,
    paddingBottom: 2,
  },
});
