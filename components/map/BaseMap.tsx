import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { useMapTone } from "@/hooks/map/useBaseLayer";
import { type MapHandle, useMapCamera } from "@/hooks/map/useMapCamera";
import { useMapTiles } from "@/hooks/map/useMapTiles";
import { MapViewportContext } from "@/hooks/map/useMapViewport";
import { useServices } from "@/hooks/useServices";
import type { Bounds, Coordinate } from "@/lib/geometry/types";
import {
  getViewport,
  type MapPadding,
  type MapSize,
  type MapViewport,
} from "@/lib/maps/camera";
import { mapColors } from "@/theme/mapColors";

import { ATTRIBUTION_HEIGHT, MapAttribution } from "./MapAttribution";
import { MapLabel } from "./MapLabel";
import { MAX_SCALE_WIDTH, ScaleBar } from "./ScaleBar";

// France, Switzerland and Belgium.
const DEFAULT_BOUNDS = { west: -5.15, south: 41.32, east: 10.5, north: 51.51 };
const FRAMING_MARGIN = 24;
const ORNAMENT_MARGIN = 14;

export interface BaseMapProps {
  ref?: Ref<MapHandle>;
  /** Kept framed until the user touches the map or `ref` moves the camera. */
  bounds?: Bounds | null;
  /** A new value frames `bounds` again. */
  frameKey?: string | null;
  /** The edges that other views cover. Framing, the scale and the attribution stay clear of them. */
  padding?: Partial<MapPadding>;
  hasScale?: boolean;
  /** False lets touches through, for a map in a card or a scrolling page. */
  isInteractive?: boolean;
  onPress?: (coordinate: Coordinate) => void;
  /** Called on mount, and each time the camera comes to rest. */
  onIdle?: (viewport: MapViewport) => void;
  /** Markers and shapes only. Controls are siblings of the map. */
  children?: ReactNode;
}

/** The current base layer with its attribution. It fills its parent. */
export function BaseMap({
  ref,
  bounds,
  frameKey = null,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  hasScale = false,
  isInteractive = true,
  onPress,
  onIdle,
  children,
}: BaseMapProps): ReactNode {
  const { t } = useTranslation();
  const { isConfigured, MapView } = useServices().adapters.mapEngine;
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const { viewRef, idleCamera, handleCameraChange, stopFraming } = useMapCamera(
    {
      ref,
      bounds: bounds ?? DEFAULT_BOUNDS,
      frameKey,
      size,
      padding: {
        top: top + FRAMING_MARGIN,
        right: right + FRAMING_MARGIN,
        bottom: bottom + FRAMING_MARGIN,
        left: left + FRAMING_MARGIN,
      },
    },
  );
  const viewport = useMemo(
    () => getViewport(idleCamera, size),
    [idleCamera, size],
  );
  const tone = useMapTone();
  const tiles = useMapTiles(viewport);

  const reportIdle = useEffectEvent(() => onIdle?.(viewport));
  useEffect(() => {
    reportIdle();
  }, [viewport]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handlePress(coordinate: Coordinate): void {
    // The map must not move between two presses that draw a shape.
    stopFraming();
    onPress?.(coordinate);
  }

  if (!isConfigured) {
    return (
      <View
        style={[
          styles.map,
          styles.explanation,
          { paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <EmptyState
          isCompact
          icon={MapTrifoldIcon}
          title={t("maps.noToken.title")}
          message={t("maps.noToken.message")}
        />
      </View>
    );
  }
  return (
    <View
      onLayout={handleLayout}
      style={[styles.map, !isInteractive && styles.staticMap]}
    >
      <MapViewportContext value={viewport}>
        <MapView
          ref={viewRef}
          initialCamera={idleCamera}
          mapboxStyle={tiles.mapboxStyle}
          backgroundColor={mapColors.blank[tone]}
          rasters={tiles.rasters}
          isInteractive={isInteractive}
          logoPosition={{
            left:
              left +
              ORNAMENT_MARGIN +
              (hasScale ? MAX_SCALE_WIDTH + ORNAMENT_MARGIN : 0),
            bottom: bottom + ATTRIBUTION_HEIGHT,
          }}
          onStyleLoad={tiles.handleStyleLoad}
          onCameraChange={handleCameraChange}
          onPress={handlePress}
        >
          {children}
        </MapView>
      </MapViewportContext>
      <View style={[styles.ornaments, { left, right, bottom }]}>
        {tiles.isCadastreMissing && (
          <MapLabel title={t("maps.noCadastre.label")} />
        )}
        {isInteractive && tiles.fallbackLayer && (
          <MapLabel
            title={t(`maps.layers.${tiles.fallbackLayer}`)}
            detail={t("maps.offline.fallbackLabel")}
          />
        )}
        {isInteractive && tiles.isBelowStoredZoom && (
          <MapLabel
            title={t("sync.offline")}
            detail={t("maps.offline.zoomLabel")}
          />
        )}
        {hasScale && <ScaleBar camera={idleCamera} />}
        <MapAttribution attributions={tiles.attributions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: mapColors.blank.light },
  staticMap: { pointerEvents: "none" },
  explanation: { justifyContent: "center" },
  ornaments: {
    position: "absolute",
    alignItems: "flex-start",
    gap: 2,
    paddingHorizontal: ORNAMENT_MARGIN,
    pointerEvents: "none",
  },
});
