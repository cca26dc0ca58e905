import { router } from "expo-router";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { formatSpeciesCounts } from "@/lib/reports/formatting";
import { countOutcomes, isSearchOpen } from "@/lib/reports/totals";
import { getReports } from "@/services/database/queries/animalReports";

interface Props {
  huntDayId: string;
  /** Closes the sheet that holds the row. */
  onBeforeNavigate?: () => void;
}

export function SummaryRow({ huntDayId, onBeforeNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const reports = useDatabaseQuery(getReports, huntDayId);
  const woundedCount = countOutcomes(reports.filter(isSearchOpen)).wounded;

  function openSummary(): void {
    onBeforeNavigate?.();
    router.push(`/hunt-days/${huntDayId}/summary`);
  }

  return (
    <ListRow
      title={t("summary.title")}
      subtitle={
        woundedCount > 0
          ? t("summary.search.openCount", { count: woundedCount })
          : formatSpeciesCounts(reports, "shot").join(", ")
      }
      leading={
        <IconTile
          icon={PawPrintIcon}
          tone={woundedCount > 0 ? "accent" : "primary"}
        />
      }
      onPress={openSummary}
    />
  );
}
