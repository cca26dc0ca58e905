import { StatusBar } from "expo-status-bar";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import { useServices } from "@/hooks/useServices";
import type { Coordinate } from "@/lib/geometry/types";
import { colors } from "@/theme";

import { MapControls } from "./MapControls";
import { OwnPositionMarker } from "./OwnPositionMarker";
import { Pin, PIN_HEIGHT } from "./Pin";
import { TerritoryMap } from "./TerritoryMap";

// Further out, one point of the screen covers more than 25 m.
const MIN_PRECISE_ZOOM = 11;

interface Props {
  isVisible: boolean;
  title: string;
  territoryId: string | null;
  /** Null opens on the territory, or else on the user's position. */
  initialPosition: Coordinate | null;
  onConfirm: (coordinate: Coordinate) => void;
  /** Called for both outcomes. It must set `isVisible` to false. */
  onClose: () => void;
  /** Called once the picker has left the screen. iOS presents no dialog or sheet before that. */
  onDismissed?: () => void;
}

/** A full-screen map that the user moves under a fixed pin. */
export function PinPicker(props: Props): ReactNode {
  const { isVisible, title, onClose, onDismissed } = props;
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={Platform.select({ ios: onDismissed })}
    >
      <PinPickerContent {...props} />
    </Modal>
  );
}

function PinPickerContent({
  title,
  territoryId,
  initialPosition,
  onConfirm,
  onClose,
  onDismissed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasMap = useServices().adapters.mapEngine.isConfigured;
  const mapRef = useRef<MapHandle>(null);
  // initialPosition may follow the GPS, and the map must not.
  const [center] = useState(initialPosition);
  const [isPrecise, setIsPrecise] = useState(true);

  // Modal reports its dismissal on iOS only.
  const handleUnmount = useEffectEvent(() => {
    if (Platform.OS !== "ios") {
      onDismissed?.();
    }
  });
  useEffect(() => () => handleUnmount(), []);

  function confirmPosition(): void {
    const coordinate = mapRef.current?.getCenter();
    onClose();
    if (coordinate) {
      onConfirm(coordinate);
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="dark" />
      <ScreenHeader
        title={title}
        backKind="close"
        onBack={onClose}
        hasOfflineBanner={false}
      />
      <View style={styles.map}>
        <TerritoryMap
          ref={mapRef}
          territoryId={territoryId}
          center={center}
          hasScale
          onIdle={({ zoom }) => setIsPrecise(zoom >= MIN_PRECISE_ZOOM)}
        >
          <OwnPositionMarker />
        </TerritoryMap>
        {hasMap && (
          <View style={styles.pin}>
            <Pin color="accent" />
          </View>
        )}
        <MapControls
          mapRef={mapRef}
          territoryId={territoryId}
          style={styles.controls}
        />
      </View>
      <PinnedFooter>
        <AppText
          variant="secondary"
          color={isPrecise ? "textSecondary" : "accentText"}
          isCentered
        >
          {t(isPrecise ? "maps.pinPicker.hint" : "maps.pinPicker.zoomHint")}
        </AppText>
        <Button
          label={t("maps.pinPicker.confirm")}
          isDisabled={!hasMap && center === null}
          onPress={confirmPosition}
        />
      </PinnedFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flex: 1 },
  pin: {
    position: "absolute",
    top: "50%",
    alignSelf: "center",
    marginTop: -PIN_HEIGHT,
    pointerEvents: "none",
  },
  controls: { position: "absolute", top: 12, right: 12 },
});
