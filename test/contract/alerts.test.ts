import {
  createAlert,
  fetchAlerts,
  sendAcknowledgement,
  sendResolution,
} from "@/test/support/api/alerts";
import { createHuntDay, createLiveHunt } from "@/test/support/api/hunts";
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

  test("an invitee who has not accepted sees only their own alert", async () => {
    const invitee = await createUser();
    const { id } = await createHuntDay(organiser, { inviteeIds: [invitee.id] });
    await createAlert(organiser, id);
    const ownAlert = await createAlert(invitee, id);

    expect(await fetchAlerts(invitee)).toEqual([ownAlert]);
  });

  test("an acknowledgement from outside the hunt gets alert_not_found", async () => {
    const response = await sendAcknowledgement(await createUser(), alert.id);

    expect(response.data.code).toBe("alert_not_found");
  });
});
