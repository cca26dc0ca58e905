import { useState } from "react";

import { useSession } from "@/hooks/useSession";
import {
  convertToDrawing,
  type DrawingError,
  validateDrawing,
} from "@/lib/drawing/conversion";
import { type Drawing, EMPTY_DRAWING } from "@/lib/drawing/drawing";
import type { DrawingTarget } from "@/lib/territoryNavigation";
import type { Feature } from "@/services/database/schema/territories";
import { createFeature, updateFeature } from "@/services/operations/features";
import { getNextStandNumber } from "@/services/database/queries/features";
import { deleteDraft, getDraft, saveDraft } from "@/stores/draftStore";
import { type DrawingDraft, getDrawingDraftKey } from "@/stores/drawingDrafts";

const MAX_UNDO_COUNT = 100;

export interface DrawingEditor {
  drawing: Drawing;
  /** Why the last save was refused, until the shape changes. */
  error: DrawingError | null;
  hasChanges: boolean;
  canUndo: boolean;
  changeDrawing(drawing: Drawing): void;
  undoChange(): void;
  /** Returns the feature's id, or null if the drawing is invalid. */
  saveDrawing(): string | null;
  discardDrawing(): void;
}

/** Edits the shape of `feature`, or of a new one. The drawing survives a restart; its undo history does not. */
export function useDrawing(
  target: DrawingTarget,
  feature: Feature | undefined,
): DrawingEditor {
  const session = useSession();
  const { userId, database, adapters } = session;
  const draftKey = getDrawingDraftKey(target);
  const [savedDrawing, setSavedDrawing] = useState(() =>
    feature ? convertToDrawing(feature.geometry) : EMPTY_DRAWING,
  );
  const [drawing, setDrawing] = useState(
    () => getDraft<DrawingDraft>(userId, draftKey)?.drawing ?? savedDrawing,
  );
  const [history, setHistory] = useState<Drawing[]>([]);
  const [error, setError] = useState<DrawingError | null>(null);

  function storeDrawing(nextDrawing: Drawing): void {
    setDrawing(nextDrawing);
    if (nextDrawing.rings === savedDrawing.rings) {
      deleteDraft(userId, draftKey);
    } else {
      saveDraft(userId, draftKey, {
        target,
        drawing: nextDrawing,
      } satisfies DrawingDraft);
    }
  }

  function changeDrawing(nextDrawing: Drawing): void {
    // A selection alone is not a step of the history.
    if (nextDrawing.rings !== drawing.rings) {
      adapters.haptics.playLightImpact();
      setHistory([...history, drawing].slice(-MAX_UNDO_COUNT));
      setError(null);
    }
    storeDrawing(nextDrawing);
  }

  function undoChange(): void {
    storeDrawing(history.at(-1) ?? drawing);
    setHistory(history.slice(0, -1));
    setError(null);
  }

  function saveGeometry(geometry: Feature["geometry"]): string {
    if (feature) {
      updateFeature(session, feature, { geometry });
      return feature.id;
    }
    const { territoryId, type } = target;
    // Most points are stands, so a new point starts as the next one.
    const standFields = type === "poi" && {
      category: "stand" as const,
      standNumber: getNextStandNumber(database, territoryId),
    };
    return createFeature(session, territoryId, {
      type,
      name: "",
      geometry,
      ...standFields,
    });
  }

  function saveDrawing(): string | null {
    const validation = validateDrawing(drawing, target.type);
    if (!validation.isValid) {
      setError(validation);
      return null;
    }
    const featureId = saveGeometry(validation.geometry);
    setSavedDrawing(drawing);
    deleteDraft(userId, draftKey);
    return featureId;
  }

  return {
    drawing,
    error,
    hasChanges: drawing.rings !== savedDrawing.rings,
    canUndo: history.length > 0,
    changeDrawing,
    undoChange,
    saveDrawing,
    discardDrawing: () => deleteDraft(userId, draftKey),
  };
}
