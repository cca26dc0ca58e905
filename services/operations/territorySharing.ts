import { MAX_SHARE_COUNT } from "@/lib/territories";
import { DAY_MS } from "@/lib/time";
import { CodedError } from "@/services/api/errors";
import { postLinkRedemption } from "@/services/api/territories";
import { storeLink } from "@/services/database/queries/territoryLinks";
import {
  deleteShareRow,
  getRecipientName,
  getShares,
  type ShareWithUser,
  storeShares,
} from "@/services/database/queries/territoryShares";
import { storeUsers } from "@/services/database/queries/users";
import type { User } from "@/services/database/schema/accounts";
import type {
  ShareRole,
  Territory,
  TerritoryLink,
} from "@/services/database/schema/territories";
import type { Session } from "@/services/session";
import {
  getLinkKey,
  getShareKey,
  getTerritoryKey,
} from "@/services/sync/features/territories/keys";
import { territoriesPull } from "@/services/sync/features/territories/pull";
import {
  saveLinkHandler,
  saveShareHandler,
} from "@/services/sync/features/territories/sharingHandlers";
import { enqueueWrite } from "@/services/sync/outbox";

const LINK_LIFETIME_MS = 7 * DAY_MS;

function enqueueShare(
  session: Session,
  share: ShareWithUser,
  role: ShareRole | null,
): void {
  const { territoryId, recipientId, groupName } = share;
  const isGroup = groupName !== null;
  enqueueWrite(session, saveShareHandler, {
    entityKey: getShareKey(share),
    parentKeys: [getTerritoryKey(territoryId)],
    payload: { territoryId, recipientId, isGroup, role },
    summary: getRecipientName(share),
  });
}

/** Creates `shares` of one territory, or changes their role. */
function saveShares(
  session: Session,
  territoryId: string,
  shares: ShareWithUser[],
): void {
  const { database } = session;
  database.runTransaction(() => {
    storeUsers(
      database,
      shares.flatMap(({ user }) => user ?? []),
    );
    storeShares(database, shares);
    if (getShares(database, territoryId).length > MAX_SHARE_COUNT) {
      throw new CodedError(
        "too_many_shares",
        `A territory has at most ${MAX_SHARE_COUNT} shares`,
      );
    }
    shares.forEach((share) => enqueueShare(session, share, share.role));
  });
}

/** A new share grants the viewer role. */
export function shareWithUsers(
  session: Session,
  territoryId: string,
  users: User[],
): void {
  saveShares(
    session,
    territoryId,
    users.map((user) => ({
      territoryId,
      recipientId: user.id,
      user,
      groupName: null,
      role: "viewer",
      isActive: true,
    })),
  );
}

export function shareWithGroup(
  session: Session,
  territoryId: string,
  group: { id: string; name: string },
): void {
  if (
    getShares(session.database, territoryId).some(
      ({ recipientId }) => recipientId === group.id,
    )
  ) {
    throw new CodedError(
      "share_exists",
      `groupId=${group.id} already has a share of territoryId=${territoryId}`,
    );
  }
  saveShares(session, territoryId, [
    {
      territoryId,
      recipientId: group.id,
      user: null,
      groupName: group.name,
      role: "viewer",
      isActive: true,
    },
  ]);
}

export function changeShareRole(
  session: Session,
  share: ShareWithUser,
  role: ShareRole,
): void {
  saveShares(session, share.territoryId, [{ ...share, role }]);
}

export function revokeShare(session: Session, share: ShareWithUser): void {
  session.database.runTransaction(() => {
    deleteShareRow(session.database, share);
    enqueueShare(session, share, null);
  });
}

export function createLink(
  session: Session,
  { id: territoryId, name }: Territory,
): TerritoryLink {
  const { database, adapters, clock } = session;
  const id = adapters.idGenerator.createId();
  const createdAt = clock.getTimestamp();
  const expiresAt = new Date(
    Date.parse(createdAt) + LINK_LIFETIME_MS,
  ).toISOString();
  const link = { id, territoryId, expiresAt };

  database.runTransaction(() => {
    storeLink(database, territoryId, link);
    enqueueWrite(session, saveLinkHandler, {
      entityKey: getLinkKey(territoryId),
      parentKeys: [getTerritoryKey(territoryId)],
      payload: { territoryId, link: { id, createdAt } },
      summary: name,
    });
  });
  return link;
}

export function revokeLink(
  session: Session,
  { id: territoryId, name }: Territory,
): void {
  session.database.runTransaction(() => {
    storeLink(session.database, territoryId, null);
    enqueueWrite(session, saveLinkHandler, {
      entityKey: getLinkKey(territoryId),
      parentKeys: [getTerritoryKey(territoryId)],
      payload: { territoryId, link: null },
      summary: name,
    });
  });
}

/** Needs a connection. Returns the id of the link's territory, after one attempt to pull it. */
export async function redeemLink(
  { api, pulls }: Session,
  linkId: string,
): Promise<string> {
  const { id } = await postLinkRedemption(api, linkId);
  await pulls.runPull(territoriesPull);
  return id;
}
