import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DraggableMarker } from "@/components/map/DraggableMarker";
import {
  type Drawing,
  insertVertex,
  moveVertex,
  selectVertex,
  type VertexAddress,
} from "@/lib/drawing/drawing";
import { type Handle, isSelectedVertex } from "@/lib/drawing/handles";
import { toCoordinate, toPosition } from "@/lib/geometry/positions";
import { colors, radii, sizes } from "@/theme";

interface Props {
  drawing: Drawing;
  vertexHandles: Handle[];
  midpointHandles: Handle[];
  onChange: (drawing: Drawing) => void;
}

function getHandleId(
  kind: "vertex" | "midpoint",
  { ringIndex, vertexIndex }: VertexAddress,
): string {
  return `${kind}-${ringIndex}-${vertexIndex}`;
}

/** A press selects a vertex and a drag moves it. Either gesture on a midpoint inserts a vertex. */
export function DrawingHandles({
  drawing,
  vertexHandles,
  midpointHandles,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {midpointHandles.map(({ address, position }) => (
        <DraggableMarker
          key={getHandleId("midpoint", address)}
          id={getHandleId("midpoint", address)}
          coordinate={toCoordinate(position)}
          label={t("territories.drawing.midpoint", {
            number: address.vertexIndex,
          })}
          onPress={() => onChange(insertVertex(drawing, address, position))}
          onDragEnd={(coordinate) =>
            onChange(insertVertex(drawing, address, toPosition(coordinate)))
          }
        >
          <View collapsable={false} style={styles.touchArea}>
            <View style={styles.midpoint} />
          </View>
        </DraggableMarker>
      ))}
      {vertexHandles.map(({ address, position }) => (
        <DraggableMarker
          key={getHandleId("vertex", address)}
          id={getHandleId("vertex", address)}
          coordinate={toCoordinate(position)}
          label={t("territories.drawing.vertex", {
            number: address.vertexIndex + 1,
          })}
          onPress={() => onChange(selectVertex(drawing, address))}
          onDragEnd={(coordinate) =>
            onChange(moveVertex(drawing, address, toPosition(coordinate)))
          }
        >
          <View collapsable={false} style={styles.touchArea}>
            <View
              style={[
                styles.vertex,
                isSelectedVertex(drawing, address) && styles.selectedVertex,
              ]}
            />
          </View>
        </DraggableMarker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  midpoint: {
    width: 13,
    height: 13,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  vertex: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  selectedVertex: { width: 28, height: 28, backgroundColor: colors.accent },
});
