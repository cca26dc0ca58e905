import { eq, notInArray } from "drizzle-orm";

import {
  getHuntPhase,
  getLiveDeadlineMs,
  isParticipant,
} from "@/lib/huntTiming";
import type { Database } from "@/services/database/database";
import { type OpenedHunt, openedHunts } from "@/services/database/schema/live";

import {
  findHuntDay,
  getLiveOrOpenedHuntDays,
  type HuntDayView,
} from "./huntDays";

export interface LiveHunt extends HuntDayView {
  /** Null until this phone opens live mode. */
  openedAt: string | null;
  sharing: OpenedHunt["sharing"];
}

function addOpenedStates(
  database: Database,
  huntDays: HuntDayView[],
): LiveHunt[] {
  const rows = database.select().from(openedHunts).all();
  return huntDays.map((huntDay) => {
    const row = rows.find(({ huntDayId }) => huntDayId === huntDay.id);
    return {
      ...huntDay,
      openedAt: row?.openedAt ?? null,
      sharing: row?.sharing ?? "unanswered",
    };
  });
}

export function findLiveHunt(
  database: Database,
  huntDayId: string,
): LiveHunt | undefined {
  const huntDay = findHuntDay(database, huntDayId);
  return huntDay && addOpenedStates(database, [huntDay])[0];
}

/** Returns the user's hunts that are live or were opened. isLiveModeActive tells which of them still count. */
export function getLiveHunts(database: Database): LiveHunt[] {
  return addOpenedStates(database, getLiveOrOpenedHuntDays(database));
}

/** A scheduled hunt counts once an invitee has opened it, since without a network they cannot learn of its start. */
export function isLiveModeActive(hunt: LiveHunt, timeMs: number): boolean {
  const phase = getHuntPhase(hunt, timeMs);
  if (
    hunt.state === "scheduled" &&
    hunt.ownStatus === "accepted" &&
    hunt.openedAt !== null
  ) {
    return (
      phase !== "upcoming" &&
      timeMs <= getLiveDeadlineMs(hunt, Date.parse(hunt.openedAt))
    );
  }
  return phase === "live" && isParticipant(hunt);
}

export function insertOpenedHunt(
  database: Database,
  huntDayId: string,
  openedAt: string,
): void {
  database
    .insert(openedHunts)
    .values({ huntDayId, openedAt, sharing: "unanswered" })
    .onConflictDoNothing()
    .run();
}

/** Turning sharing on for one hunt turns it off for any other. */
export function updateSharing(
  database: Database,
  huntDayId: string,
  sharing: "on" | "off",
): void {
  database.runTransaction(() => {
    if (sharing === "on") {
      database
        .update(openedHunts)
        .set({ sharing: "off" })
        .where(eq(openedHunts.sharing, "on"))
        .run();
    }
    database
      .update(openedHunts)
      .set({ sharing })
      .where(eq(openedHunts.huntDayId, huntDayId))
      .run();
  });
}

export function deleteOpenedHuntsExcept(
  database: Database,
  huntDayIds: string[],
): void {
  database
    .delete(openedHunts)
    .where(notInArray(openedHunts.huntDayId, huntDayIds))
    .run();
}
