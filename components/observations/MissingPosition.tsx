import { GpsIcon } from "phosphor-react-native/src/icons/Gps";
import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { LocationDeniedDialog } from "@/components/map/LocationDeniedDialog";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import { isLocationPermitted } from "@/services/device/interfaces/positionProvider";
import { spacing } from "@/theme";

/** Says why the observation has no position, and offers the permission or a manual pin. */
export function MissingPosition({
  onPlacePin,
}: {
  onPlacePin: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { permission, isPermitted, requestPermission } =
    useLocationPermission();
  const [isDeniedDialogVisible, setIsDeniedDialogVisible] = useState(false);
  const isSearching = permission === null || isPermitted;
  const reason = isSearching ? "searching" : "notPermitted";

  async function requestLocation(): Promise<void> {
    setIsDeniedDialogVisible(!isLocationPermitted(await requestPermission()));
  }

  return (
    <View style={styles.content}>
      <ListRow
        title={t(`observations.position.${reason}.title`)}
        subtitle={t(`observations.position.${reason}.message`)}
        leading={
          isSearching ? (
            <IconTile icon={GpsIcon} weight="bold" />
          ) : (
            <IconTile icon={GpsSlashIcon} tone="accent" weight="bold" />
          )
        }
      />
      {!isSearching && (
        <Button
          label={t("observations.position.allow")}
          size="small"
          onPress={requestLocation}
        />
      )}
      <Button
        label={t("observations.position.place")}
        variant="secondary"
        size="small"
        onPress={onPlacePin}
      />
      <LocationDeniedDialog
        isVisible={isDeniedDialogVisible}
        onClose={() => setIsDeniedDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.gap,
  },
});
