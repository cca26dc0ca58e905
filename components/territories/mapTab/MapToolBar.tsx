import { router } from "expo-router";
import { BinocularsIcon } from "phosphor-react-native/src/icons/Binoculars";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FEATURE_TYPE_ICONS } from "@/components/map/featureIcons";
import { ToolButton } from "@/components/territories/ToolButton";
import { FEATURE_TYPES } from "@/lib/territories";
import { openDrawing } from "@/lib/territoryNavigation";
import { canEditTerritory } from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import { colors, floatingShadow, radii } from "@/theme";

interface Props {
  territory: Territory | undefined;
}

function TerritoryTools({ territory }: Props): ReactNode {
  const { t } = useTranslation();
  if (!territory) {
    return (
      <ToolButton
        icon={MapTrifoldIcon}
        label={t("territories.list.title")}
        onPress={() => router.push("/territories")}
      />
    );
  }
  if (!canEditTerritory(territory)) {
    return (
      <ToolButton
        icon={InfoIcon}
        label={t("territories.map.details")}
        onPress={() => router.push(`/territories/${territory.id}`)}
      />
    );
  }
  return FEATURE_TYPES.map((type) => (
    <ToolButton
      key={type}
      icon={FEATURE_TYPE_ICONS[type]}
      label={t(`territories.types.${type}`)}
      onPress={() => openDrawing({ territoryId: territory.id, type })}
    />
  ));
}

export function MapToolBar({ territory }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <TerritoryTools territory={territory} />
      <ToolButton
        icon={BinocularsIcon}
        label={t("territories.map.sentinel")}
        onPress={() => router.push("/observations/new")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
});
