import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/common/Screen";
import { OwnPositionMarker } from "@/components/map/OwnPositionMarker";
import { TerritoryMap } from "@/components/map/TerritoryMap";
import { FeatureSheet } from "@/components/territories/features/FeatureSheet";
import { DrawingPrompt } from "@/components/territories/mapTab/DrawingPrompt";
import { FirstTerritoryCard } from "@/components/territories/mapTab/FirstTerritoryCard";
import { MapHeader } from "@/components/territories/mapTab/MapHeader";
import { MapToolBar } from "@/components/territories/mapTab/MapToolBar";
import { TerritoryNameSheet } from "@/components/territories/TerritoryNameSheet";
import { useMapStatusBarStyle } from "@/hooks/map/useBaseLayer";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import { useSelectedTerritory } from "@/hooks/territories/useSelectedTerritory";
import { usePull } from "@/hooks/usePull";
import { canEditTerritory } from "@/services/database/queries/territories";
import { territoriesPull } from "@/services/sync/features/territories";
import { useMapTabStore } from "@/stores/mapTabStore";
import { sizes, spacing } from "@/theme";

const MARGIN = 12;
const TOOL_BAR_HEIGHT = 64;

export default function MapScreen(): ReactNode {
  const statusBarStyle = useMapStatusBarStyle();
  const top = useSafeAreaInsets().top + spacing.gap;
  const mapRef = useRef<MapHandle>(null);
  const territory = useSelectedTerritory(mapRef);
  const loadState = usePull(territoriesPull);
  const hasTerritory = territory !== undefined;
  const [footerLayout, setFooterLayout] = useState({
    hasTerritory,
    height: TOOL_BAR_HEIGHT,
  });
  // The first territory is framed before the footer is measured without FirstTerritoryCard.
  const footerHeight =
    footerLayout.hasTerritory === hasTerritory
      ? footerLayout.height
      : TOOL_BAR_HEIGHT;
  const [openFeatureId, setOpenFeatureId] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen isEdgeToEdge statusBarStyle={statusBarStyle}>
      <TerritoryMap
        ref={mapRef}
        territoryId={territory?.id ?? null}
        padding={{ top: top + sizes.row, bottom: footerHeight + MARGIN }}
        hasScale
        onFeaturePress={setOpenFeatureId}
        onIdle={(viewport) => useMapTabStore.setState({ viewport })}
      >
        <OwnPositionMarker />
      </TerritoryMap>
      <View style={[styles.overlay, { top }]}>
        <MapHeader territory={territory} mapRef={mapRef} />
      </View>
      <View
        onLayout={(event) =>
          setFooterLayout({
            hasTerritory,
            height: event.nativeEvent.layout.height || TOOL_BAR_HEIGHT,
          })
        }
        style={[styles.overlay, styles.footer]}
      >
        {!territory && (
          <FirstTerritoryCard
            loadState={loadState}
            onCreate={() => setIsCreating(true)}
          />
        )}
        {territory && canEditTerritory(territory) && (
          <DrawingPrompt territoryId={territory.id} />
        )}
        <MapToolBar territory={territory} />
      </View>
      {openFeatureId && (
        <FeatureSheet
          featureId={openFeatureId}
          onDismissed={() => setOpenFeatureId(null)}
        />
      )}
      {isCreating && (
        <TerritoryNameSheet onDismissed={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: MARGIN,
    right: MARGIN,
    gap: spacing.gap,
    pointerEvents: "box-none",
  },
  footer: { bottom: MARGIN },
});
