import { router } from "expo-router";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Touchable } from "@/components/common/Touchable";
import { TerritoryPickerSheet } from "@/components/territories/TerritoryPickerSheet";
import { useOfflineMapStatus } from "@/hooks/map/useOfflineMapStatus";
import { useTerritoryDetails } from "@/hooks/territories/useTerritoryDetails";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { formatHectares } from "@/lib/formatting";
import { getFeatureTotals } from "@/services/database/queries/features";
import { setSelectedTerritory } from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import { colors, floatingShadow, radii, sizes, spacing } from "@/theme";

function TerritoryStatus({ territory }: { territory: Territory }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const details = useTerritoryDetails(territory);
  const { areaHectares } = useDatabaseQuery(getFeatureTotals, territory.id);
  const { isAvailable } = useOfflineMapStatus(territory.id);

  if (!isAvailable) {
    return (
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {details}
      </AppText>
    );
  }
  return (
    <View style={styles.status}>
      {areaHectares > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {formatHectares(areaHectares, locale)} ·
        </AppText>
      )}
      <CheckCircleIcon size={16} weight="fill" color={colors.primary} />
      <AppText
        variant="secondary"
        color="primary"
        numberOfLines={1}
        style={styles.texts}
      >
        {t("territories.map.availableOffline")}
      </AppText>
    </View>
  );
}

/** Shows the Map tab's territory, and opens the picker. */
export function TerritoryBar({
  territory,
}: {
  territory: Territory;
}): ReactNode {
  const { t } = useTranslation();
  const { database } = useSession();
  const [pickerState, setPickerState] = useState<
    "open" | "closed" | "closedForList"
  >("closed");

  function openListIfRequested(): void {
    if (pickerState === "closedForList") {
      router.push("/territories");
    }
  }

  return (
    <>
      <Touchable
        accessibilityHint={t("territories.picker.title")}
        onPress={() => setPickerState("open")}
        style={styles.bar}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {territory.name}
          </AppText>
          <TerritoryStatus territory={territory} />
        </View>
        <CaretDownIcon size={18} color={colors.text} />
      </Touchable>
      <TerritoryPickerSheet
        isVisible={pickerState === "open"}
        onClose={() => setPickerState("closed")}
        onDismissed={openListIfRequested}
        selectedId={territory.id}
        onSelect={(territoryId) => setSelectedTerritory(database, territoryId)}
        footer={
          <Button
            variant="secondary"
            label={t("territories.picker.manage")}
            onPress={() => setPickerState("closedForList")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  texts: { flex: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: 4 },
});
