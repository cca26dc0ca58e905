import type { Drawing } from "@/lib/drawing/drawing";
import type { DrawingTarget } from "@/lib/territoryNavigation";

import { useDraftStore } from "./draftStore";

export interface DrawingDraft {
  target: DrawingTarget;
  drawing: Drawing;
}

function getKeyPrefix(territoryId: string): string {
  return `drawing:${territoryId}:`;
}

export function getDrawingDraftKey({
  territoryId,
  type,
  featureId,
}: DrawingTarget): string {
  return getKeyPrefix(territoryId) + (featureId ?? type);
}

/** Returns the target of one of the unfinished drawings of `territoryId`. */
export function useUnfinishedDrawingTarget(
  userId: string,
  territoryId: string,
): DrawingTarget | undefined {
  return useDraftStore((drafts) => {
    const entry = Object.entries(drafts[userId] ?? {}).find(
      ([key, draft]) => draft && key.startsWith(getKeyPrefix(territoryId)),
    );
    return (entry?.[1] as DrawingDraft | undefined)?.target;
  });
}
