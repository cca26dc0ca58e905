import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import {
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/common/AppText";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { colors, durationsMs, floatingShadow, radii, sizes } from "@/theme";

const EXPANDED_HEIGHT_RATIO = 0.56;
const MIN_EXPANDED_HEIGHT = 420;
const COLLAPSED_HANDLE_HEIGHT = 28;
const MIN_DRAG_DISTANCE = 8;
const TIMING = { duration: durationsMs.sheet };

export interface DrawerProps {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  collapsedHeight: number;
  /** Reports the height that the children need while the drawer is collapsed. */
  onCollapsedHeightChange: (height: number) => void;
}

interface Props extends DrawerProps {
  handleLabel: string;
  children: ReactNode;
}

/** A bottom panel with two heights. Unlike a Sheet, it leaves the map usable. */
export function Drawer({
  isExpanded,
  onExpandedChange,
  collapsedHeight,
  onCollapsedHeightChange,
  handleLabel,
  children,
}: Props): ReactNode {
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const expandedHeight = Math.max(
    useWindowDimensions().height * EXPANDED_HEIGHT_RATIO,
    MIN_EXPANDED_HEIGHT,
  );
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.value }));

  useEffect(() => {
    height.set(withTiming(restingHeight, TIMING));
  }, [height, restingHeight]);

  useEffect(() => {
    if (!isExpanded || !isFocused || Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onExpandedChange(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [isExpanded, isFocused, onExpandedChange]);

  const toggleDrawer = (): void => onExpandedChange(!isExpanded);
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(toggleDrawer);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationY }) => {
      height.set(
        Math.min(
          Math.max(restingHeight - translationY, collapsedHeight),
          expandedHeight,
        ),
      );
    })
    .onEnd(({ translationY }) => {
      const shouldExpand = translationY < 0;
      height.set(
        withTiming(shouldExpand ? expandedHeight : collapsedHeight, TIMING),
      );
      onExpandedChange(shouldExpand);
    });

  return (
    <Animated.View
      style={[styles.drawer, isExpanded && styles.expandedDrawer, heightStyle]}
    >
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          accessible
          role="button"
          aria-label={handleLabel}
          aria-expanded={isExpanded}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={toggleDrawer}
          style={[styles.handleArea, isExpanded && styles.expandedHandleArea]}
        >
          <View style={styles.handle} />
          {isExpanded && (
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >
              {handleLabel}
            </AppText>
          )}
        </View>
      </GestureDetector>
      {isExpanded ? (
        <View
          key="expanded"
          style={[styles.expandedContent, { paddingBottom }]}
        >
          {children}
        </View>
      ) : (
        <View
          key="collapsed"
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 &&
            onCollapsedHeightChange(COLLAPSED_HANDLE_HEIGHT + layout.height)
          }
          style={{ paddingBottom }}
        >
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  // The keyboard takes part of its height.
  expandedDrawer: { flexShrink: 1 },
  handleArea: {
    height: COLLAPSED_HANDLE_HEIGHT,
    alignItems: "center",
    paddingTop: 10,
  },
  expandedHandleArea: { height: sizes.touchTarget, gap: 5 },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  expandedContent: { flex: 1 },
});
