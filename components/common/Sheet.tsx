import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import {
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import RBSheet from "react-native-raw-bottom-sheet";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import { colors, durationsMs, radii, spacing } from "@/theme";

import { AppText } from "./AppText";
import { SheetScrollView } from "./SheetScrollView";
import { SheetToast } from "./Toast";

const HANDLE_HEIGHT = 25;

interface Props {
  isVisible: boolean;
  /** Called when the user closes the sheet. It must set `isVisible` to false. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS presents no dialog, sheet or picker before that. */
  onDismissed?: () => void;
  title: string;
  /** Keeps the title for screen readers only. */
  isTitleHidden?: boolean;
  children: ReactNode;
  /** Stays visible while the children scroll. */
  footer?: ReactNode;
}

/** A modal bottom sheet as tall as its content. */
export function Sheet({
  isVisible,
  onClose,
  onDismissed,
  title,
  isTitleHidden = false,
  children,
  footer,
}: Props): ReactNode {
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const isOpen = useRef(false);
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  // RBSheet avoids the keyboard with React Native's events, which on Android come from the activity's window only.
  const androidKeyboardHeight = useKeyboardState((keyboard) =>
    Platform.OS === "android" ? keyboard.height : 0,
  );
  const maxHeight =
    useWindowDimensions().height - insets.top - spacing.textMargin;
  const durationMs = useReducedMotion() ? 0 : durationsMs.sheet;
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [closeCount, setCloseCount] = useState(0);
  const height = Math.min(
    HANDLE_HEIGHT + contentHeight + footerHeight,
    maxHeight,
  );

  // A field behind the sheet would otherwise keep the keyboard open.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  // open() also animates an open sheet to its new height.
  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.open();
    } else if (isOpen.current) {
      sheetRef.current?.close();
    }
    isOpen.current = isVisible;
  }, [isVisible, height]);

  // RBSheet's drag handler keeps the onClose of its first render, so the event passes through state.
  const handleClosed = useEffectEvent(() => {
    if (isOpen.current) {
      isOpen.current = false;
      onClose();
    }
    // Modal reports its dismissal on iOS only.
    if (Platform.OS !== "ios") {
      onDismissed?.();
    }
  });
  useEffect(() => {
    if (closeCount > 0) {
      handleClosed();
    }
  }, [closeCount]);

  return (
    <RBSheet
      ref={sheetRef}
      height={height}
      openDuration={durationMs}
      closeDuration={durationMs}
      draggable
      closeOnPressBack
      onClose={() => setCloseCount((count) => count + 1)}
      customStyles={{
        wrapper: [
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: androidKeyboardHeight },
        ],
        container: styles.sheet,
        draggableIcon: styles.handle,
      }}
      customModalProps={{
        "aria-label": title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: Platform.select({ ios: onDismissed }),
      }}
      customAvoidingViewProps={{
        behavior: Platform.OS === "ios" ? "padding" : undefined,
        onAccessibilityEscape: onClose,
      }}
    >
      <SheetScrollView onContentHeightChange={setContentHeight}>
        {!isTitleHidden && (
          <AppText
            role="heading"
            variant="header"
            isCentered
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {children}
      </SheetScrollView>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom }]}
      >
        {footer}
      </View>
      {isVisible && (
        <SheetToast sheetHeight={height} maxSheetHeight={maxHeight} />
      )}
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    // The toast is a child, drawn above the sheet's top edge.
    overflow: "visible",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  title: { paddingVertical: 4 },
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.sheetMargin,
    paddingTop: spacing.gap,
  },
});
