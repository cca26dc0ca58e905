import { and, desc, eq, inArray, notInArray, sql } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { prepareQuery } from "@/services/database/prepareQuery";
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

const getPositionsQuery = prepareQuery((database) =>
  database
    .select()
    .from(participantPositions)
    .where(eq(participantPositions.huntDayId, sql.placeholder("huntDayId"))),
);

export function getPositionsByUserId(
  database: Database,
  huntDayId: string,
): Map<string, ParticipantPosition> {
  const positions = getPositionsQuery(database).all({ huntDayId });
  return new Map(positions.map((position) => [position.userId, position]));
}

const getPositionQuery = prepareQuery((database) =>
  database
    .select()
    .from(participantPositions)
    .where(
      and(
        eq(participantPositions.huntDayId, sql.placeholder("huntDayId")),
        eq(participantPositions.userId, sql.placeholder("userId")),
      ),
    ),
);

export function findPosition(
  database: Database,
  huntDayId: string,
  userId: string,
): ParticipantPosition | undefined {
  return getPositionQuery(database).get({ huntDayId, userId });
}

const getRecordingTimesQuery = prepareQuery((database) => {
  const { huntDayId, userId, recordedAt } = participantPositions;
  const userIds = sql`(select value from json_each(${sql.placeholder("userIds")}))`;
  return database
    .select({ userId, recordedAt })
    .from(participantPositions)
    .where(
      and(
        eq(huntDayId, sql.placeholder("huntDayId")),
        inArray(userId, userIds),
      ),
    );
});

/** Keeps each other participant's greatest `recordedAt`. The user's own position comes only from this phone. */
export function storeReceivedPositions(
  database: Database,
  huntDayId: string,
  positions: Omit<ParticipantPosition, "huntDayId">[],
): void {
  const userIds = JSON.stringify(positions.map(({ userId }) => userId));
  const storedPositions = new Map(
    getRecordingTimesQuery(database)
      .all({ huntDayId, userIds })
      .map((position) => [position.userId, position]),
  );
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

const getBufferedFixesQuery = prepareQuery((database) =>
  database
    .select()
    .from(bufferedFixes)
    .where(eq(bufferedFixes.huntDayId, sql.placeholder("huntDayId")))
    .orderBy(desc(bufferedFixes.id))
    .limit(sql.placeholder("fixCount")),
);

export function getNewestBufferedFixes(
  database: Database,
  huntDayId: string,
  fixCount: number,
): BufferedFix[] {
  return getBufferedFixesQuery(database).all({ huntDayId, fixCount });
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
