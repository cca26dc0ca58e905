import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { Card } from "@/components/common/Card";
import { FeatureOutlines } from "@/components/territories/FeatureOutlines";
import { useLocale } from "@/hooks/useLocale";
import { formatNumber, joinDetails } from "@/lib/formatting";
import type { ImportItem } from "@/lib/mapFiles/importItems";
import { FEATURE_TYPES } from "@/lib/territories";

const THUMBNAIL_SIZE = 88;
const MAX_OUTLINE_COUNT = 30;
const COUNT_KEYS = {
  boundary: "mapFiles.preview.boundaryCount",
  drive: "territories.driveCount",
  poi: "territories.pointCount",
} as const;

interface Props {
  fileName: string;
  includedItems: ImportItem[];
  skippedCount: number;
}

export function ImportSummaryCard({
  fileName,
  includedItems,
  skippedCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const largestItems = [...includedItems]
    .sort((first, second) => second.areaHectares - first.areaHectares)
    .slice(0, MAX_OUTLINE_COUNT);
  const countLabels = FEATURE_TYPES.map((type) => {
    const count = includedItems.filter((item) => item.type === type).length;
    return (
      count > 0 &&
      t(COUNT_KEYS[type], { count, number: formatNumber(count, locale) })
    );
  });

  return (
    <Card style={styles.card}>
      <FeatureOutlines features={largestItems} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant="header" numberOfLines={2}>
          {fileName}
        </AppText>
        {includedItems.length > 0 && (
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(...countLabels)}
          </AppText>
        )}
        {skippedCount > 0 && (
          <Badge
            tone="accent"
            icon={WarningCircleIcon}
            label={t("mapFiles.preview.skippedCount", { count: skippedCount })}
            style={styles.badge}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14, padding: 10 },
  texts: { flex: 1, gap: 2 },
  badge: { alignSelf: "flex-start", maxWidth: "100%", marginTop: 6 },
});
