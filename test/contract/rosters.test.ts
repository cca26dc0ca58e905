import { randomUUID } from "node:crypto";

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
});
