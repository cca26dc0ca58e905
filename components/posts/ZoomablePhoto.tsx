import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Photo } from "@/components/common/Photo";
import {
  IDENTITY_TRANSFORM,
  panTransform,
  type Size,
  zoomTransform,
} from "@/lib/photoZoom";
import { colors } from "@/theme";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

interface Props {
  mediaKey: string;
  label: string;
  size: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms on a pinch or a double tap, and pans while `isZoomed`. */
export function ZoomablePhoto({
  mediaKey,
  label,
  size,
  isZoomed,
  onZoomChange,
}: Props): ReactNode {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      transform.set(
        zoomTransform(
          transform.get(),
          scaleChange,
          { x: focalX, y: focalY },
          size,
        ),
      ),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      transform.set(
        panTransform(transform.get(), { x: changeX, y: changeY }, size),
      ),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      transform.set(
        withTiming(
          isZoomed
            ? IDENTITY_TRANSFORM
            : zoomTransform(
                IDENTITY_TRANSFORM,
                DOUBLE_TAP_SCALE,
                { x, y },
                size,
              ),
        ),
      );
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={animatedStyle}>
          <Photo
            mediaKey={mediaKey}
            label={label}
            contentFit="contain"
            style={[styles.photo, size]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  photo: { backgroundColor: colors.transparent, pointerEvents: "none" },
});
