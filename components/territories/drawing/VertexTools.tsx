import type { Position } from "geojson";
import { ArrowsOutCardinalIcon } from "phosphor-react-native/src/icons/ArrowsOutCardinal";
import { EraserIcon } from "phosphor-react-native/src/icons/Eraser";
import { ShapesIcon } from "phosphor-react-native/src/icons/Shapes";
import { SubtractSquareIcon } from "phosphor-react-native/src/icons/SubtractSquare";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionSheet } from "@/components/common/ActionSheet";
import { ToolButton } from "@/components/territories/ToolButton";
import {
  deleteRing,
  deleteVertex,
  type Drawing,
  moveVertex,
  startRing,
} from "@/lib/drawing/drawing";
import { MIN_RING_VERTEX_COUNT } from "@/lib/geometry/validation";

interface Props {
  drawing: Drawing;
  getMapCenter: () => Position | null;
  onChange: (drawing: Drawing) => void;
}

/** The actions on the selected vertex, and on the parts and holes of an area. */
export function VertexTools({
  drawing,
  getMapCenter,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { rings, selection } = drawing;

  function moveSelectionToCenter(): void {
    const center = getMapCenter();
    if (selection && center) {
      onChange(moveVertex(drawing, selection, center));
    }
  }

  return (
    <View style={styles.row}>
      <ToolButton
        icon={ArrowsOutCardinalIcon}
        label={t("territories.drawing.moveVertex")}
        isDisabled={!selection}
        onPress={moveSelectionToCenter}
      />
      <ToolButton
        icon={EraserIcon}
        label={t("territories.drawing.deleteVertex")}
        isDisabled={!selection}
        onPress={() => selection && onChange(deleteVertex(drawing, selection))}
      />
      <ToolButton
        icon={ShapesIcon}
        label={t("territories.drawing.rings.action")}
        isDisabled={rings.every(
          ({ vertices }) => vertices.length < MIN_RING_VERTEX_COUNT,
        )}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("territories.drawing.rings.title")}
        actions={[
          {
            label: t("territories.drawing.rings.addPart"),
            description: t("territories.drawing.rings.addPartHint"),
            icon: ShapesIcon,
            onPress: () => onChange(startRing(drawing, { isHole: false })),
          },
          {
            label: t("territories.drawing.rings.addHole"),
            description: t("territories.drawing.rings.addHoleHint"),
            icon: SubtractSquareIcon,
            onPress: () => onChange(startRing(drawing, { isHole: true })),
          },
          selection !== null && {
            label: t(
              rings[selection.ringIndex].isHole
                ? "territories.drawing.rings.deleteHole"
                : "territories.drawing.rings.deletePart",
            ),
            description: t("territories.drawing.rings.deleteHint"),
            icon: TrashIcon,
            isDestructive: true,
            onPress: () => onChange(deleteRing(drawing, selection.ringIndex)),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
