import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useLocale } from "@/hooks/useLocale";
import {
  formatDistance,
  formatHectares,
  formatNumber,
  joinDetails,
} from "@/lib/formatting";
import { getAreaHectares, getPerimeterM } from "@/lib/geometry/area";
import type { AreaGeometry } from "@/lib/geometry/types";
import { spacing } from "@/theme";

interface Props {
  title: string;
  geometry: AreaGeometry;
  vertexCount: number;
}

export function DrawingSummary({
  title,
  geometry,
  vertexCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  // An unfinished hole can be larger than its part.
  const areaHectares = useMemo(
    () => Math.max(getAreaHectares(geometry), 0),
    [geometry],
  );
  const perimeterM = useMemo(() => getPerimeterM(geometry), [geometry]);

  return (
    <View>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="header"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="screenTitle"
          color="primary"
          aria-live="polite"
          maxFontSizeMultiplier={1.1}
        >
          {formatHectares(areaHectares, locale)}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {joinDetails(
          t("territories.drawing.vertexCount", {
            count: vertexCount,
            number: formatNumber(vertexCount, locale),
          }),
          areaHectares > 0 &&
            t("territories.drawing.perimeter", {
              distance: formatDistance(perimeterM, locale),
            }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: spacing.gap },
  title: { flex: 1 },
});
