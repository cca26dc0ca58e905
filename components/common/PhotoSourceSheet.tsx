import * as Linking from "expo-linking";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePhotoPicker } from "@/hooks/usePhotoPicker";

import { ActionSheet } from "./ActionSheet";
import { ConfirmDialog } from "./ConfirmDialog";

interface Props {
  isVisible: boolean;
  onClose: () => void;
  maxCount: number;
  /** Receives at least one photo, compressed and stored on the device. */
  onPicked: (mediaKeys: string[]) => void;
  /** Adds an action that removes the current photo. */
  onRemove?: () => void;
}

export function PhotoSourceSheet({
  isVisible,
  onClose,
  maxCount,
  onPicked,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { pickPhotos, deniedSource, clearDeniedSource } = usePhotoPicker(
    maxCount,
    onPicked,
  );

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t(onRemove ? "common.photo.change" : "common.photo.add")}
        actions={[
          {
            label: t("common.photo.camera.action"),
            icon: CameraIcon,
            onPress: () => pickPhotos("camera"),
          },
          {
            label: t("common.photo.gallery.action"),
            icon: ImagesIcon,
            onPress: () => pickPhotos("gallery"),
          },
          onRemove !== undefined && {
            label: t("common.photo.remove"),
            icon: TrashIcon,
            isDestructive: true,
            onPress: onRemove,
          },
        ]}
      />
      {deniedSource && (
        <ConfirmDialog
          isVisible
          isDestructive={false}
          icon={deniedSource === "camera" ? CameraIcon : ImagesIcon}
          title={t(`common.photo.${deniedSource}.deniedTitle`)}
          message={t(`common.photo.${deniedSource}.deniedMessage`)}
          confirmLabel={t("common.actions.openSettings")}
          cancelLabel={t("common.actions.notNow")}
          onConfirm={Linking.openSettings}
          onClose={clearDeniedSource}
        />
      )}
    </>
  );
}
