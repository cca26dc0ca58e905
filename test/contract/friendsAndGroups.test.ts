import { randomUUID } from "node:crypto";

import { blockUser, requestFriendship } from "@/test/support/api/friends";
import {
  addGroupMember,
  createGroup,
  requestMembership,
} from "@/test/support/api/groups";

import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("crossed requests become one friendship", async () => {
    const [requester, addressee] = [await createUser(), await createUser()];
    await requestFriendship(requester, addressee);
    await requestFriendship(addressee, requester);

    expect((await addressee.api.get("/friendships")).data).toEqual([
      {
        id: expect.any(String),
        requesterId: requester.id,
        addresseeId: addressee.id,
        requester: expect.objectContaining({ id: requester.id }),
        addressee: expect.objectContaining({ id: addressee.id }),
        status: "accepted",
        createdAt: expect.any(String),
      },
    ]);
  });

  test("a request across a block gets user_not_found", async () => {
    const [blocker, blocked] = [await createUser(), await createUser()];
    await blockUser(blocker, blocked);

    expect(await requestFriendship(blocked, blocker)).toMatchObject({
      status: 404,
      data: { code: "user_not_found" },
    });
  });

  test("GET /me/groups lists a requested group", async () => {
    const [admin, user] = [await createUser(), await createUser()];
    const group = await createGroup(admin);
    await requestMembership(user, group.id);

    expect((await user.api.get("/me/groups")).data).toEqual([
      {
        id: group.id,
        name: "ACCA du Val",
        description: null,
        requiresApproval: true,
        ownerId: null,
        createdAt: expect.any(String),
        memberCount: 1,
        memberRevision: 1,
        territoryShareCount: 0,
        role: "member",
        status: "requested",
      },
    ]);
  });

  test("an approved member sees the members", async () => {
    const [admin, user] = [await createUser(), await createUser()];
    const { id: groupId } = await createGroup(admin);
    await addGroupMember(admin, groupId, user);

    const { members } = (await user.api.get(`/groups/${groupId}`)).data;

    // The server's order is undefined.
    members.sort((first, second) => first.role.localeCompare(second.role));
    expect(members).toMatchObject([
      { groupId, userId: admin.id, user: { id: admin.id }, role: "admin" },
      { groupId, userId: user.id, status: "active", role: "member" },
    ]);
  });

  test("a replay does not restore a declined friend request", async () => {
    const [requester, addressee] = [await createUser(), await createUser()];
    const { id } = (await requestFriendship(requester, addressee)).data;
    await addressee.api.delete(`/users/${requester.id}/friendship`);

    await requester.api.post("/friendships", { id, addresseeId: addressee.id });

    expect((await addressee.api.get("/friendships")).data).toEqual([]);
  });

  test("a requester cannot accept their own request", async () => {
    const [requester, addressee] = [await createUser(), await createUser()];
    await requestFriendship(requester, addressee);

    const response = await requester.api.post(
      `/users/${addressee.id}/friendship/accept`,
    );

    expect(response.data.code).toBe("friend_request_not_found");
  });

  test("a replay does not restore a deleted group", async () => {
    const admin = await createUser();
    const { id } = await createGroup(admin);
    await admin.api.delete(`/groups/${id}`);

    expect(await createGroup(admin, { id })).toMatchObject({
      code: "group_not_found",
    });
  });

  test("a replay does not restore a declined request to join", async () => {
    const [admin, user] = [await createUser(), await createUser()];
    const { id } = await createGroup(admin);
    const request = { id: randomUUID() };
    await user.api.post(`/groups/${id}/join`, request);
    await admin.api.delete(`/groups/${id}/members/${user.id}`);

    expect(await user.api.post(`/groups/${id}/join`, request)).toMatchObject({
      status: 200,
      data: { status: null },
    });
  });

  test("a member who joins again stays active", async () => {
    const [admin, user] = [await createUser(), await createUser()];
    const { id } = await createGroup(admin);
    await addGroupMember(admin, id, user);

    expect((await requestMembership(user, id)).data.status).toBe("active");
  });

  test("approving a user without a request gets group_member_not_found", async () => {
    const admin = await createUser();
    const { id } = await createGroup(admin);

    const response = await admin.api.post(
      `/groups/${id}/members/${randomUUID()}/approve`,
    );

    expect(response.data.code).toBe("group_member_not_found");
  });

  test.each([
    ["a missing group", ""],
    ["a missing group's member", `/members/${randomUUID()}`],
  ])("deleting %s succeeds", async (_name, subpath) => {
    const { api } = await createUser();

    expect((await api.delete(`/groups/${randomUUID()}${subpath}`)).status).toBe(
      204,
    );
  });
});
