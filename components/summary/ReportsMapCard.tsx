import { router } from "expo-router";
import { ArrowsOutIcon } from "phosphor-react-native/src/icons/ArrowsOut";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/common/Card";
import { RoundButton } from "@/components/common/RoundButton";
import type { HuntDay } from "@/services/database/schema/hunts";
import { radii, spacing } from "@/theme";

import { ReportsMap } from "./ReportsMap";

// A marker and its caption stand above their coordinate.
const MARKER_PADDING = { top: 44 };

interface Props {
  huntDay: HuntDay;
  reportId?: string;
}

export function ReportsMapCard({ huntDay, reportId }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <ReportsMap
          huntDay={huntDay}
          reportId={reportId}
          padding={reportId ? MARKER_PADDING : undefined}
          isInteractive={false}
        />
        <RoundButton
          icon={ArrowsOutIcon}
          label={t("summary.openMap")}
          isFloating
          onPress={() =>
            router.push({
              pathname: "/hunt-days/[huntDayId]/reports/map",
              params: { huntDayId: huntDay.id, reportId },
            })
          }
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap },
  map: { height: 260, borderRadius: radii.tile, overflow: "hidden" },
  button: { position: "absolute", top: spacing.gap, right: spacing.gap },
});
