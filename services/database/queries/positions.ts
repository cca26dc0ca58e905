import { and, desc, eq, inArray, notInArray } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  type BufferedFix,
  bufferedFixes,
  type ParticipantPosition,
  participantPositions,
} from "@/services/database/schema/live";
import { upsertRows } from "@/services/database/upsertRows";

import { getProfile } from "./users";

const POSITION_KEY_COLUMNS = [
  participantPositions.huntDayId,
  participantPositions.userId,
];

export function getPositionsByUserId(
  database: Database,
  huntDayId: string,
): Map<string, ParticipantPosition> {
  const positions = database
    .select()
    .from(participantPositions)
    .where(eq(participantPositions.huntDayId, huntDayId))
    .all();
  return new Map(positions.map((position) => [position.userId, position]));
}

export function findPosition(
  database: Database,
  huntDayId: string,
  userId: string,
): ParticipantPosition | undefined {
  return database
    .select()
    .from(participantPositions)
    .where(
      and(
        eq(participantPositions.huntDayId, huntDayId),
        eq(participantPositions.userId, userId),
      ),
    )
    .get();
}

/** Keeps each other participant's greatest `recordedAt`. The user's own position comes only from this phone. */
export function storeReceivedPositions(
  database: Database,
  huntDayId: string,
  positions: Omit<ParticipantPosition, "huntDayId">[],
): void {
  const storedPositions = getPositionsByUserId(database, huntDayId);
  const ownId = getProfile(database).id;
  const newerPositions = positions
    .filter(({ userId }) => userId !== ownId)
    .filter(
      ({ userId, recordedAt }) =>
        recordedAt > (storedPositions.get(userId)?.recordedAt ?? ""),
    )
    .map((position) => ({ ...position, huntDayId }));
  upsertRows(
    database,
    participantPositions,
    POSITION_KEY_COLUMNS,
    newerPositions,
  );
}

export function storeOwnFix(
  database: Database,
  position: ParticipantPosition,
): void {
  database.runTransaction(() => {
    upsertRows(database, participantPositions, POSITION_KEY_COLUMNS, [
      position,
    ]);
    database.insert(bufferedFixes).values(position).run();
  });
}

export function getNewestBufferedFixes(
  database: Database,
  huntDayId: string,
  fixCount: number,
): BufferedFix[] {
  return database
    .select()
    .from(bufferedFixes)
    .where(eq(bufferedFixes.huntDayId, huntDayId))
    .orderBy(desc(bufferedFixes.id))
    .limit(fixCount)
    .all();
}

export function deleteBufferedFixes(
  database: Database,
  fixes: BufferedFix[],
): void {
  const fixIds = fixes.map((fix) => fix.id);
  database.delete(bufferedFixes).where(inArray(bufferedFixes.id, fixIds)).run();
}

export function clearFixBuffer(database: Database, huntDayId: string): void {
  database
    .delete(bufferedFixes)
    .where(eq(bufferedFixes.huntDayId, huntDayId))
    .run();
}

export function deletePositionsExcept(
  database: Database,
  huntDayIds: string[],
): void {
  for (const table of [bufferedFixes, participantPositions]) {
    database.delete(table).where(notInArray(table.huntDayId, huntDayIds)).run();
  }
}
