import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  deleteHuntDay,
  getHuntDayKey,
  getHuntDayRevisions,
  type HuntDayView,
  updateHuntDayRow,
  upsertHuntDays,
} from "@/services/database/queries/huntDays";
import {
  deleteInvitationRow,
  deleteInvitations,
  getInvitationKey,
  getInvitations,
  upsertInvitations,
} from "@/services/database/queries/invitations";
import { deleteRoster } from "@/services/database/queries/rosterTables";
import { storeUsers } from "@/services/database/queries/users";
import type { Invitation } from "@/services/database/schema/hunts";
import type { PullGuard } from "@/services/sync/pullGuard";

type ReceivedHuntDay = ApiSchemas["HuntDay"];

/** Several pulls return the same hunt day and their responses can cross, so an older revision is ignored. */
export function storeHuntDays(
  database: Database,
  huntDays: ReceivedHuntDay[],
): void {
  const revisions = getHuntDayRevisions(database);
  storeUsers(
    database,
    huntDays.map((huntDay) => huntDay.organiser),
  );
  upsertHuntDays(
    database,
    huntDays.filter(
      ({ id, revision }) => revision >= (revisions.get(id)?.revision ?? 0),
    ),
  );
}

export function storePulledHuntDays(
  database: Database,
  huntDays: ReceivedHuntDay[],
  guard: PullGuard,
): void {
  storeHuntDays(
    database,
    huntDays.filter(({ id }) => guard.canOverwrite(getHuntDayKey(id))),
  );
}

/** Replaces the stored invitations of `huntDay` with `invitations`. */
export function replaceInvitations(
  database: Database,
  huntDay: ReceivedHuntDay,
  invitations: Invitation[],
  guard: PullGuard,
): void {
  const isWritable = (invitation: Invitation): boolean =>
    guard.canOverwrite(getInvitationKey(invitation));
  const receivedUserIds = new Set(invitations.map(({ userId }) => userId));
  const removedInvitations = getInvitations(database, huntDay.id).filter(
    ({ userId }) => !receivedUserIds.has(userId),
  );

  for (const invitation of removedInvitations.filter(isWritable)) {
    deleteInvitationRow(database, invitation);
  }
  upsertInvitations(database, invitations.filter(isWritable));
  const isComplete = [...invitations, ...removedInvitations].every(isWritable);
  updateHuntDayRow(database, huntDay.id, {
    invitationsRevision: isComplete ? huntDay.revision : null,
  });
}

export function storeHuntDayDetail(
  database: Database,
  detail: ApiSchemas["HuntDayDetail"],
  guard: PullGuard,
): void {
  storeUsers(database, detail.users);
  storePulledHuntDays(database, [detail], guard);
  replaceInvitations(database, detail, detail.invitations, guard);
}

/** Returns the rows of `storedHuntDays` that the server no longer lists and that have no unsent write. */
export function getUnlistedHuntDays(
  storedHuntDays: HuntDayView[],
  receivedHuntDays: ReceivedHuntDay[],
  guard: PullGuard,
): HuntDayView[] {
  const receivedIds = new Set(receivedHuntDays.map(({ id }) => id));
  return storedHuntDays.filter(
    ({ id }) => !receivedIds.has(id) && guard.canDelete(getHuntDayKey(id)),
  );
}

/** Deletes what only invitees may see. A group's hunt day keeps its row, which the group and community pulls own. */
export function revokeHuntDay(database: Database, huntDay: HuntDayView): void {
  if (huntDay.groupId === null) {
    deleteHuntDay(database, huntDay.id);
    return;
  }
  deleteInvitations(database, huntDay.id);
  deleteRoster(database, huntDay.id);
  updateHuntDayRow(database, huntDay.id, {
    territoryId: null,
    territoryName: null,
    notes: null,
    invitationsRevision: null,
  });
}
