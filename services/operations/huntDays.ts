import { getHuntPhase } from "@/lib/huntTiming";
import { MAX_INVITEE_COUNT } from "@/lib/validation/hunts";
import { CodedError } from "@/services/api/errors";
import type { Database } from "@/services/database/database";
import { findGroup, getGroupKey } from "@/services/database/queries/groups";
import {
  findHuntDay,
  getHuntDayKey,
  type HuntDayView,
  updateHuntDayRow,
  upsertHuntDays,
} from "@/services/database/queries/huntDays";
import {
  getInvitations,
  upsertInvitations,
} from "@/services/database/queries/invitations";
import { getSyncStatus } from "@/services/database/queries/outboxItems";
import { findTerritory } from "@/services/database/queries/territories";
import { storeUsers } from "@/services/database/queries/users";
import type { User } from "@/services/database/schema/accounts";
import type { HuntDay } from "@/services/database/schema/hunts";
import type { Session } from "@/services/session";
import {
  cancelHuntDayHandler,
  createHuntDayHandler,
  endHuntHandler,
  startLiveHuntHandler,
  updateHuntDayHandler,
} from "@/services/sync/features/hunts/huntDayHandlers";
import { getTerritoryKey } from "@/services/sync/features/territories/keys";
import { enqueueWrite } from "@/services/sync/outbox";
import type { OutboxHandler } from "@/services/sync/types";

export type HuntDayInput = Pick<
  HuntDay,
  | "title"
  | "notes"
  | "startsAt"
  | "endsAt"
  | "timeZone"
  | "territoryId"
  | "groupId"
  | "isCommunityEvent"
>;

export function getHuntDay(database: Database, huntDayId: string): HuntDayView {
  const huntDay = findHuntDay(database, huntDayId);
  if (!huntDay) {
    throw new CodedError(
      "hunt_day_not_found",
      `huntDayId=${huntDayId} is not stored`,
    );
  }
  return huntDay;
}

export function validateInviteeCount(inviteeCount: number): void {
  if (inviteeCount > MAX_INVITEE_COUNT) {
    throw new CodedError(
      "too_many_participants",
      `inviteeCount=${inviteeCount} exceeds ${MAX_INVITEE_COUNT}`,
    );
  }
}

function getParentKeys({ territoryId, groupId }: HuntDayInput): string[] {
  return [
    ...(territoryId ? [getTerritoryKey(territoryId)] : []),
    ...(groupId ? [getGroupKey(groupId)] : []),
  ];
}

/** A name is undefined, which keeps the stored one, if this phone no longer has the territory or the group. */
function getParentNames(
  database: Database,
  { territoryId, groupId }: HuntDayInput,
): Partial<HuntDay> {
  return {
    territoryName: territoryId && findTerritory(database, territoryId)?.name,
    groupName: groupId && findGroup(database, groupId)?.name,
  };
}

function enqueueCreation(
  session: Session,
  huntDayId: string,
  input: HuntDayInput,
): void {
  const inviteeIds = getInvitations(session.database, huntDayId).map(
    ({ userId }) => userId,
  );
  enqueueWrite(session, createHuntDayHandler, {
    entityKey: getHuntDayKey(huntDayId),
    parentKeys: getParentKeys(input),
    isCreation: true,
    payload: { id: huntDayId, ...input, inviteeIds },
    summary: input.title,
  });
}

/** Returns the new hunt day's id. */
export function createHuntDay(
  session: Session,
  input: HuntDayInput,
  invitees: User[],
): string {
  const { database, adapters, userId } = session;
  const huntDayId = adapters.idGenerator.createId();
  validateInviteeCount(invitees.length);

  database.runTransaction(() => {
    storeUsers(database, invitees);
    upsertHuntDays(database, [
      {
        ...getParentNames(database, input),
        ...input,
        id: huntDayId,
        organiserId: userId,
        state: "scheduled",
      },
    ]);
    upsertInvitations(
      database,
      invitees.map(({ id }) => ({ huntDayId, userId: id, status: "invited" })),
    );
    enqueueCreation(session, huntDayId, input);
  });
  return huntDayId;
}

export function updateHuntDay(
  session: Session,
  huntDayId: string,
  input: HuntDayInput,
): void {
  const { database } = session;
  const entityKey = getHuntDayKey(huntDayId);
  const syncStatus = getSyncStatus(database, entityKey);

  database.runTransaction(() => {
    updateHuntDayRow(database, huntDayId, {
      ...getParentNames(database, input),
      ...input,
    });
    if (syncStatus.state === "failed" && syncStatus.failedItem.isCreation) {
      // Replaces the refused values, which would block the update.
      enqueueCreation(session, huntDayId, input);
    }
    enqueueWrite(session, updateHuntDayHandler, {
      entityKey,
      parentKeys: getParentKeys(input),
      payload: { huntDayId, changes: input },
      shouldKeepOrder: true,
      summary: input.title,
    });
  });
}

function saveTransition<Payload>(
  session: Session,
  huntDay: HuntDay,
  changes: Partial<HuntDay>,
  handler: OutboxHandler<Payload>,
  payload: NoInfer<Payload>,
): void {
  session.database.runTransaction(() => {
    updateHuntDayRow(session.database, huntDay.id, changes);
    enqueueWrite(session, handler, {
      entityKey: getHuntDayKey(huntDay.id),
      payload,
      summary: huntDay.title,
    });
  });
}

/** Does nothing outside the start window, or if the hunt has already started. */
export function startLiveHunt(session: Session, huntDayId: string): void {
  const huntDay = getHuntDay(session.database, huntDayId);
  const startedAt = session.clock.getTimestamp();
  if (getHuntPhase(huntDay, Date.parse(startedAt)) === "startable") {
    saveTransition(
      session,
      huntDay,
      { state: "live", liveStartedAt: startedAt },
      startLiveHuntHandler,
      { huntDayId, startedAt },
    );
  }
}

/** Does nothing unless the hunt is live. */
export function endHunt(session: Session, huntDayId: string): void {
  const huntDay = getHuntDay(session.database, huntDayId);
  const endedAt = session.clock.getTimestamp();
  if (huntDay.state === "live") {
    saveTransition(
      session,
      huntDay,
      { state: "ended", liveEndedAt: endedAt },
      endHuntHandler,
      { huntDayId, endedAt },
    );
  }
}

/** Does nothing unless the hunt is scheduled. */
export function cancelHuntDay(session: Session, huntDayId: string): void {
  const huntDay = getHuntDay(session.database, huntDayId);
  if (huntDay.state === "scheduled") {
    saveTransition(
      session,
      huntDay,
      { state: "cancelled" },
      cancelHuntDayHandler,
      { huntDayId },
    );
  }
}
