import { CameraPlusIcon } from "phosphor-react-native/src/icons/CameraPlus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Field } from "@/components/common/Field";
import { Photo } from "@/components/common/Photo";
import { PhotoSourceSheet } from "@/components/common/PhotoSourceSheet";
import { Touchable } from "@/components/common/Touchable";
import { MAX_POST_PHOTO_COUNT } from "@/lib/validation/posts";
import { colors, radii, sizes, spacing } from "@/theme";

interface Props {
  mediaKeys: string[];
  errorMessage?: string;
  onAdd: (mediaKeys: string[]) => void;
  onRemove: (mediaKey: string) => void;
}

export function PostPhotosField({
  mediaKeys,
  errorMessage,
  onAdd,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const remainingCount = MAX_POST_PHOTO_COUNT - mediaKeys.length;
  const rowWidth = useWindowDimensions().width - 2 * spacing.textMargin;
  const tileWidth =
    (rowWidth + spacing.gap) / MAX_POST_PHOTO_COUNT - spacing.gap;
  const tileStyle = [styles.tile, { width: tileWidth, height: tileWidth }];

  return (
    <Field errorMessage={errorMessage}>
      <View style={styles.row}>
        {mediaKeys.map((mediaKey, index) => (
          <View key={mediaKey}>
            <Photo
              mediaKey={mediaKey}
              label={t("posts.photos.position", {
                position: index + 1,
                total: mediaKeys.length,
              })}
              style={tileStyle}
            />
            <Touchable
              aria-label={t("posts.photos.remove", { position: index + 1 })}
              onPress={() => onRemove(mediaKey)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <XIcon size={14} weight="bold" color={colors.surface} />
              </View>
            </Touchable>
          </View>
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t("common.photo.add")}
            onPress={() => setIsSheetVisible(true)}
            style={tileStyle}
          >
            <CameraPlusIcon size={26} color={colors.textSecondary} />
          </Touchable>
        )}
        <PhotoSourceSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          maxCount={remainingCount}
          onPicked={onAdd}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: 4,
  },
  removeIcon: {
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
