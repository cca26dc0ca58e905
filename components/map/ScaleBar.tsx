import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMapTone } from "@/hooks/map/useBaseLayer";
import { useLocale } from "@/hooks/useLocale";
import { formatDistance } from "@/lib/formatting";
import { getScaleBar, type MapCamera } from "@/lib/maps/camera";
import { colors } from "@/theme";

import { MapText } from "./MapText";

export const MAX_SCALE_WIDTH = 96;

export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const { t } = useTranslation();
  const color = useMapTone() === "dark" ? "surface" : "text";
  const { distanceM, width } = getScaleBar(camera, MAX_SCALE_WIDTH);
  const distance = formatDistance(distanceM, useLocale(), 0);

  return (
    <View accessible role="img" aria-label={t("maps.scale", { distance })}>
      <MapText variant="caption">{distance}</MapText>
      <View style={[styles.bar, { width, borderColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
