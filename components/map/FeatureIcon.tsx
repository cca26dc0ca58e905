import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconTile } from "@/components/common/IconTile";
import type { Feature } from "@/services/database/schema/territories";
import { colors, floatingShadow } from "@/theme";
import { categoryColors } from "@/theme/mapColors";

import { FEATURE_CATEGORY_ICONS, FEATURE_TYPE_ICONS } from "./featureIcons";

interface Props {
  feature: Pick<Feature, "type" | "category" | "standNumber">;
  size?: number;
  /** Adds the white outline and the shadow of a marker. */
  isFloating?: boolean;
}

/** A stand's number, another point's category, or an area's type. */
export function FeatureIcon({
  feature,
  size = 36,
  isFloating = false,
}: Props): ReactNode {
  if (feature.type !== "poi") {
    return (
      <IconTile
        icon={FEATURE_TYPE_ICONS[feature.type]}
        weight="regular"
        size={size}
      />
    );
  }

  const category = feature.category ?? "other";
  const CategoryIcon = FEATURE_CATEGORY_ICONS[category];
  const isStand = category === "stand";
  // On a map, a filled round marker is a person, so a point of interest is a white square.
  const isInverted = isFloating && !isStand;
  const categoryColor = categoryColors[category];
  return (
    <View
      style={[
        styles.badge,
        isFloating && styles.floating,
        {
          minWidth: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: isInverted ? colors.surface : categoryColor,
        },
      ]}
    >
      {isStand && feature.standNumber !== null ? (
        <AppText
          variant="badge"
          color="surface"
          allowFontScaling={false}
          style={[
            styles.number,
            { fontSize: size / 2, lineHeight: size * 0.7 },
          ]}
        >
          {feature.standNumber}
        </AppText>
      ) : (
        <CategoryIcon
          size={size * (isInverted ? 0.7 : 0.54)}
          weight={isStand ? "bold" : "fill"}
          color={isInverted ? categoryColor : colors.surface}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
  floating: {
    borderWidth: 2,
    borderColor: colors.surface,
    ...floatingShadow,
  },
  number: { paddingHorizontal: 3 },
});
