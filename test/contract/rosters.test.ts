import { randomUUID } from "node:crypto";

import { HOUR_MS } from "@/lib/time";
import { createAcceptedHuntDay } from "@/test/support/api/hunts";
import * as rosterApi from "@/test/support/api/roster";

import { BACKENDS } from "./support/backends";

const DRIVE = { id: randomUUID(), name: "La Combe" };
const STAND = { id: randomUUID(), name: "Carrefour", standNumber: 3 };

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("GET /hunt-days/{id}/roster returns each kind of write", async () => {
    const [organiser, hunter] = [await createUser(), await createUser()];
    const { id } = await createAcceptedHuntDay(organiser, [hunter]);
    const checkIn = {
      driveId: DRIVE.id,
      personId: hunter.id,
      standId: STAND.id,
    };
    await rosterApi.saveRosterEntry(organiser, id, hunter.id, {
      attendance: "present",
    });
    await rosterApi.saveBriefing(organiser, id, { meetingPoint: "Cabane" });
    await rosterApi.acknowledgeBriefing(hunter, id);
    await rosterApi.saveStandPlan(organiser, id, DRIVE, [
      { personId: hunter.id, stand: STAND },
    ]);
    await rosterApi.saveCheckIn(hunter, id, checkIn);
    await rosterApi.logDrive(organiser, id, DRIVE);

    expect(await rosterApi.fetchRoster(hunter, id)).toMatchObject({
      entries: [
        { personId: hunter.id, guestName: null, attendance: "present" },
      ],
      briefing: { meetingPoint: "Cabane" },
      acknowledgements: [{ userId: hunter.id }],
      standPlans: [
        {
          driveId: DRIVE.id,
          assignments: [{ personId: hunter.id, standNumber: 3 }],
        },
      ],
      checkIns: [checkIn],
      driveSessions: [{ driveName: DRIVE.name, endedAt: null }],
    });
  });

  test("a participant cannot save a stand plan", async () => {
    const hunter = await createUser();
    const { id } = await createAcceptedHuntDay(await createUser(), [hunter]);

    const response = await rosterApi.saveStandPlan(hunter, id, DRIVE, []);

    expect(response.status).toBe(403);
  });

  test.each([
    [
      "an earlier check-in does not replace the stored one",
      0,
      -HOUR_MS,
      STAND.id,
    ],
    [
      "a check-in from the future does not outrank the next one",
      2 * HOUR_MS,
      HOUR_MS,
      null,
    ],
  ])("%s", async (_name, firstOffsetMs, secondOffsetMs, expectedStandId) => {
    const organiser = await createUser();
    const { id } = await createAcceptedHuntDay(organiser, []);
    const sendCheckIn = (standId: string | null, offsetMs: number) =>
      rosterApi.saveCheckIn(
        organiser,
        id,
        { driveId: DRIVE.id, personId: organiser.id, standId },
        new Date(Date.now() + offsetMs).toISOString(),
      );
    await sendCheckIn(STAND.id, firstOffsetMs);

    await sendCheckIn(null, secondOffsetMs);

    expect((await rosterApi.fetchRoster(organiser, id)).checkIns).toMatchObject(
      [{ standId: expectedStandId }],
    );
  });
});
