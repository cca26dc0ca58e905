import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { FeatureList } from "@/components/territories/features/FeatureList";
import { useRouteTerritory } from "@/hooks/territories/useRouteTerritory";

export default function FeatureListScreen(): ReactNode {
  const { t } = useTranslation();
  const { territory, loadState } = useRouteTerritory();

  return (
    <Screen>
      <ScreenHeader title={t("territories.features.title")} />
      {territory ? (
        <FeatureList territoryId={territory.id} />
      ) : (
        <CardStack>
          <LoadFallback loadState={loadState} />
        </CardStack>
      )}
    </Screen>
  );
}
