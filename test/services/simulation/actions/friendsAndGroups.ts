import {
  findFriendshipState,
  getFriendshipKey,
} from "@/services/database/queries/friendships";
import {
  getMemberKey,
  getMemberRows,
} from "@/services/database/queries/groupMembers";
import {
  findGroup,
  getGroupKey,
  getOwnGroups,
} from "@/services/database/queries/groups";
import * as friends from "@/services/operations/friends";
import * as members from "@/services/operations/groupMembers";
import * as groups from "@/services/operations/groups";
import type { Session } from "@/services/session";
import {
  getFriendshipFact,
  getMemberFact,
} from "@/test/services/simulation/facts";
import { fetchServerData } from "@/test/services/simulation/views";

import {
  type Action,
  createRowAction,
  describeDeletion,
  describeWrite,
} from "./action";

function buildGroupValues(name: string) {
  return { name, description: "", requiresApproval: true };
}

function getAdministeredGroups({ database }: Session) {
  return getOwnGroups(database).filter(({ role }) => role === "admin");
}

function getJoinedGroups({ database }: Session) {
  return getOwnGroups(database).filter(({ role }) => role === "member");
}

function getAdministeredMembers(session: Session) {
  return getAdministeredGroups(session)
    .flatMap(({ id }) => getMemberRows(session.database, id))
    .filter(({ role }) => role === "member");
}

function getMembershipRequests(session: Session) {
  return getAdministeredMembers(session).filter(
    ({ status }) => status === "requested",
  );
}

export const changeFriendship: Action = ({ session, otherUser, pickOne }) => {
  const entityKey = getFriendshipKey(otherUser.id);
  const getFact = (state: string) =>
    getFriendshipFact(session.userId, { userId: otherUser.id, state });
  const state = findFriendshipState(session.database, otherUser.id);
  if (!state) {
    friends.sendFriendRequest(session, otherUser);
    const [write] = describeWrite(entityKey, getFact("outgoing"));
    return [{ ...write, crossedFact: getFact("accepted") }];
  }
  if (state === "incoming" && pickOne([true, true, false])) {
    friends.acceptFriendRequest(session, otherUser);
    return describeWrite(entityKey, getFact("accepted"));
  }
  friends.removeFriendship(session, otherUser);
  return describeDeletion(entityKey, getFact(state));
};

export const createGroup: Action = ({ session, createFact }) => {
  const name = createFact("group");
  const groupId = groups.createGroup(session, buildGroupValues(name));
  return describeWrite(getGroupKey(groupId), name);
};

export const renameGroup = createRowAction(
  getAdministeredGroups,
  (group, { session, changeFact }) => {
    const name = changeFact(group.name);
    groups.updateGroup(session, group.id, buildGroupValues(name));
    return describeWrite(getGroupKey(group.id), name);
  },
);

export const deleteGroup = createRowAction(
  getAdministeredGroups,
  (group, { session }) => {
    groups.deleteGroup(session, group);
    return describeDeletion(getGroupKey(group.id), group.name);
  },
);

export const joinGroup: Action = ({ phone, session, pickOne }) => {
  const { database, userId } = session;
  const group = pickOne(
    fetchServerData(phone.server, userId, "/groups").filter(
      ({ id }) => !findGroup(database, id)?.status,
    ),
  );
  if (!group) {
    return [];
  }
  const member = { groupId: group.id, userId, status: "requested" };
  members.joinGroup(session, group);
  const [write] = describeWrite(
    getMemberKey(member),
    getMemberFact(member),
    group.name,
  );
  return [
    { ...write, crossedFact: getMemberFact({ ...member, status: "active" }) },
  ];
};

export const leaveGroup = createRowAction(
  getJoinedGroups,
  ({ id: groupId, status }, { session }) => {
    const member = { groupId, userId: session.userId, status };
    members.leaveGroup(session, groupId);
    return describeDeletion(getMemberKey(member), getMemberFact(member));
  },
);

export const approveMember = createRowAction(
  getMembershipRequests,
  ({ groupId, userId }, { session }) => {
    members.approveMember(session, { groupId, userId });
    return describeWrite(
      getMemberKey({ groupId, userId }),
      getMemberFact({ groupId, userId, status: "active" }),
      findGroup(session.database, groupId).name,
    );
  },
);

export const removeMember = createRowAction(
  getAdministeredMembers,
  (member, { session }) => {
    members.removeMember(session, member);
    return describeDeletion(getMemberKey(member), getMemberFact(member));
  },
);
