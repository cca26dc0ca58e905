import { HOUR_MS } from "@/lib/time";
import { countPastOutings } from "@/services/database/queries/huntDays";
import {
  getOutdatedOutings,
  getOutings,
} from "@/services/database/queries/logbook";
import { rosterTables } from "@/services/database/queries/rosterTables";
import { saveEntryHandler } from "@/services/sync/features/rosters/handlers";
import { enqueueWrite } from "@/services/sync/outbox";
import { createLiveHunt, endHunt } from "@/test/support/api/hunts";
import { createReport } from "@/test/support/api/live";
import { saveRosterEntry } from "@/test/support/api/roster";
import {
  advanceTime,
  createPhone,
  createServerUser,
} from "@/test/support/phone";

/** Returns a signed-out phone whose user accepted a hunt that ended a week ago. */
async function createPhoneAfterHunt() {
  const phone = createPhone();
  const user = await createServerUser(phone.server);
  const organiser = await createServerUser(phone.server);
  const { id: huntDayId } = await createLiveHunt(organiser, [user]);
  await endHunt(organiser, huntDayId);
  await advanceTime(7 * 24 * HOUR_MS);
  const setAttendance = (attendance, personId = user.id) =>
    saveRosterEntry(organiser, huntDayId, personId, { attendance });
  return { phone, user, organiser, huntDayId, setAttendance };
}

test.each([
  { attendance: "absent", expectedCount: 0 },
  { attendance: "present", expectedCount: 1 },
  { attendance: "unknown", expectedCount: 1 },
])(
  "a new phone lists $expectedCount outing for attendance $attendance",
  async ({ attendance, expectedCount }) => {
    const { phone, user, setAttendance } = await createPhoneAfterHunt();
    await setAttendance(attendance);

    await phone.signIn(user);

    expect(getOutings(phone.session.database, Date.now())).toHaveLength(
      expectedCount,
    );
  },
);

test("another hunter's absence keeps the outing", async () => {
  const { phone, user, organiser, setAttendance } =
    await createPhoneAfterHunt();
  await setAttendance("absent", organiser.id);

  await phone.signIn(user);

  expect(getOutings(phone.session.database, Date.now())).toHaveLength(1);
});

test("an absent user keeps an outing in which they are a report's hunter", async () => {
  const { phone, user, huntDayId, setAttendance } =
    await createPhoneAfterHunt();
  await setAttendance("absent");
  await createReport(user, huntDayId);

  await phone.signIn(user);

  expect(getOutings(phone.session.database, Date.now())).toHaveLength(1);
});

test("an absence recorded a week later lowers the profile's outing count", async () => {
  const { phone, user, setAttendance } = await createPhoneAfterHunt();
  await phone.signIn(user);

  await setAttendance("absent");
  await phone.restartApp();

  expect(countPastOutings(phone.session.database, Date.now())).toBe(0);
});

test("a failed write to one outing does not keep an earlier one outdated", async () => {
  const { phone, user, organiser, setAttendance } =
    await createPhoneAfterHunt();
  const { id: huntDayId } = await createLiveHunt(organiser, [user]);
  await endHunt(organiser, huntDayId);
  await phone.signIn(user);
  // Refused, since only the organiser writes the roster.
  const row = { huntDayId, personId: user.id };
  enqueueWrite(phone.session, saveEntryHandler, {
    entityKey: rosterTables.entries.getEntityKey(row),
    payload: { row, previousRow: null },
  });

  await saveRosterEntry(organiser, huntDayId, user.id);
  await setAttendance("present");
  await phone.restartApp();

  expect(getOutdatedOutings(phone.session.database, Date.now())).toMatchObject([
    { id: huntDayId },
  ]);
});
