import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOffline } from "@/hooks/useIsOffline";
import { hideToast, useToastStore } from "@/stores/toastStore";
import { colors, floatingShadow, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";

const TOAST_DURATION_MS = 4000;
// Below the header's buttons, and clear of the keyboard.
const TOP_OFFSET = 68;
const OFFLINE_BANNER_OFFSET = sizes.chip + 12;

export function Toast(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const bannerOffset = useIsOffline() ? OFFLINE_BANNER_OFFSET : 0;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View
        role="status"
        style={[styles.toast, { top: insets.top + TOP_OFFSET + bannerOffset }]}
      >
        <AppText variant="bodyMedium" color="surface" isCentered>
          {toast.message}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.textMargin,
    right: spacing.textMargin,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
    pointerEvents: "none",
    ...floatingShadow,
  },
});
