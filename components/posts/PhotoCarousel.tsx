import { router } from "expo-router";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import {
  Carousel,
  type CarouselPanGesture,
} from "react-native-reanimated-carousel";

import { AppText } from "@/components/common/AppText";
import { Photo } from "@/components/common/Photo";
import type { Post } from "@/services/database/schema/posts";
import { colors, PRESSED_OPACITY, radii, spacing } from "@/theme";

import { CAROUSEL_SNAPPING } from "./carouselSnapping";

const ASPECT_RATIO = 3 / 2;
const CARD_INSET = 8;
const SWIPE_THRESHOLD = 10;

/** Leaves vertical drags to the list. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** The photos of a PostCard. Each opens the viewer. */
export function PhotoCarousel({
  post: { id, mediaKeys },
}: {
  post: Post;
}): ReactNode {
  const { t } = useTranslation();
  const width =
    useWindowDimensions().width - 2 * (spacing.cardMargin + CARD_INSET);
  const size = { width, height: Math.round(width / ASPECT_RATIO) };
  const [currentIndex, setCurrentIndex] = useState(0);
  const pressStartX = useRef(0);

  function recordPressStart(event: GestureResponderEvent): void {
    pressStartX.current = event.nativeEvent.pageX;
  }

  function openViewer(event: GestureResponderEvent, index: number): void {
    // The photo follows the finger, so a swipe also ends inside it.
    const isSwipe =
      Math.abs(event.nativeEvent.pageX - pressStartX.current) > SWIPE_THRESHOLD;
    if (!isSwipe) {
      router.navigate(`/posts/${id}/photos?index=${index}`);
    }
  }

  function renderPhoto({ index }: { index: number }): ReactElement {
    const label = t("posts.photos.position", {
      position: index + 1,
      total: mediaKeys.length,
    });
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPressIn={recordPressStart}
        onPress={(event) => openViewer(event, index)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo
          mediaKey={mediaKeys[index]}
          label={label}
          style={[styles.photo, size]}
        />
      </Pressable>
    );
  }

  return (
    <View style={[styles.frame, size]}>
      {mediaKeys.length === 1 ? (
        renderPhoto({ index: 0 })
      ) : (
        <>
          <Carousel
            {...CAROUSEL_SNAPPING}
            data={mediaKeys}
            renderItem={renderPhoto}
            onConfigurePanGesture={configureSwipe}
            onSnapToItem={setCurrentIndex}
            style={size}
          />
          <View aria-hidden style={styles.counter}>
            <AppText variant="badge" color="surface">
              {currentIndex + 1}/{mediaKeys.length}
            </AppText>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.skeleton,
  },
  photo: { pointerEvents: "none" },
  pressed: { opacity: PRESSED_OPACITY },
  counter: {
    position: "absolute",
    top: 10,
    right: 10,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
    pointerEvents: "none",
  },
});
