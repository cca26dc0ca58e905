import type { Position } from "geojson";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import {
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Notice } from "@/components/common/Notice";
import type { BaseMapProps } from "@/components/map/BaseMap";
import { MapControls } from "@/components/map/MapControls";
import { OwnPositionMarker } from "@/components/map/OwnPositionMarker";
import { TerritoryMap } from "@/components/map/TerritoryMap";
import { useMapTone } from "@/hooks/map/useBaseLayer";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import type { DrawingEditor } from "@/hooks/territories/useDrawing";
import { getHandles } from "@/lib/drawing/handles";
import { getGeometryBounds } from "@/lib/geometry/bounds";
import { toCoordinate, toPosition } from "@/lib/geometry/positions";
import type { AreaGeometry, Bounds } from "@/lib/geometry/types";
import { isInBounds } from "@/lib/maps/boundsRelations";
import type { DrawingTarget } from "@/lib/territoryNavigation";
import { useMapTabStore } from "@/stores/mapTabStore";
import { colors, radii, sizes } from "@/theme";

import { DrawingHandles } from "./DrawingHandles";
import { DrawingHeader } from "./DrawingHeader";
import { DrawingOverlay } from "./DrawingOverlay";

const MARGIN = 12;

interface Props {
  mapRef: RefObject<MapHandle | null>;
  target: DrawingTarget;
  editor: DrawingEditor;
  geometry: AreaGeometry;
  onPress: (position: Position) => void;
}

/** Frames the shape below the header. An empty drawing keeps the Map tab's centre and, by bounds of zero height, its width. */
function getInitialFrame(
  geometry: AreaGeometry,
  headerHeight: number,
): Pick<BaseMapProps, "bounds" | "padding"> {
  // The panel's rounded corners overlap the map.
  const bottom = radii.sheet;
  if (geometry.coordinates.length > 0) {
    return {
      bounds: getGeometryBounds(geometry),
      padding: { top: headerHeight, bottom },
    };
  }
  const { viewport } = useMapTabStore.getState();
  const bounds = viewport && {
    ...viewport.bounds,
    south: viewport.center.lat,
    north: viewport.center.lat,
  };
  return { bounds, padding: { top: bottom, bottom } };
}

export function DrawingMap({
  mapRef,
  target,
  editor,
  geometry,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const tone = useMapTone();
  const top = useSafeAreaInsets().top + MARGIN;
  const [initialFrame] = useState(() =>
    getInitialFrame(geometry, top + sizes.touchTarget),
  );
  const [viewBounds, setViewBounds] = useState<Bounds | null>(null);
  const { drawing, error } = editor;
  const handles = useMemo(
    () => viewBounds && getHandles(drawing, viewBounds),
    [drawing, viewBounds],
  );

  const revealPosition = useEffectEvent((position: Position) => {
    if (viewBounds && !isInBounds(position, viewBounds)) {
      mapRef.current?.moveTo(toCoordinate(position));
    }
  });
  useEffect(() => {
    if (error && error.crossings.length > 0) {
      revealPosition(error.crossings[0]);
    }
  }, [error]);

  function getHintName(): "point" | "trace" | "zoom" | "edit" {
    if (target.type === "poi") {
      return "point";
    }
    if (drawing.tracedRingIndex !== null) {
      return "trace";
    }
    return handles?.hasHiddenVertices ? "zoom" : "edit";
  }

  return (
    <View style={styles.container}>
      <TerritoryMap
        ref={mapRef}
        territoryId={target.territoryId}
        hiddenFeatureId={target.featureId}
        {...initialFrame}
        hasScale
        onPress={(coordinate) => onPress(toPosition(coordinate))}
        onIdle={({ bounds }) => setViewBounds(bounds)}
      >
        <OwnPositionMarker />
        <DrawingOverlay
          geometry={geometry}
          errorPositions={error?.crossings ?? []}
        />
        {handles && (
          <DrawingHandles
            drawing={drawing}
            vertexHandles={handles.vertexHandles}
            midpointHandles={handles.midpointHandles}
            onChange={editor.changeDrawing}
          />
        )}
      </TerritoryMap>
      <View style={styles.crosshair}>
        <PlusIcon
          size={30}
          color={tone === "dark" ? colors.surface : colors.text}
        />
      </View>
      <View style={[styles.overlay, { top }]}>
        <DrawingHeader
          editor={editor}
          hint={t(`territories.drawing.hints.${getHintName()}`)}
        />
        <MapControls
          mapRef={mapRef}
          territoryId={target.territoryId}
          style={styles.controls}
        />
      </View>
      {error && (
        <View style={[styles.overlay, styles.error]}>
          <Notice
            tone="danger"
            message={t(`territories.errors.${error.reason}`)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  crosshair: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  overlay: {
    position: "absolute",
    left: MARGIN,
    right: MARGIN,
    gap: MARGIN,
    pointerEvents: "box-none",
  },
  controls: { alignSelf: "flex-end" },
  // Above the scale and the attribution.
  error: { bottom: radii.sheet + sizes.row },
});
