import { router } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import {
  Carousel,
  type CarouselPanGesture,
} from "react-native-reanimated-carousel";

import { AppText } from "@/components/common/AppText";
import { Photo } from "@/components/common/Photo";
import type { Post } from "@/services/database/schema/posts";
import { colors, radii, spacing } from "@/theme";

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

  function renderPhoto({ index }: { index: number }): ReactElement {
    const label = t("posts.photos.position", {
      position: index + 1,
      total: mediaKeys.length,
    });
    return (
      // Unlike Touchable, gesture-handler's Pressable is cancelled by the carousel's swipe.
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => router.navigate(`/posts/${id}/photos?index=${index}`)}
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
