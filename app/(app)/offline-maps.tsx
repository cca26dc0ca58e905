import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { StoredMapsSection } from "@/components/map/StoredMapsSection";
import { useOfflineMapByteCount } from "@/hooks/map/useOfflineMapByteCount";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { usePull } from "@/hooks/usePull";
import { formatMegabytes } from "@/lib/formatting";
import { getTerritories } from "@/services/database/queries/territories";
import { territoriesPull } from "@/services/sync/features/territories";

export default function OfflineMapsScreen(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const loadState = usePull(territoriesPull);
  const territories = useDatabaseQuery(getTerritories);
  const byteCount = useOfflineMapByteCount();

  return (
    <Screen>
      <ScreenHeader title={t("maps.storage.title")} />
      <CardStack>
        {territories.length === 0 ? (
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("maps.storage.emptyTitle")}
              message={t("maps.storage.emptyMessage")}
            >
              <Button
                label={t("maps.storage.openMap")}
                onPress={() => router.dismissTo("/map")}
              />
            </EmptyState>
          </LoadFallback>
        ) : (
          <Card>
            <AppText variant="numeral" color="primary">
              {formatMegabytes(byteCount, locale)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t("maps.storage.summary")}
            </AppText>
          </Card>
        )}
        {territories.map((territory) => (
          <StoredMapsSection key={territory.id} territory={territory} />
        ))}
      </CardStack>
    </Screen>
  );
}
