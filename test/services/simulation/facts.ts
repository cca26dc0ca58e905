/**
 * A fact is "<subject>=<value>", which makes the phones and the server comparable.
 * Each text that a simulated user types is a fact, so a row that is stored under two ids gives its fact twice.
 */
import { isParticipant } from "@/lib/huntTiming";
import type { Database } from "@/services/database/database";
import { getChatEntries } from "@/services/database/queries/chatEntries";
import { getVisibleComments } from "@/services/database/queries/comments";
import { getFeatures } from "@/services/database/queries/features";
import { getFeedKey, getFeedPosts } from "@/services/database/queries/feeds";
import { getOwnHuntDays } from "@/services/database/queries/huntDays";
import {
  getInvitationKey,
  getInvitations,
} from "@/services/database/queries/invitations";
import { getObservations } from "@/services/database/queries/observations";
import { getTerritories } from "@/services/database/queries/territories";
import { getShares } from "@/services/database/queries/territoryShares";
import type { Session } from "@/services/session";
import { getShareKey } from "@/services/sync/features/territories/keys";
import type { FakeServer } from "@/test/fakeServer/fakeServer";

export const WALL = { filter: "all" } as const;
export const INITIAL_VALUE = "created";
const MAX_POST_COUNT = 100;

export interface Write {
  entityKey: string;
  subject: string;
  /** Null for a deletion. */
  fact: string | null;
  /** The subject whose deletion also removes this one. */
  parentSubject?: string;
  isDiscarded?: boolean;
}

export function getSubject(fact: string) {
  return fact.split("=")[0];
}

export function getSubjectFacts(facts: string[], subject: string) {
  return facts.filter((fact) => getSubject(fact) === subject);
}

export function getLikeFact(postId: string, userId: string, isLiked: boolean) {
  return `like:${postId}:${userId}=${isLiked}`;
}

export function getShareFact(share) {
  return `${getShareKey(share)}=${share.role}`;
}

export function getInvitationFact(invitation) {
  return `${getInvitationKey(invitation)}=${invitation.status}`;
}

export function getHuntStateFact({ id, state }) {
  return `state:${id}=${state}`;
}

export function getChatAccessFact(huntDayId: string) {
  return `chat:${huntDayId}=readable`;
}

export function getChatEntryFact(entry): string {
  return entry.text ?? entry.note;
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

/** `chatEntries` is null for a user who is not a participant. */
function getHuntFacts(huntDay, invitations, chatEntries) {
  return [
    huntDay.title,
    getHuntStateFact(huntDay),
    ...invitations.map(getInvitationFact),
    ...(chatEntries
      ? [getChatAccessFact(huntDay.id), ...chatEntries.map(getChatEntryFact)]
      : []),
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
        huntDay,
        getInvitations(database, huntDay.id),
        isParticipant(huntDay) ? getChatEntries(database, huntDay.id) : null,
      ),
    ),
    ...getObservations(database).map(({ description }) => description),
  ].sort();
}

/** Reads what the API shows to `userId`. */
export function getServerFacts(server: FakeServer, userId: string): string[] {
  const token = `token:${userId}`;
  server.accessTokens.set(token, userId);
  const fetchData = (path: string) =>
    server.handleRequest({
      method: "GET",
      path,
      token,
      query: { afterRevision: 0, limit: MAX_POST_COUNT },
    }).data;

  function fetchChatEntries(huntDayId: string) {
    const { messages, reports } = fetchData(`/hunt-days/${huntDayId}/history`);
    return messages ? [...messages, ...reports] : null;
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
        huntDay,
        fetchData(`/hunt-days/${huntDay.id}`).invitations,
        fetchChatEntries(huntDay.id),
      ),
    ),
    ...fetchData("/observations").map(({ description }) => description),
  ].sort();
}
