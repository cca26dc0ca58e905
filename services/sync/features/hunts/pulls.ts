import {
  fetchCommunityEvents,
  fetchHuntDay,
  fetchHuntDays,
} from "@/services/api/huntDays";
import { fetchInvitations } from "@/services/api/invitations";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  deleteHuntDay,
  getCommunityEvents,
  getGroupHuntDays,
  getHuntDayKey,
  getHuntDayRevisions,
  getOwnHuntDays,
  type HuntDayView,
} from "@/services/database/queries/huntDays";
import { storeUsers } from "@/services/database/queries/users";
import type { PullGuard } from "@/services/sync/pullGuard";
import type { Pull } from "@/services/sync/types";

import {
  getUnlistedHuntDays,
  replaceInvitations,
  revokeHuntDay,
  storeHuntDayDetail,
  storePulledHuntDays,
} from "./storage";

type HuntDayList = ApiSchemas["HuntDay"][];
type OwnHuntDays = ApiSchemas["InvitationList"] & {
  huntDays: HuntDayList;
  changedHuntDays: HuntDayList;
};

/** Fetches the whole list, then the invitations of the hunt days whose revision has changed. */
export const huntDaysPull: Pull<OwnHuntDays> = {
  key: "huntDays",
  topic: "hunts",
  async fetchData({ api, database }) {
    const huntDays = await fetchHuntDays(api);
    const revisions = getHuntDayRevisions(database);
    const changedHuntDays = huntDays.filter(
      ({ id, revision }) => revision !== revisions.get(id)?.invitationsRevision,
    );
    const invitationList = await fetchInvitations(
      api,
      changedHuntDays.map(({ id }) => id),
    );
    return { huntDays, changedHuntDays, ...invitationList };
  },
  storeData(
    { database },
    { huntDays, changedHuntDays, invitations, users },
    guard,
  ) {
    storeUsers(database, users);
    storePulledHuntDays(database, huntDays, guard);
    for (const huntDay of changedHuntDays) {
      const huntInvitations = invitations.filter(
        ({ huntDayId }) => huntDayId === huntDay.id,
      );
      replaceInvitations(database, huntDay, huntInvitations, guard);
    }
    const ownHuntDays = getOwnHuntDays(database);
    for (const huntDay of getUnlistedHuntDays(ownHuntDays, huntDays, guard)) {
      revokeHuntDay(database, huntDay);
    }
  },
};

export function createHuntDayPull(
  huntDayId: string,
): Pull<ApiSchemas["HuntDayDetail"]> {
  return {
    key: getHuntDayKey(huntDayId),
    topic: "hunts",
    fetchData: ({ api }) => fetchHuntDay(api, huntDayId),
    storeData: ({ database }, detail, guard) =>
      storeHuntDayDetail(database, detail, guard),
    deleteUnavailableData({ database }, guard) {
      if (guard.canDelete(getHuntDayKey(huntDayId))) {
        deleteHuntDay(database, huntDayId);
      }
    },
  };
}

/** Stores a group's or the community's list. Only huntDaysPull deletes the user's own hunt days. */
function replaceListedHuntDays(
  database: Database,
  storedHuntDays: HuntDayView[],
  huntDays: HuntDayList,
  guard: PullGuard,
): void {
  const otherHuntDays = storedHuntDays.filter(
    ({ ownStatus }) => ownStatus === null,
  );
  for (const { id } of getUnlistedHuntDays(otherHuntDays, huntDays, guard)) {
    deleteHuntDay(database, id);
  }
  storePulledHuntDays(database, huntDays, guard);
}

export function createGroupHuntDaysPull(groupId: string): Pull<HuntDayList> {
  return {
    key: `groupHuntDays:${groupId}`,
    topic: "hunts",
    fetchData: ({ api }) => fetchHuntDays(api, groupId),
    storeData({ database }, huntDays, guard) {
      const storedHuntDays = getGroupHuntDays(database, groupId);
      replaceListedHuntDays(database, storedHuntDays, huntDays, guard);
    },
  };
}

export function createCommunityEventsPull(
  startsFrom: string,
  startsBefore: string,
): Pull<HuntDayList> {
  return {
    key: `communityEvents:${startsFrom}:${startsBefore}`,
    topic: "hunts",
    fetchData: ({ api }) => fetchCommunityEvents(api, startsFrom, startsBefore),
    storeData({ database }, events, guard) {
      const storedEvents = getCommunityEvents(
        database,
        startsFrom,
        startsBefore,
      );
      replaceListedHuntDays(database, storedEvents, events, guard);
    },
  };
}
