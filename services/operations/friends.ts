import { CodedError } from "@/services/api/errors";
import {
  deleteBlockRow,
  getBlockKey,
  storeBlock,
} from "@/services/database/queries/blocks";
import {
  deleteFriendshipRow,
  getFriendshipKey,
  getFriendships,
  storeFriendships,
} from "@/services/database/queries/friendships";
import { storeUsers } from "@/services/database/queries/users";
import type { User } from "@/services/database/schema/accounts";
import type { Session } from "@/services/session";
import {
  acceptFriendRequestHandler,
  blockHunterHandler,
  removeFriendshipHandler,
  sendFriendRequestHandler,
  unblockHunterHandler,
} from "@/services/sync/features/friends";
import { enqueueWrite } from "@/services/sync/outbox";

const MAX_FRIENDSHIP_COUNT = 1000;

export function sendFriendRequest(session: Session, hunter: User): void {
  const { database, adapters } = session;
  if (getFriendships(database).length >= MAX_FRIENDSHIP_COUNT) {
    throw new CodedError(
      "too_many_friends",
      `The user has ${MAX_FRIENDSHIP_COUNT} friendships and requests`,
    );
  }
  database.runTransaction(() => {
    storeUsers(database, [hunter]);
    storeFriendships(database, [{ userId: hunter.id, state: "outgoing" }]);
    enqueueWrite(session, sendFriendRequestHandler, {
      entityKey: getFriendshipKey(hunter.id),
      payload: {
        id: adapters.idGenerator.createId(),
        addresseeId: hunter.id,
      },
      summary: hunter.displayName,
    });
  });
}

export function acceptFriendRequest(session: Session, hunter: User): void {
  const { database } = session;
  database.runTransaction(() => {
    storeFriendships(database, [{ userId: hunter.id, state: "accepted" }]);
    enqueueWrite(session, acceptFriendRequestHandler, {
      entityKey: getFriendshipKey(hunter.id),
      payload: { userId: hunter.id },
      summary: hunter.displayName,
    });
  });
}

/** Cancels or declines a request, or ends a friendship. */
export function removeFriendship(session: Session, hunter: User): void {
  const { database } = session;
  database.runTransaction(() => {
    deleteFriendshipRow(database, hunter.id);
    enqueueWrite(session, removeFriendshipHandler, {
      entityKey: getFriendshipKey(hunter.id),
      payload: { userId: hunter.id },
      summary: hunter.displayName,
    });
  });
}

export function blockHunter(session: Session, hunter: User): void {
  const { database } = session;
  database.runTransaction(() => {
    storeBlock(database, hunter.id);
    deleteFriendshipRow(database, hunter.id);
    enqueueWrite(session, blockHunterHandler, {
      entityKey: getBlockKey(hunter.id),
      payload: { userId: hunter.id },
      summary: hunter.displayName,
    });
  });
}

export function unblockHunter(session: Session, hunter: User): void {
  const { database } = session;
  database.runTransaction(() => {
    deleteBlockRow(database, hunter.id);
    enqueueWrite(session, unblockHunterHandler, {
      entityKey: getBlockKey(hunter.id),
      payload: { userId: hunter.id },
      summary: hunter.displayName,
    });
  });
}
