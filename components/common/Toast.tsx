import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import {
  hideToast,
  registerOpenSheet,
  useToastStore,
} from "@/stores/toastStore";
import { colors, floatingShadow, radii, spacing } from "@/theme";

import { AppText } from "./AppText";

const TOAST_DURATION_MS = 4000;
// Clears the tallest bottom controls: the tab bar with the compose button or the map's toolbar.
const BOTTOM_OFFSET = 148;
// Four lines of large text.
const MAX_TOAST_HEIGHT = 140;

interface ToastMessageProps {
  position: { top: number } | { bottom: number };
}

function ToastMessage({ position }: ToastMessageProps): ReactNode {
  const toast = useToastStore((state) => state.toast);
  return (
    toast && (
      <View role="status" style={[styles.container, position]}>
        <View style={styles.message}>
          <AppText variant="bodyMedium" color="surface" isCentered>
            {toast.message}
          </AppText>
        </View>
      </View>
    )
  );
}

/** Mounted once, above the navigator. It announces each toast and hides it after TOAST_DURATION_MS. */
export function Toast(): ReactNode {
  const { toast, openSheetCount } = useToastStore();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(useBottomPadding(), keyboardHeight) + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return openSheetCount === 0 && <ToastMessage position={{ bottom }} />;
}

interface SheetToastProps {
  sheetHeight: number;
  maxSheetHeight: number;
}

/** Displays the toast above an open sheet, or over its title if the sheet leaves no space. */
export function SheetToast({
  sheetHeight,
  maxSheetHeight,
}: SheetToastProps): ReactNode {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const freeHeight = maxSheetHeight - sheetHeight - keyboardHeight;
  const position =
    freeHeight >= MAX_TOAST_HEIGHT
      ? { bottom: sheetHeight + spacing.gap }
      : { top: spacing.sheetMargin };

  useEffect(() => registerOpenSheet(), []);

  return <ToastMessage position={position} />;
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.textMargin,
    right: spacing.textMargin,
    alignItems: "center",
    pointerEvents: "none",
  },
  message: {
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    ...floatingShadow,
  },
});
