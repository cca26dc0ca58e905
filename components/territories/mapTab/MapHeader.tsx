import { router } from "expo-router";
import { ListMagnifyingGlassIcon } from "phosphor-react-native/src/icons/ListMagnifyingGlass";
import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/common/RoundButton";
import { MapControls } from "@/components/map/MapControls";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import type { Territory } from "@/services/database/schema/territories";
import { sizes, spacing } from "@/theme";

import { TerritoryBar } from "./TerritoryBar";

interface Props {
  territory: Territory | undefined;
  mapRef: RefObject<MapHandle | null>;
}

export function MapHeader({ territory, mapRef }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {territory && (
        <View style={styles.row}>
          <View style={styles.bar}>
            <TerritoryBar territory={territory} />
          </View>
          <RoundButton
            icon={ListMagnifyingGlassIcon}
            label={t("territories.features.search")}
            size={sizes.touchTarget}
            isFloating
            onPress={() => router.push(`/territories/${territory.id}/features`)}
          />
        </View>
      )}
      <OfflineBanner style={styles.banner} />
      <MapControls
        mapRef={mapRef}
        territoryId={territory?.id ?? null}
        style={styles.controls}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  bar: { flex: 1 },
  banner: { marginHorizontal: 0, marginBottom: 0 },
  controls: { alignSelf: "flex-end" },
});
