import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getFeatureTitle } from "@/lib/featureLabels";
import { findFeature } from "@/services/database/queries/features";
import {
  canEditTerritory,
  findTerritory,
} from "@/services/database/queries/territories";

import { FeatureEditorSheet } from "./FeatureEditorSheet";
import { FeatureSummaryRow } from "./FeatureSummaryRow";

interface Props {
  featureId: string;
  /** Omits reshaping and deletion, for a feature that the user has just drawn. */
  isNew?: boolean;
  /** It must unmount the sheet. */
  onDismissed: () => void;
}

/** Opens on mount: the editor for an owner or editor, otherwise the feature's details. */
export function FeatureSheet({
  featureId,
  isNew = false,
  onDismissed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const feature = useDatabaseQuery(findFeature, featureId);
  const territory = useDatabaseQuery(findTerritory, feature?.territoryId ?? "");

  if (!feature || !territory) {
    return null;
  }
  if (canEditTerritory(territory)) {
    return (
      <FeatureEditorSheet
        key={featureId}
        feature={feature}
        isNew={isNew}
        onDismissed={onDismissed}
      />
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onDismissed={onDismissed}
      title={getFeatureTitle(feature)}
      isTitleHidden
      footer={
        <Button
          variant="secondary"
          label={t("common.actions.close")}
          onPress={() => setIsVisible(false)}
        />
      }
    >
      <FeatureSummaryRow feature={feature} />
      {feature.notes ? <AppText>{feature.notes}</AppText> : null}
    </Sheet>
  );
}
