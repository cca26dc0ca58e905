import { CameraPlusIcon } from "phosphor-react-native/src/icons/CameraPlus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Photo } from "@/components/common/Photo";
import { PhotoSourceSheet } from "@/components/common/PhotoSourceSheet";
import { Touchable } from "@/components/common/Touchable";
import { colors, radii } from "@/theme";

interface Props {
  mediaKey: string | null;
  onChange: (mediaKey: string | null) => void;
}

export function ObservationPhotoField({
  mediaKey,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t(
          mediaKey ? "observations.form.changePhoto" : "common.photo.add",
        )}
        onPress={() => setIsSheetVisible(true)}
        style={styles.tile}
      >
        {mediaKey ? (
          <Photo
            mediaKey={mediaKey}
            label={t("observations.photo")}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <CameraPlusIcon size={28} color={colors.textSecondary} />
        )}
      </Touchable>
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        maxCount={1}
        onPicked={([pickedKey]) => onChange(pickedKey)}
        onRemove={mediaKey ? () => onChange(null) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
