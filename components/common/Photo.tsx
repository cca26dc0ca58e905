import { Image, type ImageContentFit } from "expo-image";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { usePhotoUri } from "@/hooks/usePhotoUri";
import { colors } from "@/theme";

interface Props {
  mediaKey: string;
  label: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  mediaKey,
  label,
  contentFit = "cover",
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const uri = usePhotoUri(mediaKey);

  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          recyclingKey={mediaKey}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && (
        <View accessible role="img" aria-label={t("common.photo.unavailable")}>
          <ImageBrokenIcon size={28} color={colors.textSecondary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.skeleton,
  },
});
