import {
  deleteBlock,
  deleteFriendship,
  fetchBlockedUsers,
  fetchFriendships,
  fetchHunter,
  postFriendAcceptance,
  postFriendRequest,
  putBlock,
} from "@/services/api/friends";
import type { ApiSchemas } from "@/services/api/types";
import {
  deleteBlockRow,
  getBlockedUsers,
  getBlockKey,
  isUserBlocked,
  storeBlock,
} from "@/services/database/queries/blocks";
import {
  deleteFriendshipRow,
  getFriendshipKey,
  getFriendships,
  storeFriendships,
} from "@/services/database/queries/friendships";
import { getEntityItems } from "@/services/database/queries/outboxItems";
import { storeUsers } from "@/services/database/queries/users";
import type { Friendship } from "@/services/database/schema/friends";
import { pullAfterAccessChange } from "@/services/sync/pullAfterAccessChange";
import type { FeatureSync, OutboxHandler, Pull } from "@/services/sync/types";

interface HunterPayload {
  userId: string;
}

export const sendFriendRequestHandler: OutboxHandler<
  ApiSchemas["FriendRequest"]
> = {
  kind: "sendFriendRequest",
  queue: "default",
  labelKey: "friends.outbox.sendRequest",
  sendPayload: ({ api }, request) => postFriendRequest(api, request),
  onConfirmed: pullAfterAccessChange,
  revertWrite: ({ database }, { addresseeId }) =>
    deleteFriendshipRow(database, addresseeId),
};

export const acceptFriendRequestHandler: OutboxHandler<HunterPayload> = {
  kind: "acceptFriendRequest",
  queue: "default",
  labelKey: "friends.outbox.acceptRequest",
  sendPayload: ({ api }, { userId }) => postFriendAcceptance(api, userId),
  onConfirmed: pullAfterAccessChange,
};

export const removeFriendshipHandler: OutboxHandler<HunterPayload> = {
  kind: "removeFriendship",
  queue: "default",
  labelKey: "friends.outbox.removeFriendship",
  sendPayload: ({ api }, { userId }) => deleteFriendship(api, userId),
  onConfirmed: pullAfterAccessChange,
};

export const blockHunterHandler: OutboxHandler<HunterPayload> = {
  kind: "blockHunter",
  queue: "default",
  labelKey: "friends.outbox.block",
  sendPayload: ({ api }, { userId }) => putBlock(api, userId),
  onConfirmed: pullAfterAccessChange,
  revertWrite: ({ database }, { userId }) => deleteBlockRow(database, userId),
};

export const unblockHunterHandler: OutboxHandler<HunterPayload> = {
  kind: "unblockHunter",
  queue: "default",
  labelKey: "friends.outbox.unblock",
  sendPayload: ({ api }, { userId }) => deleteBlock(api, userId),
  onConfirmed: pullAfterAccessChange,
};

function convertFriendship(
  { requesterId, addresseeId, status }: ApiSchemas["Friendship"],
  ownId: string,
): Friendship {
  const isRequester = requesterId === ownId;
  const requestState = isRequester ? "outgoing" : "incoming";
  return {
    userId: isRequester ? addresseeId : requesterId,
    state: status === "accepted" ? status : requestState,
  };
}

export const friendshipsPull: Pull<ApiSchemas["Friendship"][]> = {
  key: "friendships",
  topic: "friends",
  fetchData: ({ api }) => fetchFriendships(api),
  storeData({ database, userId: ownId }, friendships, guard) {
    // An unsent block has already deleted its friendship on this phone.
    const canChange = ({ userId }: Friendship): boolean =>
      guard.canOverwrite(getFriendshipKey(userId)) &&
      guard.canOverwrite(getBlockKey(userId));
    const rows = friendships.map((friendship) =>
      convertFriendship(friendship, ownId),
    );
    const receivedIds = new Set(rows.map((row) => row.userId));

    storeUsers(
      database,
      friendships.flatMap(({ requester, addressee }) => [requester, addressee]),
    );
    storeFriendships(database, rows.filter(canChange));
    getFriendships(database)
      .filter((row) => !receivedIds.has(row.userId) && canChange(row))
      .forEach((row) => deleteFriendshipRow(database, row.userId));
  },
};

export const blocksPull: Pull<ApiSchemas["UserSummary"][]> = {
  key: "blocks",
  fetchData: ({ api }) => fetchBlockedUsers(api),
  storeData({ database }, blockedUsers, guard) {
    const canChange = (userId: string): boolean =>
      guard.canOverwrite(getBlockKey(userId));
    const receivedIds = blockedUsers.map((user) => user.id);

    storeUsers(database, blockedUsers);
    receivedIds
      .filter(canChange)
      .forEach((userId) => storeBlock(database, userId));
    getBlockedUsers(database)
      .filter(({ id }) => !receivedIds.includes(id) && canChange(id))
      .forEach(({ id }) => deleteBlockRow(database, id));
  },
};

export function createHunterPull(
  userId: string,
): Pull<ApiSchemas["UserSummary"][]> {
  return {
    key: `hunter:${userId}`,
    async fetchData({ api, database }) {
      // The server answers 404 while the user's own block stands, which is until their unblock has been sent.
      const isBlocked =
        isUserBlocked(database, userId) ||
        getEntityItems(database, getBlockKey(userId)).length > 0;
      return isBlocked ? [] : [await fetchHunter(api, userId)];
    },
    storeData: ({ database }, hunters) => storeUsers(database, hunters),
  };
}

export const friendsSync: FeatureSync = {
  handlers: [
    sendFriendRequestHandler,
    acceptFriendRequestHandler,
    removeFriendshipHandler,
    blockHunterHandler,
    unblockHunterHandler,
  ],
  pulls: [friendshipsPull, blocksPull],
};
