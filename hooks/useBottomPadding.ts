import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_BOTTOM_PADDING = 16;

/** The padding that keeps content clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}
