import { EVENT_PAGE_SIZE } from "@/services/api/huntDays";
import { getCommunityEvents } from "@/services/database/queries/huntDays";
import { createCommunityEventsPull } from "@/services/sync/features/hunts/pulls";
import { createHuntDay } from "@/test/support/api/hunts";
import { createServerUser, createSignedInPhone } from "@/test/support/phone";

const MONTH_INTERVAL = [
  "2030-09-01T00:00:00.000Z",
  "2030-10-01T00:00:00.000Z",
] as const;

test("a month's pull stores more than one page of simultaneous events", async () => {
  const { server, session } = await createSignedInPhone();
  const organiser = await createServerUser(server);
  for (let index = 0; index <= EVENT_PAGE_SIZE; index += 1) {
    await createHuntDay(organiser, {
      startsAt: "2030-09-08T06:00:00.000Z",
      isCommunityEvent: true,
    });
  }

  await session.pulls.runPull(createCommunityEventsPull(...MONTH_INTERVAL));

  expect(getCommunityEvents(session.database, ...MONTH_INTERVAL)).toHaveLength(
    EVENT_PAGE_SIZE + 1,
  );
});
