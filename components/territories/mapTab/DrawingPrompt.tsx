import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { openDrawing } from "@/lib/territoryNavigation";
import { countFeatures } from "@/services/database/queries/features";
import { useUnfinishedDrawingTarget } from "@/stores/drawingDrafts";

/** Offers to resume an unfinished drawing, or explains how to start the first one. */
export function DrawingPrompt({
  territoryId,
}: {
  territoryId: string;
}): ReactNode {
  const { t } = useTranslation();
  const target = useUnfinishedDrawingTarget(useSession().userId, territoryId);
  const featureCount = useDatabaseQuery(countFeatures, territoryId);

  if (target) {
    return (
      <Button
        size="small"
        variant="secondary"
        icon={PencilSimpleIcon}
        label={t("territories.map.resumeDrawing")}
        onPress={() => openDrawing(target)}
      />
    );
  }
  return (
    featureCount === 0 && (
      <Notice
        tone="primary"
        icon={InfoIcon}
        message={t("territories.map.firstStep")}
      />
    )
  );
}
