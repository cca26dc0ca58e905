import { randomUUID } from "node:crypto";

import { SECOND_MS } from "@/lib/time";
import { rosterTables } from "@/services/database/queries/rosterTables";
import { createRosterPull } from "@/services/sync/features/rosters/rosterPull";
import { saveCheckIn } from "@/test/support/api/roster";
import { delayResponses } from "@/test/support/interceptors";
import { createSharingPhone } from "@/test/support/liveHunt";
import { advanceTime } from "@/test/support/phone";

async function checkInOrganiser({ organiser, huntDayId }) {
  await saveCheckIn(organiser, huntDayId, {
    driveId: randomUUID(),
    personId: organiser.id,
    standId: randomUUID(),
  });
  await advanceTime();
}

function getCheckedInIds({ phone, huntDayId }) {
  return rosterTables.checkIns
    .getRows(phone.session.database, huntDayId)
    .map((checkIn) => checkIn.personId);
}

test("a check-in reaches the phone without a request", async () => {
  const context = await createSharingPhone();
  const requestCount = context.phone.transport.requests.length;

  await checkInOrganiser(context);

  expect(getCheckedInIds(context)).toEqual([context.organiser.id]);
  expect(context.phone.transport.requests).toHaveLength(requestCount);
});

test("a roster response that predates a check-in does not delete it", async () => {
  const context = await createSharingPhone();
  context.phone.transport.interceptor = delayResponses(5 * SECOND_MS);
  void context.phone.session.pulls.runPull(createRosterPull(context.huntDayId));
  await advanceTime(SECOND_MS);

  await checkInOrganiser(context);
  await advanceTime(5 * SECOND_MS);

  expect(getCheckedInIds(context)).toEqual([context.organiser.id]);
});
