import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Card } from "@/components/common/Card";
import { LoadFallback } from "@/components/common/LoadFallback";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import type { LoadState } from "@/hooks/usePull";
import { floatingShadow } from "@/theme";

interface Props {
  loadState: LoadState;
  onCreate: () => void;
}

/** What the Map tab shows while the phone has no territory. */
export function FirstTerritoryCard({ loadState, onCreate }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={floatingShadow}>
      <LoadFallback
        loadState={loadState}
        skeleton={<SkeletonCard rowCount={1} />}
        isCompact
      >
        <AppText role="heading" variant="cardTitle">
          {t("territories.list.empty.title")}
        </AppText>
        <AppText color="textSecondary">
          {t("territories.list.empty.message")}
        </AppText>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("territories.map.import")}
            onPress={() => router.push("/territories/import")}
          />
          <Button label={t("territories.map.create")} onPress={onCreate} />
        </ButtonRow>
      </LoadFallback>
    </Card>
  );
}
