import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { Logo } from "./Logo";

interface Props {
  title: string;
  message: string;
  /** Replaces the logo, for a failure. */
  icon?: Icon;
  /** For a section of a screen. */
  isCompact?: boolean;
  /** The buttons of the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  isCompact = false,
  children,
}: Props): ReactNode {
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {icon ? (
        <IconTile
          icon={icon}
          tone="accent"
          weight="regular"
          size={isCompact ? 48 : 72}
        />
      ) : (
        <Logo size={isCompact ? 64 : 116} color="primary" opacity={0.16} />
      )}
      <AppText
        role="heading"
        variant={isCompact ? "header" : "cardTitle"}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 48,
  },
  compactContainer: { gap: 6, paddingVertical: 16 },
  title: { marginTop: 4 },
  actions: { width: "100%", maxWidth: 272, gap: 12, marginTop: 12 },
});
