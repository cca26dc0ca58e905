import type { Position } from "geojson";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Screen } from "@/components/common/Screen";
import { FeatureSheet } from "@/components/territories/features/FeatureSheet";
import { useMapStatusBarStyle } from "@/hooks/map/useBaseLayer";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import { useDrawing } from "@/hooks/territories/useDrawing";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { convertToAreaGeometry } from "@/lib/drawing/conversion";
import { addVertex, EMPTY_DRAWING, getVertices } from "@/lib/drawing/drawing";
import { getFeatureTitle } from "@/lib/featureLabels";
import { toPosition } from "@/lib/geometry/positions";
import { navigateBack } from "@/lib/navigation";
import type { DrawingTarget } from "@/lib/territoryNavigation";
import type { Feature } from "@/services/database/schema/territories";
import { colors, floatingShadow, radii, spacing } from "@/theme";

import { DrawingMap } from "./DrawingMap";
import { DrawingSummary } from "./DrawingSummary";
import { VertexTools } from "./VertexTools";

interface Props {
  target: DrawingTarget;
  /** The stored feature of `target.featureId`. */
  feature: Feature | undefined;
}

export function DrawingView({ target, feature }: Props): ReactNode {
  const { t } = useTranslation();
  const statusBarStyle = useMapStatusBarStyle();
  const paddingBottom = useBottomPadding();
  const runOperation = useOperationRunner();
  const mapRef = useRef<MapHandle>(null);
  const isSaved = useRef(false);
  const editor = useDrawing(target, feature);
  const [createdFeatureId, setCreatedFeatureId] = useState<string | null>(null);
  const { drawing, changeDrawing } = editor;
  const geometry = useMemo(() => convertToAreaGeometry(drawing), [drawing]);
  const isPoint = target.type === "poi";
  const title = feature
    ? getFeatureTitle(feature)
    : t(`territories.drawing.titles.${target.type}`);

  function getMapCenter(): Position | null {
    return mapRef.current && toPosition(mapRef.current.getCenter());
  }

  function addPosition(position: Position | null): void {
    if (position) {
      changeDrawing(addVertex(isPoint ? EMPTY_DRAWING : drawing, position));
    }
  }

  function saveAndContinue(): void {
    // The button stays pressable during the transition that follows a save.
    const featureId = isSaved.current ? null : editor.saveDrawing();
    if (featureId === null) {
      return;
    }
    isSaved.current = true;
    const needsDetails = !feature && target.type !== "boundary";
    if (needsDetails) {
      setCreatedFeatureId(featureId);
    } else {
      navigateBack();
    }
  }

  return (
    <Screen isEdgeToEdge statusBarStyle={statusBarStyle}>
      <DrawingMap
        mapRef={mapRef}
        target={target}
        editor={editor}
        geometry={geometry}
        onPress={addPosition}
      />
      <View style={[styles.panel, { paddingBottom }]}>
        {isPoint ? (
          <AppText
            role="heading"
            variant="header"
            numberOfLines={1}
            style={styles.pointTitle}
          >
            {title}
          </AppText>
        ) : (
          <>
            <DrawingSummary
              title={title}
              geometry={geometry}
              vertexCount={getVertices(drawing).length}
            />
            <VertexTools
              drawing={drawing}
              getMapCenter={getMapCenter}
              onChange={changeDrawing}
            />
          </>
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            icon={PlusIcon}
            label={t("territories.drawing.addVertex")}
            onPress={() => addPosition(getMapCenter())}
          />
          <Button
            label={t("common.actions.save")}
            onPress={() => runOperation(saveAndContinue)}
          />
        </ButtonRow>
      </View>
      {createdFeatureId && (
        <FeatureSheet
          featureId={createdFeatureId}
          isNew
          onDismissed={navigateBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    marginTop: -radii.sheet,
    paddingTop: 12,
    paddingHorizontal: spacing.sheetMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  pointTitle: { paddingVertical: 6 },
});
