import {
  postLink,
  postShare,
  sendLinkDeletion,
  sendShareDeletion,
} from "@/services/api/territories";
import type { ApiSchemas } from "@/services/api/types";
import { storeLink } from "@/services/database/queries/territoryLinks";
import { deleteShareRow } from "@/services/database/queries/territoryShares";
import type { ShareRole } from "@/services/database/schema/territories";
import type { OutboxHandler } from "@/services/sync/types";

interface SharePayload {
  territoryId: string;
  recipientId: string;
  isGroup: boolean;
  /** null revokes the share. */
  role: ShareRole | null;
}

interface LinkPayload {
  territoryId: string;
  /** null revokes the link. */
  link: ApiSchemas["TerritoryLinkCreation"] | null;
}

export const saveShareHandler: OutboxHandler<SharePayload> = {
  kind: "saveTerritoryShare",
  queue: "default",
  labelKey: "territories.outbox.saveShare",
  sendPayload({ api }, { territoryId, recipientId, isGroup, role }) {
    const recipient = isGroup
      ? { groupId: recipientId }
      : { userId: recipientId };
    return role
      ? postShare(api, territoryId, { ...recipient, role })
      : sendShareDeletion(api, territoryId, recipientId);
  },
  revertWrite: ({ database }, share) => deleteShareRow(database, share),
};

export const saveLinkHandler: OutboxHandler<LinkPayload> = {
  kind: "saveTerritoryLink",
  queue: "default",
  labelKey: "territories.outbox.saveLink",
  sendPayload: ({ api }, { territoryId, link }) =>
    link
      ? postLink(api, territoryId, link)
      : sendLinkDeletion(api, territoryId),
  revertWrite: ({ database }, { territoryId }) =>
    storeLink(database, territoryId, null),
};
