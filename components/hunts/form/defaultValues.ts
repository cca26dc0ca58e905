import {
  convertPeriodToSchedule,
  getDefaultSchedule,
  getDuplicateSchedule,
} from "@/lib/huntSchedule";
import type { HuntDayFormValues } from "@/lib/validation/hunts";
import { findGroup } from "@/services/database/queries/groups";
import { getInvitees } from "@/services/database/queries/invitations";
import {
  canEditTerritory,
  getTerritories,
} from "@/services/database/queries/territories";
import type { HuntDay } from "@/services/database/schema/hunts";
import type { Session } from "@/services/session";

function findActiveGroupId(
  { database }: Session,
  groupId?: string | null,
): string | null {
  return groupId && findGroup(database, groupId)?.status === "active"
    ? groupId
    : null;
}

export function getCreationValues(
  session: Session,
  { groupId, date }: { groupId?: string; date?: string },
): HuntDayFormValues {
  const territories = getTerritories(session.database).filter(canEditTerritory);
  return {
    title: "",
    schedule: getDefaultSchedule(date, session.clock.getTimeMs()),
    territoryId: territories.length === 1 ? territories[0].id : null,
    groupId: findActiveGroupId(session, groupId),
    isCommunityEvent: false,
    notes: "",
    invitees: [],
  };
}

export function getEditValues(huntDay: HuntDay): HuntDayFormValues {
  const { title, territoryId, groupId, isCommunityEvent, notes } = huntDay;
  return {
    title,
    schedule: convertPeriodToSchedule(huntDay),
    territoryId,
    groupId,
    isCommunityEvent,
    notes: notes ?? "",
    invitees: [],
  };
}

/** Omits a territory or a group that the user may no longer attach. */
export function getDuplicateValues(
  session: Session,
  huntDay: HuntDay,
): HuntDayFormValues {
  const { database, clock } = session;
  const groupId = findActiveGroupId(session, huntDay.groupId);
  const territory = getTerritories(database)
    .filter(canEditTerritory)
    .find(({ id }) => id === huntDay.territoryId);
  return {
    ...getEditValues(huntDay),
    schedule: getDuplicateSchedule(huntDay, clock.getTimeMs()),
    territoryId: territory?.id ?? null,
    groupId,
    isCommunityEvent: huntDay.isCommunityEvent && groupId !== null,
    invitees: getInvitees(database, huntDay.id).filter(
      ({ status }) => status !== "requested",
    ),
  };
}
