import { randomUUID } from "node:crypto";

import { createGroup } from "@/test/support/api/groups";
import {
  answerInvitation,
  createHuntDay,
  createLiveHunt,
  endHunt,
} from "@/test/support/api/hunts";

import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("afterId continues the community events, by start time and then id", async () => {
    const organiser = await createUser();
    const { id: groupId } = await createGroup(organiser);
    const [lowId, middleId, highId] = [
      randomUUID(),
      randomUUID(),
      randomUUID(),
    ].sort();
    const [startsFrom, laterTime, startsBefore] = [1, 2, 3].map(
      (day) => `2040-01-0${day}T08:00:00.000Z`,
    );
    for (const [id, startsAt] of [
      [lowId, laterTime],
      [middleId, startsFrom],
      [highId, startsFrom],
    ]) {
      await createHuntDay(organiser, {
        id,
        startsAt,
        groupId,
        isCommunityEvent: true,
      });
    }

    const { data } = await organiser.api.get("/community-events", {
      params: { startsFrom, afterId: middleId, startsBefore },
    });

    expect(data).toMatchObject([{ id: highId }, { id: lowId }]);
  });

  test("limit caps a page of community events", async () => {
    const organiser = await createUser();
    const { id: groupId } = await createGroup(organiser);
    await createHuntDay(organiser, { groupId, isCommunityEvent: true });
    await createHuntDay(organiser, { groupId, isCommunityEvent: true });

    const { data } = await organiser.api.get("/community-events", {
      params: {
        startsFrom: "2020-01-01T00:00:00.000Z",
        startsBefore: "2100-01-01T00:00:00.000Z",
        limit: 1,
      },
    });

    expect(data).toHaveLength(1);
  });

  test("GET /hunt-days lists an invitee's hunt day with its fields", async () => {
    const [organiser, invitee] = [await createUser(), await createUser()];
    const { id, startsAt, endsAt } = await createHuntDay(organiser, {
      inviteeIds: [invitee.id],
    });

    expect((await invitee.api.get("/hunt-days")).data).toEqual([
      {
        id,
        startsAt,
        endsAt,
        title: "Battue du Grand Bois",
        timeZone: "Europe/Paris",
        organiserId: organiser.id,
        organiser: expect.objectContaining({ id: organiser.id }),
        territoryId: null,
        territoryName: null,
        groupId: null,
        groupName: null,
        notes: null,
        isCommunityEvent: false,
        state: "scheduled",
        liveStartedAt: null,
        liveEndedAt: null,
        revision: 0,
      },
    ]);
  });

  test("a replayed answer does not undo a later one", async () => {
    const invitee = await createUser();
    const { id: huntDayId } = await createHuntDay(await createUser(), {
      inviteeIds: [invitee.id],
    });
    const acceptance = {
      id: randomUUID(),
      huntDayId,
      userId: invitee.id,
      status: "accepted",
    };
    await invitee.api.post("/invitations", acceptance);
    await answerInvitation(invitee, huntDayId, "declined");

    await invitee.api.post("/invitations", acceptance);

    expect(
      (await invitee.api.get(`/invitations?huntDayIds=${huntDayId}`)).data,
    ).toEqual({
      invitations: [{ huntDayId, userId: invitee.id, status: "declined" }],
      users: [expect.objectContaining({ id: invitee.id })],
    });
  });

  test("a start and an end each increment the revision", async () => {
    const organiser = await createUser();
    const { id } = await createLiveHunt(organiser);

    expect(await endHunt(organiser, id)).toMatchObject({
      state: "ended",
      revision: 2,
    });
  });

  test("a stranger gets 404 for a hunt day", async () => {
    const { id } = await createHuntDay(await createUser());
    const stranger = await createUser();

    expect(await stranger.api.get(`/hunt-days/${id}`)).toMatchObject({
      status: 404,
      data: { code: "hunt_day_not_found" },
    });
  });
});
