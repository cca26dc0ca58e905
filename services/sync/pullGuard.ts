import type { OutboxItem } from "@/services/database/schema/sync";

export type ItemKeys = Pick<OutboxItem, "entityKey" | "parentKeys">;

/** Protects from a pull the rows that have an unsent write, or one confirmed after the pull's request began. */
export interface PullGuard {
  canOverwrite(entityKey: string): boolean;
  /** Also false for the parent of a protected row. */
  canDelete(entityKey: string): boolean;
  /** Whether either method has returned false. A pull with a cursor must then keep its cursor. */
  hasSkippedRows(): boolean;
  /** Returns a guard whose hasSkippedRows covers only its own calls, for a pull that has several cursors. */
  createChildGuard(): PullGuard;
}

export function createPullGuard(protectedItems: ItemKeys[]): PullGuard {
  const entityKeys = new Set(protectedItems.map((item) => item.entityKey));
  const parentKeys = new Set(protectedItems.flatMap((item) => item.parentKeys));

  function createGuard(
    recordInParent?: (isAllowed: boolean) => void,
  ): PullGuard {
    let hasSkippedRows = false;

    function recordDecision(isAllowed: boolean): boolean {
      hasSkippedRows ||= !isAllowed;
      recordInParent?.(isAllowed);
      return isAllowed;
    }

    return {
      canOverwrite: (entityKey) => recordDecision(!entityKeys.has(entityKey)),
      canDelete: (entityKey) =>
        recordDecision(
          !entityKeys.has(entityKey) && !parentKeys.has(entityKey),
        ),
      hasSkippedRows: () => hasSkippedRows,
      createChildGuard: () => createGuard(recordDecision),
    };
  }

  return createGuard();
}
