import { CrosshairIcon } from "phosphor-react-native/src/icons/Crosshair";
import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import { type ReactNode, type RefObject, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { RoundButton } from "@/components/common/RoundButton";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import { useServices } from "@/hooks/useServices";
import { SECOND_MS } from "@/lib/time";
import { isLocationPermitted } from "@/services/device/interfaces/positionProvider";
import { colors, radii, sizes } from "@/theme";

import { LocationDeniedDialog } from "./LocationDeniedDialog";

const FIX_TIMEOUT_MS = 20 * SECOND_MS;

type LocateStatus = "idle" | "searching" | "denied" | "timedOut";

/** Asks for the location permission if needed, then centres the map on the next fix. */
export function LocateButton({
  mapRef,
}: {
  mapRef: RefObject<MapHandle | null>;
}): ReactNode {
  const { t } = useTranslation();
  const { positionProvider } = useServices().adapters;
  const { permission, isPermitted, requestPermission } =
    useLocationPermission();
  const [status, setStatus] = useState<LocateStatus>("idle");
  const isDenied = permission === "denied" || permission === "blocked";

  useEffect(() => {
    if (status !== "searching") {
      return undefined;
    }
    const timer = setTimeout(() => setStatus("timedOut"), FIX_TIMEOUT_MS);
    const stopWatching = positionProvider.watchPosition((position) => {
      mapRef.current?.moveTo(position);
      setStatus("idle");
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [status, positionProvider, mapRef]);

  async function locateUser(): Promise<void> {
    const canLocate =
      isPermitted || isLocationPermitted(await requestPermission());
    setStatus(canLocate ? "searching" : "denied");
  }

  return (
    <View>
      <RoundButton
        icon={isDenied ? GpsSlashIcon : CrosshairIcon}
        label={t(isDenied ? "maps.location.allow" : "maps.location.locate")}
        size={sizes.touchTarget}
        isFloating
        onPress={() => void locateUser()}
      />
      {status === "searching" && (
        <ActivityIndicator
          aria-label={t("maps.location.searching")}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      <LocationDeniedDialog
        isVisible={status === "denied"}
        onClose={() => setStatus("idle")}
      />
      <ConfirmDialog
        isVisible={status === "timedOut"}
        onClose={() => setStatus("idle")}
        onConfirm={() => setStatus("searching")}
        icon={GpsSlashIcon}
        title={t("maps.location.timeoutTitle")}
        message={t("maps.location.timeoutMessage")}
        confirmLabel={t("common.actions.retry")}
        cancelLabel={t("common.actions.close")}
        isDestructive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
