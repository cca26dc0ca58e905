import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/common/AppText";
import { BackButton } from "@/components/common/BackButton";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { colors, radii } from "@/theme";

import { CAROUSEL_SNAPPING } from "./carouselSnapping";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface Props {
  mediaKeys: string[];
  initialIndex: number;
}

/** Leaves two-finger gestures to the zoom. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1);
}

export function PhotoViewer({ mediaKeys, initialIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomPadding();
  const carouselRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomedByIndex, setIsZoomedByIndex] = useState<
    Partial<Record<number, boolean>>
  >({});
  const getLabel = (index: number): string =>
    t("posts.photos.position", {
      position: index + 1,
      total: mediaKeys.length,
    });

  return (
    <Screen backgroundColor="text" statusBarStyle="light" isEdgeToEdge>
      <Carousel
        ref={carouselRef}
        {...CAROUSEL_SNAPPING}
        data={mediaKeys}
        defaultIndex={initialIndex}
        scrollEnabled={!isZoomedByIndex[currentIndex]}
        onConfigurePanGesture={configureSwipe}
        onSnapToItem={setCurrentIndex}
        style={{ width, height }}
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            mediaKey={item}
            label={getLabel(index)}
            size={{ width, height }}
            isZoomed={isZoomedByIndex[index] ?? false}
            onZoomChange={(isZoomed) =>
              setIsZoomedByIndex((previous) => ({
                ...previous,
                [index]: isZoomed,
              }))
            }
          />
        )}
      />
      <View style={[styles.closeButton, { top }]}>
        <BackButton kind="close" isFloating />
      </View>
      {mediaKeys.length > 1 && (
        <View style={[styles.pager, { bottom }]}>
          <RoundButton
            icon={CaretLeftIcon}
            label={t("posts.photos.previous")}
            isDisabled={currentIndex === 0}
            onPress={() => carouselRef.current?.prev()}
          />
          <AppText variant="control" color="surface" aria-live="polite">
            {getLabel(currentIndex)}
          </AppText>
          <RoundButton
            icon={CaretRightIcon}
            label={t("posts.photos.next")}
            isDisabled={currentIndex === mediaKeys.length - 1}
            onPress={() => carouselRef.current?.next()}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: "absolute", left: 16, marginTop: 12 },
  pager: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
