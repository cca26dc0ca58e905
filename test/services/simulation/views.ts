/** The facts that a phone and the API each show to a user. */
import { isParticipant } from "@/lib/huntTiming";
import type { Database } from "@/services/database/database";
import { getChatEntries } from "@/services/database/queries/chatEntries";
import { getVisibleComments } from "@/services/database/queries/comments";
import { getAlerts } from "@/services/database/queries/emergencyAlerts";
import { getFeatures } from "@/services/database/queries/features";
import { getFeedKey, getFeedPosts } from "@/services/database/queries/feeds";
import { getFriendships } from "@/services/database/queries/friendships";
import { getMemberRows } from "@/services/database/queries/groupMembers";
import { getOwnGroups } from "@/services/database/queries/groups";
import { getOwnHuntDays } from "@/services/database/queries/huntDays";
import { getInvitations } from "@/services/database/queries/invitations";
import { getObservations } from "@/services/database/queries/observations";
import { getPositionsByUserId } from "@/services/database/queries/positions";
import { getCheckIns } from "@/services/database/queries/standPlans";
import { getTerritories } from "@/services/database/queries/territories";
import { getShares } from "@/services/database/queries/territoryShares";
import type { Session } from "@/services/session";
import type { FakeServer } from "@/test/fakeServer/fakeServer";

import {
  getAcknowledgementFact,
  getAlertFact,
  getChatAccessFact,
  getChatEntryFact,
  getCheckInFact,
  getFriendshipFact,
  getHuntStateFact,
  getInvitationFact,
  getLikeFact,
  getMemberFact,
  getResolutionFact,
  getShareFact,
} from "./facts";

export const WALL = { filter: "all" } as const;
const MAX_POST_COUNT = 100;

export function getJoinedHunts({ database }: Session) {
  return getOwnHuntDays(database).filter(isParticipant);
}

export function getWallPosts(database: Database) {
  return getFeedPosts(database, getFeedKey(WALL), MAX_POST_COUNT);
}

function getPostFacts(userId: string, post, comments) {
  return [
    post.text,
    getLikeFact(post.id, userId, post.isLiked),
    `photos:${post.id}=${post.mediaKeys}`,
    `counts:${post.id}=${post.likeCount},${post.commentCount}`,
    ...comments.map(({ text }) => text),
  ];
}

function getTerritoryFacts(territory, shares, features) {
  return [
    territory.name,
    ...shares.map(getShareFact),
    ...features.filter(({ deleted }) => !deleted).map(({ name }) => name),
  ];
}

function getLiveFacts(huntDayId: string, { chatEntries, checkIns }) {
  return [
    getChatAccessFact(huntDayId),
    ...chatEntries.map(getChatEntryFact),
    ...checkIns.map((checkIn) => getCheckInFact({ ...checkIn, huntDayId })),
  ];
}

/** The map of a live hunt shows the last position of each other participant. */
function getPositionFacts(ownId: string, huntDay, invitations, positions) {
  const participantIds = [
    huntDay.organiserId,
    ...invitations
      .filter(({ status }) => status === "accepted")
      .map(({ userId }) => userId),
  ];
  return positions
    .filter(({ userId }) => userId !== ownId && participantIds.includes(userId))
    .map(
      ({ userId, recordedAt }) =>
        `position:${huntDay.id}:${userId}=${recordedAt}`,
    );
}

/** `liveData` is null for a user who is not a participant. */
function getHuntFacts(userId: string, huntDay, invitations, liveData) {
  const positions =
    liveData && huntDay.state === "live" ? liveData.positions : [];
  return [
    huntDay.title,
    getHuntStateFact(huntDay),
    ...invitations.map(getInvitationFact),
    ...(liveData ? getLiveFacts(huntDay.id, liveData) : []),
    ...getPositionFacts(userId, huntDay, invitations, positions),
  ];
}

function getAlertFacts(userId: string, alert) {
  return [
    getAlertFact(alert.id),
    getAcknowledgementFact(alert.id, userId, alert.isAcknowledged),
    getResolutionFact(alert.id, alert.resolvedAt !== null),
    `alertDetails:${alert.id}=${alert.acknowledgementCount},${alert.position?.recordedAt}`,
  ];
}

/** Only an active member sees the other members. */
function getGroupFacts(userId: string, group, members) {
  return [
    group.name,
    `memberCount:${group.id}=${group.memberCount}`,
    ...members
      .filter((member) => group.status === "active" || member.userId === userId)
      .map(getMemberFact),
  ];
}

/** Reads through the queries of the screens. */
export function getPhoneFacts({ database, userId }: Session): string[] {
  return [
    ...getWallPosts(database).flatMap((post) =>
      getPostFacts(userId, post, getVisibleComments(database, post.id)),
    ),
    ...getTerritories(database).flatMap((territory) =>
      getTerritoryFacts(
        territory,
        getShares(database, territory.id),
        getFeatures(database, territory.id),
      ),
    ),
    ...getOwnHuntDays(database).flatMap((huntDay) =>
      getHuntFacts(
        userId,
        huntDay,
        getInvitations(database, huntDay.id),
        isParticipant(huntDay)
          ? {
              chatEntries: getChatEntries(database, huntDay.id),
              checkIns: getCheckIns(database, huntDay.id),
              positions: [
                ...getPositionsByUserId(database, huntDay.id).values(),
              ],
            }
          : null,
      ),
    ),
    ...getAlerts(database).flatMap((alert) => getAlertFacts(userId, alert)),
    ...getFriendships(database).map((row) => getFriendshipFact(userId, row)),
    ...getOwnGroups(database).flatMap((group) =>
      getGroupFacts(userId, group, getMemberRows(database, group.id)),
    ),
    ...getObservations(database).map(({ description }) => description),
  ].sort();
}

export function fetchServerData(
  server: FakeServer,
  userId: string,
  path: string,
) {
  const token = `token:${userId}`;
  server.accessTokens.set(token, userId);
  return server.handleRequest({
    method: "GET",
    path,
    token,
    query: { afterRevision: 0, limit: MAX_POST_COUNT, query: "" },
  }).data;
}

export function getServerFacts(server: FakeServer, userId: string): string[] {
  const fetchData = (path: string) => fetchServerData(server, userId, path);

  function fetchLiveData(huntDayId: string) {
    const { messages, reports, positions } = fetchData(
      `/hunt-days/${huntDayId}/history`,
    );
    const { checkIns } = fetchData(`/hunt-days/${huntDayId}/roster`);
    return messages
      ? { chatEntries: [...messages, ...reports], checkIns, positions }
      : null;
  }

  return [
    ...fetchData("/posts").posts.flatMap((post) =>
      getPostFacts(userId, post, fetchData(`/posts/${post.id}/comments`)),
    ),
    ...fetchData("/territories").flatMap(({ territory, shares }) =>
      getTerritoryFacts(
        territory,
        shares,
        fetchData(`/territories/${territory.id}/features`).features,
      ),
    ),
    ...fetchData("/hunt-days").flatMap((huntDay) =>
      getHuntFacts(
        userId,
        huntDay,
        fetchData(`/hunt-days/${huntDay.id}`).invitations,
        fetchLiveData(huntDay.id),
      ),
    ),
    ...fetchData("/alerts").flatMap(
      ({ sender, acknowledgedUserIds, ...alert }) =>
        getAlertFacts(userId, {
          ...alert,
          isAcknowledged: [sender.id, ...acknowledgedUserIds].includes(userId),
          acknowledgementCount: acknowledgedUserIds.length,
        }),
    ),
    ...fetchData("/friendships").map(({ requesterId, addresseeId, status }) =>
      getFriendshipFact(requesterId, {
        userId: addresseeId,
        state: status === "pending" ? "outgoing" : status,
      }),
    ),
    ...fetchData("/me/groups").flatMap((group) =>
      getGroupFacts(userId, group, fetchData(`/groups/${group.id}`).members),
    ),
    ...fetchData("/observations").map(({ description }) => description),
  ].sort();
}
