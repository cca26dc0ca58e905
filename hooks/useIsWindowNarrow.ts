import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Whether a line holds little text, because the window is small or the text is enlarged. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
