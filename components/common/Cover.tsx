import type { ReactNode } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { BackButton } from "./BackButton";

export const COVER_CARD_OVERLAP = 24;

const COVER_HEIGHT = 200;
const BAR_HEIGHT = sizes.roundButton + 24;
const COLLAPSE_OFFSET = COVER_HEIGHT - COVER_CARD_OVERLAP - BAR_HEIGHT;

/** Whether the first card has scrolled up to the CoverBar. */
export function isCoverCollapsed(
  event: NativeSyntheticEvent<NativeScrollEvent>,
): boolean {
  return event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET;
}

/** A picture or a map that scrolls with the cards of an edge-to-edge Screen. The first card overlaps it. */
export function Cover({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.cover, { height: insets.top + COVER_HEIGHT }]}>
      {children}
    </View>
  );
}

interface CoverBarProps {
  title: string;
  /** Makes the bar opaque and shows `title`. */
  isCollapsed: boolean;
  /** A RoundButton. */
  action: ReactNode;
  /** A banner below the buttons. */
  children?: ReactNode;
}

/** The header that floats over a Cover. */
export function CoverBar({
  title,
  isCollapsed,
  action,
  children,
}: CoverBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top },
        isCollapsed && styles.collapsedBar,
      ]}
    >
      <View style={styles.buttons}>
        <BackButton isFloating={!isCollapsed} />
        {isCollapsed && (
          <AppText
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    marginHorizontal: -spacing.cardMargin,
    marginBottom: -COVER_CARD_OVERLAP,
    backgroundColor: colors.skeleton,
  },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  collapsedBar: { backgroundColor: colors.background, pointerEvents: "auto" },
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.gap,
    minHeight: BAR_HEIGHT,
    paddingHorizontal: 16,
    pointerEvents: "box-none",
  },
  title: { flex: 1 },
  action: { minWidth: sizes.roundButton },
});
