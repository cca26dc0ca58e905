import type { FlagFormValues } from "@/lib/validation/flags";
import type { ApiSchemas } from "@/services/api/types";
import type { Session } from "@/services/session";
import { createFlagHandler } from "@/services/sync/features/posts/handlers";
import { enqueueWrite } from "@/services/sync/outbox";

export function getFlagKey(subjectId: string): string {
  return `flag:${subjectId}`;
}

export function createFlag(
  session: Session,
  flag: ApiSchemas["FlagSubject"] & FlagFormValues,
): void {
  enqueueWrite(session, createFlagHandler, {
    entityKey: getFlagKey(flag.subjectId),
    isCreation: true,
    payload: { ...flag, id: session.adapters.idGenerator.createId() },
    summary: flag.note,
  });
}
