import { MAX_GROUPS_PER_USER } from "@/lib/validation/groups";
import { hasCompletedPull } from "@/services/database/queries/completedPulls";
import {
  findGroup,
  getGroupMembers,
  getOwnGroups,
} from "@/services/database/queries/groups";
import {
  approveMember,
  joinGroup,
  leaveGroup,
  removeMember,
  setMemberRole,
} from "@/services/operations/groupMembers";
import * as operations from "@/services/operations/groups";
import {
  createGroupPull,
  groupsPull,
} from "@/services/sync/features/groups/pulls";
import { createFeedPull } from "@/services/sync/features/posts/feedPulls";
import {
  addGroupMember,
  createGroup,
  requestMembership,
} from "@/test/support/api/groups";
import { dropWrites } from "@/test/support/interceptors";
import { discardFirstItem } from "@/test/support/outbox";
import {
  createServerUser,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";

const GROUP_VALUES = {
  name: "Diane du Jura",
  description: "",
  requiresApproval: true,
};

/** Returns an offline phone whose user is the admin of a group with one other member. */
async function createOfflineAdmin() {
  const phone = await createSignedInPhone();
  const otherUser = await createServerUser(phone.server, "Émile Favre");
  const { id: groupId } = await createGroup(phone.user);
  await addGroupMember(phone.user, groupId, otherUser);
  await phone.session.pulls.runPull(groupsPull);
  await phone.setConnected(false);
  return {
    phone,
    otherUser,
    groupId,
    member: { groupId, userId: otherUser.id },
  };
}

function getMemberNames(phone: Phone, groupId: string) {
  return getGroupMembers(phone.session.database, groupId, "active").map(
    (member) => member.displayName,
  );
}

test("members are available offline, in alphabetical order", async () => {
  const { phone, groupId } = await createOfflineAdmin();

  await phone.restartApp();

  expect(getMemberNames(phone, groupId)).toEqual([
    "Émile Favre",
    "Mathieu Roche",
  ]);
});

test("reconnection does not fetch unchanged members again", async () => {
  const { phone, groupId } = await createOfflineAdmin();

  await phone.setConnected(true);

  expect(phone.getRequests("GET", `/groups/${groupId}`)).toHaveLength(1);
});

test("reconnection fetches members that changed", async () => {
  const { phone, otherUser, groupId } = await createOfflineAdmin();
  await otherUser.api.delete(`/groups/${groupId}/members/${otherUser.id}`);

  await phone.setConnected(true);

  expect(getMemberNames(phone, groupId)).toEqual(["Mathieu Roche"]);
});

test("the members of an open group of more than 200 are not prefetched", async () => {
  const phone = await createSignedInPhone();
  const group = await createGroup(phone.user, { requiresApproval: false });
  phone.transport.interceptor = () => ({
    status: 200,
    data: [{ ...group, memberCount: 201 }],
  });

  await phone.session.pulls.runPull(groupsPull);

  expect(phone.getRequests("GET", `/groups/${group.id}`)).toEqual([]);
});

test("a group created and edited offline reaches the server", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  const groupId = operations.createGroup(phone.session, GROUP_VALUES);
  operations.updateGroup(phone.session, groupId, {
    ...GROUP_VALUES,
    name: "Diane 🐗",
  });

  await phone.setConnected(true);

  expect((await phone.user.api.get("/me/groups")).data).toMatchObject([
    { id: groupId, name: "Diane 🐗", role: "admin" },
  ]);
});

test("the feed of a group created offline counts as loaded", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);

  const groupId = operations.createGroup(phone.session, GROUP_VALUES);

  expect(
    hasCompletedPull(phone.session.database, createFeedPull({ groupId }).key),
  ).toBe(true);
});

test("an offline renaming keeps the approval that was turned on meanwhile", async () => {
  const phone = await createSignedInPhone();
  const { id } = await createGroup(phone.user, { requiresApproval: false });
  await phone.session.pulls.runPull(groupsPull);
  await phone.setConnected(false);
  await phone.user.api.patch(`/groups/${id}`, { requiresApproval: true });
  operations.updateGroup(phone.session, id, {
    ...GROUP_VALUES,
    requiresApproval: false,
  });

  await phone.setConnected(true);

  expect(findGroup(phone.session.database, id)).toMatchObject({
    name: GROUP_VALUES.name,
    requiresApproval: true,
  });
});

test("pulls keep a group whose creation is unsent", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = dropWrites;
  const groupId = operations.createGroup(phone.session, GROUP_VALUES);

  await phone.session.pulls.runPull(groupsPull);
  await phone.session.pulls.runPull(createGroupPull(groupId));

  expect(findGroup(phone.session.database, groupId).role).toBe("admin");
});

test("discarding a creation deletes the group", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  operations.createGroup(phone.session, GROUP_VALUES);

  discardFirstItem(phone.session);

  expect(getOwnGroups(phone.session.database)).toEqual([]);
});

test("creation is refused at the limit of groups", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  for (let groupCount = 0; groupCount < MAX_GROUPS_PER_USER; groupCount += 1) {
    operations.createGroup(phone.session, GROUP_VALUES);
  }

  expect(() => operations.createGroup(phone.session, GROUP_VALUES)).toThrow(
    expect.objectContaining({ code: "too_many_groups" }),
  );
});

test("a pull does not restore a group whose deletion is unsent", async () => {
  const { phone, groupId } = await createOfflineAdmin();
  phone.transport.interceptor = dropWrites;
  operations.deleteGroup(
    phone.session,
    findGroup(phone.session.database, groupId),
  );

  await phone.setConnected(true);

  expect(getOwnGroups(phone.session.database)).toEqual([]);
});

test("an offline join becomes a request if the group has turned approval on", async () => {
  const { phone, otherUser } = await createOfflineAdmin();
  const group = await createGroup(otherUser, { requiresApproval: false });
  joinGroup(phone.session, group);
  await otherUser.api.patch(`/groups/${group.id}`, { requiresApproval: true });

  await phone.setConnected(true);

  expect(findGroup(phone.session.database, group.id).status).toBe("requested");
});

test("an offline approval counts the new member at once", async () => {
  const { phone, groupId } = await createOfflineAdmin();
  const requester = await createServerUser(phone.server);
  await requestMembership(requester, groupId);
  await phone.setConnected(true);
  await phone.setConnected(false);

  approveMember(phone.session, { groupId, userId: requester.id });

  expect(findGroup(phone.session.database, groupId).memberCount).toBe(3);
});

test("the last admin cannot leave", async () => {
  const { phone, groupId } = await createOfflineAdmin();

  expect(() => leaveGroup(phone.session, groupId)).toThrow(
    expect.objectContaining({ code: "last_group_admin" }),
  );
});

test("an admin promotes a member and leaves while offline", async () => {
  const { phone, otherUser, groupId, member } = await createOfflineAdmin();
  setMemberRole(phone.session, member, "admin");
  leaveGroup(phone.session, groupId);

  await phone.setConnected(true);

  expect(
    (await otherUser.api.get(`/groups/${groupId}`)).data.members,
  ).toMatchObject([{ userId: otherUser.id, role: "admin" }]);
});

test("a pull does not restore a member whose removal is unsent", async () => {
  const { phone, groupId, member } = await createOfflineAdmin();
  phone.transport.interceptor = dropWrites;
  removeMember(phone.session, member);

  await phone.setConnected(true);

  expect(getMemberNames(phone, groupId)).toEqual(["Mathieu Roche"]);
});

test("discarding a removal restores the member on the next pull", async () => {
  const { phone, groupId, member } = await createOfflineAdmin();
  removeMember(phone.session, member);
  discardFirstItem(phone.session);

  await phone.setConnected(true);

  expect(getMemberNames(phone, groupId)).toContain("Émile Favre");
});

test("removal from a group deletes its members from the phone", async () => {
  const { phone, otherUser, groupId } = await createOfflineAdmin();
  await phone.user.api.patch(`/groups/${groupId}/members/${otherUser.id}`, {
    role: "admin",
  });
  await otherUser.api.delete(`/groups/${groupId}/members/${phone.user.id}`);

  await phone.setConnected(true);

  expect(getMemberNames(phone, groupId)).toEqual([]);
});

test("a pull stores no member of a group that the user is leaving", async () => {
  const { phone, groupId, member } = await createOfflineAdmin();
  setMemberRole(phone.session, member, "admin");
  await phone.setConnected(true);
  phone.transport.interceptor = dropWrites;
  leaveGroup(phone.session, groupId);

  await phone.session.pulls.runPull(groupsPull);

  expect(getMemberNames(phone, groupId)).toEqual([]);
});
