import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useBaseLayer } from "@/hooks/map/useBaseLayer";
import { BASE_LAYERS } from "@/lib/maps/baseLayers";
import { useSettingsStore } from "@/stores/settingsStore";
import { colors, radii, spacing } from "@/theme";

import { LayerThumbnail } from "./LayerThumbnail";

export function LayerPicker(): ReactNode {
  const { t } = useTranslation();
  const selectedLayer = useBaseLayer();

  return (
    <View role="radiogroup" aria-label={t("maps.baseLayer")} style={styles.row}>
      {BASE_LAYERS.map((baseLayer) => {
        const isSelected = baseLayer === selectedLayer;
        return (
          <Touchable
            key={baseLayer}
            role="radio"
            aria-checked={isSelected}
            onPress={() => useSettingsStore.setState({ baseLayer })}
            style={styles.option}
          >
            <View style={styles.thumbnail}>
              <LayerThumbnail baseLayer={baseLayer} />
              <View
                style={[styles.outline, isSelected && styles.selectedOutline]}
              />
            </View>
            <AppText
              variant="badge"
              color={isSelected ? "primary" : "text"}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`maps.layers.${baseLayer}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap },
  option: { flex: 1, gap: 6 },
  thumbnail: { aspectRatio: 1, overflow: "hidden", borderRadius: radii.tile },
  outline: {
    flex: 1,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOutline: { borderWidth: 3, borderColor: colors.primary },
});
