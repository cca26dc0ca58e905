import { GlobeHemisphereEastIcon } from "phosphor-react-native/src/icons/GlobeHemisphereEast";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/common/ActionSheet";
import { useSession } from "@/hooks/useSession";
import { translateErrorCode } from "@/locales";
import { reportFailure } from "@/services/api/errors";
import {
  type ExportFormat,
  exportTerritory,
} from "@/services/operations/mapFiles";
import { showToast } from "@/stores/toastStore";

const FORMATS = [
  { format: "kml", icon: GlobeHemisphereEastIcon },
  { format: "geojson", icon: StackIcon },
] as const;

interface Props {
  isVisible: boolean;
  onClose: () => void;
  territoryId: string;
}

export function ExportSheet({
  isVisible,
  onClose,
  territoryId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

  function exportFile(format: ExportFormat): void {
    exportTerritory(session, territoryId, format).catch((error) => {
      const failure = reportFailure(session.adapters.crashReporter, error);
      showToast(translateErrorCode(failure.code));
    });
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("mapFiles.export.title")}
      actions={FORMATS.map(({ format, icon }) => ({
        label: t(`mapFiles.export.${format}.title`),
        description: t(`mapFiles.export.${format}.description`),
        icon,
        onPress: () => exportFile(format),
      }))}
    />
  );
}
