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

    expect(
      (await user.api.get(`/groups/${groupId}`)).data.members,
    ).toMatchObject([
      { groupId, userId: admin.id, user: { id: admin.id }, role: "admin" },
      { groupId, userId: user.id, status: "active", role: "member" },
    ]);
  });
});
