import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLocale } from "@/hooks/useLocale";
import { getFeatureKindLabel, getFeatureTitle } from "@/lib/featureLabels";
import { formatHectares, joinDetails } from "@/lib/formatting";
import { getLabelCoordinate } from "@/lib/geometry/bounds";
import type { MapFeature } from "@/services/database/queries/mapFeatures";
import { sizes } from "@/theme";

import { FeatureIcon } from "./FeatureIcon";
import { MapLabel } from "./MapLabel";
import { MapMarker } from "./MapMarker";
import { MapText } from "./MapText";

const ICON_SIZE = 26;

interface Props {
  feature: MapFeature;
  onPress: ((featureId: string) => void) | undefined;
}

/** Where it cannot be pressed, the label is bare text, which does not compete with a participant's. */
function DriveLabel({ feature, onPress }: Props): ReactNode {
  const locale = useLocale();
  const { areaHectares } = feature;

  return onPress ? (
    <MapLabel
      title={getFeatureTitle(feature)}
      detail={formatHectares(areaHectares, locale, areaHectares < 10 ? 1 : 0)}
    />
  ) : (
    <MapText variant="badge" numberOfLines={1} style={styles.driveName}>
      {getFeatureTitle(feature)}
    </MapText>
  );
}

/** The label of a drive, or the icon of a point of interest. */
export const FeatureMarker = memo(function FeatureMarker({
  feature,
  onPress,
}: Props): ReactNode {
  // The label functions read the current language, so a change of it must render this memoised component.
  useTranslation();
  const isDrive = feature.type === "drive";

  return (
    <MapMarker
      coordinate={getLabelCoordinate(feature.geometry)}
      label={joinDetails(getFeatureKindLabel(feature), feature.name)}
      onPress={onPress && (() => onPress(feature.id))}
    >
      <View style={styles.touchTarget}>
        {isDrive ? (
          <DriveLabel feature={feature} onPress={onPress} />
        ) : (
          <FeatureIcon feature={feature} isFloating size={ICON_SIZE} />
        )}
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  driveName: { maxWidth: 140, padding: 4 },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
