import { type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from "react-native";

import { spacing } from "@/theme";

interface Props {
  children: ReactNode;
  onContentHeightChange: (height: number) => void;
}

/** The body of a Sheet. It keeps the focused field visible when the keyboard reduces its height. */
export function SheetScrollView({
  children,
  onContentHeightChange,
}: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top + height + spacing.gap - visibleHeight),
          animated: false,
        }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => onContentHeightChange(height)}
      // Android's ScrollView scrolls to its focused child by itself when it is resized.
      onLayout={Platform.OS === "ios" ? scrollToFocusedInput : undefined}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 12,
    paddingHorizontal: spacing.sheetMargin,
    paddingBottom: 4,
  },
});
