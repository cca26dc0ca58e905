import {
  createAlert,
  fetchAlerts,
  sendAcknowledgement,
  sendResolution,
} from "@/test/support/api/alerts";
import { createLiveHunt } from "@/test/support/api/hunts";
import { sendFix } from "@/test/support/api/live";

import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  let organiser;
  let alert;

  beforeEach(async () => {
    organiser = await createUser();
    const sender = await createUser();
    alert = await createAlert(
      sender,
      (await createLiveHunt(organiser, [sender])).id,
    );
  });

  test("a position receipt carries an alert until it is acknowledged", async () => {
    expect((await sendFix(organiser, alert.huntDayId)).data.alerts).toEqual([
      alert,
    ]);

    await sendAcknowledgement(organiser, alert.id);

    expect((await sendFix(organiser, alert.huntDayId)).data.alerts).toEqual([]);
  });

  test("a resolved alert stays listed, with the next revision", async () => {
    await sendResolution(organiser, alert.id);

    expect(await fetchAlerts(organiser)).toMatchObject([
      { resolvedAt: expect.any(String), revision: alert.revision + 1 },
    ]);
  });
});
