import { useSession } from "@/hooks/useSession";
import type { StandAssignment } from "@/services/database/schema/rosters";
import { getDraft, saveDraft, useDraftStore } from "@/stores/draftStore";

type AssignmentsByDriveId = Partial<Record<string, StandAssignment[]>>;

interface PlanDrafts {
  drafts: AssignmentsByDriveId;
  /** undefined deletes the draft of `driveId`. */
  setDraft: (
    driveId: string,
    assignments: StandAssignment[] | undefined,
  ) => void;
}

/** The stand plans that the organiser has edited and not sent. They survive a restart. */
export function usePlanDrafts(huntDayId: string): PlanDrafts {
  const { userId } = useSession();
  const draftKey = `standPlans:${huntDayId}`;
  const getDrafts = (): AssignmentsByDriveId | undefined =>
    getDraft(userId, draftKey);

  return {
    drafts: useDraftStore(getDrafts) ?? {},
    setDraft: (driveId, assignments) =>
      saveDraft(userId, draftKey, { ...getDrafts(), [driveId]: assignments }),
  };
}
