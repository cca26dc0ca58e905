import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import { colors, spacing } from "@/theme";

import { PinnedFooter } from "./PinnedFooter";

interface Props {
  children: ReactNode;
  /** The main button. */
  footer: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling fields and a pinned button. The focused field and the button stay above the keyboard. */
export function FormBody({
  children,
  footer,
  scrollViewRef,
}: Props): ReactNode {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.textMargin}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomPadding - spacing.gap }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={styles.footer}
      >
        <PinnedFooter>{footer}</PinnedFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: 16, paddingHorizontal: spacing.textMargin, paddingBottom: 16 },
  footer: { backgroundColor: colors.surface },
});
