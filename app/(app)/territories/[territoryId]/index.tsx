import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { LinkCard } from "@/components/territories/sharing/LinkCard";
import { ShareList } from "@/components/territories/sharing/ShareList";
import { TerritoryContentRows } from "@/components/territories/TerritoryContentRows";
import { TerritoryNameSheet } from "@/components/territories/TerritoryNameSheet";
import { TerritoryRemovalRow } from "@/components/territories/TerritoryRemovalRow";
import { TerritorySummary } from "@/components/territories/TerritorySummary";
import { useRouteTerritory } from "@/hooks/territories/useRouteTerritory";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { openTerritoryMap } from "@/lib/territoryNavigation";
import type { Territory } from "@/services/database/schema/territories";
import { getTerritoryKey } from "@/services/sync/features/territories";

function TerritorySections({ territory }: { territory: Territory }): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(getTerritoryKey(territory.id));
  return (
    <>
      <TerritorySummary territory={territory} />
      {syncStatus.state === "failed" && (
        <Card>
          <SyncFailure item={syncStatus.failedItem} />
        </Card>
      )}
      {territory.role !== "owner" && (
        <Notice
          tone="primary"
          icon={InfoIcon}
          message={t(`territories.access.${territory.role}`)}
        />
      )}
      <TerritoryContentRows territory={territory} />
      {territory.role === "owner" && (
        <>
          <ShareList territoryId={territory.id} />
          <LinkCard territory={territory} />
        </>
      )}
      <TerritoryRemovalRow territory={territory} />
    </>
  );
}

export default function TerritoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { territory, loadState } = useRouteTerritory();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={t("territories.title")}
        action={
          territory?.role === "owner" && (
            <RoundButton
              icon={PencilSimpleIcon}
              label={t("territories.actions.rename")}
              onPress={() => setIsRenaming(true)}
            />
          )
        }
      />
      <CardStack loadState={loadState}>
        {territory ? (
          <TerritorySections territory={territory} />
        ) : (
          <LoadFallback loadState={loadState} />
        )}
      </CardStack>
      {territory && (
        <PinnedFooter>
          <Button
            label={t("territories.actions.openMap")}
            onPress={() => openTerritoryMap(territory.id)}
          />
        </PinnedFooter>
      )}
      {territory && isRenaming && (
        <TerritoryNameSheet
          territory={territory}
          onDismissed={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
