import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { MapControls } from "@/components/map/MapControls";
import { OwnPositionMarker } from "@/components/map/OwnPositionMarker";
import { ReportsMap } from "@/components/summary/ReportsMap";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import { useRouteReportableHunt } from "@/hooks/summary/useRouteReportableHunt";

export default function ReportsMapScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();
  const { huntDay, loadState } = useRouteReportableHunt();
  const { bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  if (!huntDay) {
    return <HuntDayFallback loadState={loadState} />;
  }

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader title={t("summary.map")} />
      <View style={styles.map}>
        <ReportsMap
          ref={mapRef}
          huntDay={huntDay}
          reportId={reportId}
          padding={{ bottom }}
          hasScale
        >
          <OwnPositionMarker />
        </ReportsMap>
        <MapControls
          mapRef={mapRef}
          territoryId={huntDay.territoryId}
          style={styles.controls}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { position: "absolute", top: 12, right: 12 },
});
