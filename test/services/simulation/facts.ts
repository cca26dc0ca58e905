/**
 * A fact is "<subject>=<value>", which makes the phones and the server comparable.
 * Each text that a simulated user types is a fact, so a row that is stored under two ids gives its fact twice.
 */
import {
  getAlertChangeKey,
  getAlertKey,
} from "@/services/database/queries/emergencyAlerts";
import { getMemberKey } from "@/services/database/queries/groupMembers";
import { getInvitationKey } from "@/services/database/queries/invitations";
import { rosterTables } from "@/services/database/queries/rosterTables";
import { getShareKey } from "@/services/sync/features/territories/keys";

export const INITIAL_VALUE = "created";
export const SHARED_HUNT_ID = "hunt";

export interface Write {
  entityKey: string;
  subject: string;
  /** Null for a deletion. */
  fact: string | null;
  /** The result instead of `fact`, if the write crosses one of another user. */
  crossedFact?: string;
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

/** The same fact for both users. Its value is "accepted", or the id of the requester. */
export function getFriendshipFact(ownId: string, { userId, state }) {
  const value = { outgoing: ownId, incoming: userId }[state] ?? state;
  return `friendship:${[ownId, userId].sort()}=${value}`;
}

export function getMemberFact(member) {
  return `${getMemberKey(member)}=${member.status}`;
}

export function getCheckInFact(checkIn) {
  return `${rosterTables.checkIns.getEntityKey(checkIn)}=${checkIn.standId}`;
}

export function getAlertFact(alertId: string) {
  return `${getAlertKey(alertId)}=${INITIAL_VALUE}`;
}

export function getAcknowledgementFact(
  alertId: string,
  userId: string,
  isAcknowledged: boolean,
) {
  return `${getAlertChangeKey(alertId, "acknowledgement")}:${userId}=${isAcknowledged}`;
}

export function getResolutionFact(alertId: string, isResolved: boolean) {
  return `${getAlertChangeKey(alertId, "resolution")}=${isResolved}`;
}
