import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  type DriveSession,
  driveSessions,
} from "@/services/database/schema/rosters";

/** Earliest first. */
export function getDriveSessions(
  database: Database,
  huntDayId: string,
): DriveSession[] {
  return database
    .select()
    .from(driveSessions)
    .where(eq(driveSessions.huntDayId, huntDayId))
    .orderBy(driveSessions.startedAt)
    .all();
}

/** Returns the latest of `sessions` whose end has not been recorded. */
export function findOpenSession(
  sessions: DriveSession[],
): DriveSession | undefined {
  return sessions.findLast(({ endedAt }) => endedAt === null);
}
