import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactNode, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RoundButton } from "@/components/common/RoundButton";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import type { Bounds } from "@/lib/geometry/types";
import { sizes, spacing } from "@/theme";

import { LayerSheet } from "./LayerSheet";
import { LocateButton } from "./LocateButton";

interface Props {
  mapRef: RefObject<MapHandle | null>;
  /** The territory that the layer sheet offers to download. */
  territoryId: string | null;
  /** Positions the column over the map. */
  style?: StyleProp<ViewStyle>;
}

export function MapControls({ mapRef, territoryId, style }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [visibleBounds, setVisibleBounds] = useState<Bounds | null>(null);

  function openSheet(): void {
    setVisibleBounds(mapRef.current?.getVisibleBounds() ?? null);
    setIsSheetVisible(true);
  }

  return (
    <>
      <View style={[styles.column, style]}>
        <RoundButton
          icon={StackIcon}
          label={t("maps.baseLayer")}
          size={sizes.touchTarget}
          isFloating
          onPress={openSheet}
        />
        <LocateButton mapRef={mapRef} />
      </View>
      <LayerSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        territoryId={territoryId}
        visibleBounds={visibleBounds}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.gap },
});
