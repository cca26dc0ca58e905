import * as Linking from "expo-linking";
import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";

interface Props {
  isVisible: boolean;
  onClose: () => void;
}

export function LocationDeniedDialog({ isVisible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      onClose={onClose}
      onConfirm={Linking.openSettings}
      icon={GpsSlashIcon}
      title={t("maps.location.deniedTitle")}
      message={t("maps.location.deniedMessage")}
      confirmLabel={t("common.actions.openSettings")}
      cancelLabel={t("common.actions.notNow")}
      isDestructive={false}
    />
  );
}
