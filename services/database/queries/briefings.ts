import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  type Briefing,
  briefingAcknowledgements,
  briefings,
} from "@/services/database/schema/rosters";

/** outdated: the user acknowledged an earlier version. */
export type ReadStatus = "unread" | "outdated" | "read";

export interface BriefingView extends Briefing {
  acknowledgedVersionsByUserId: Map<string, string>;
}

/** Returns undefined for a briefing whose fields have all been emptied. */
export function findBriefing(
  database: Database,
  huntDayId: string,
): BriefingView | undefined {
  const briefing = database
    .select()
    .from(briefings)
    .where(eq(briefings.huntDayId, huntDayId))
    .get();
  if (
    !briefing ||
    !(briefing.meetingPoint || briefing.instructions || briefing.hornCode)
  ) {
    return undefined;
  }
  const acknowledgements = database
    .select()
    .from(briefingAcknowledgements)
    .where(eq(briefingAcknowledgements.huntDayId, huntDayId))
    .all();
  return {
    ...briefing,
    acknowledgedVersionsByUserId: new Map(
      acknowledgements.map((row) => [row.userId, row.briefingUpdatedAt]),
    ),
  };
}

export function getReadStatus(
  briefing: BriefingView,
  userId: string,
): ReadStatus {
  const version = briefing.acknowledgedVersionsByUserId.get(userId);
  if (version === undefined) {
    return "unread";
  }
  return version < briefing.updatedAt ? "outdated" : "read";
}
