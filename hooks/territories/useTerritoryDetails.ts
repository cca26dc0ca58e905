import { useTranslation } from "react-i18next";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { formatHectares, formatNumber, joinDetails } from "@/lib/formatting";
import { getFeatureTotals } from "@/services/database/queries/features";
import { findUser } from "@/services/database/queries/users";
import type { Territory } from "@/services/database/schema/territories";

/** "268,8 ha · 2 traques · 10 points" for the owner; "Yann Berthet · 268,8 ha" for the others. */
export function useTerritoryDetails(territory: Territory): string {
  const { t } = useTranslation();
  const locale = useLocale();
  const { areaHectares, driveCount, pointCount } = useDatabaseQuery(
    getFeatureTotals,
    territory.id,
  );
  const owner = useDatabaseQuery(findUser, territory.ownerId);
  const area = areaHectares > 0 && formatHectares(areaHectares, locale);

  if (territory.role !== "owner") {
    return joinDetails(owner?.displayName, area);
  }
  const details = joinDetails(
    area,
    driveCount > 0 && t("territories.driveCount", { count: driveCount }),
    pointCount > 0 &&
      t("territories.pointCount", {
        count: pointCount,
        number: formatNumber(pointCount, locale),
      }),
  );
  return details || t("territories.noFeature");
}
