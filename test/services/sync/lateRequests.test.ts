import { HOUR_MS, MINUTE_MS } from "@/lib/time";
import { sequenceNumbers } from "@/services/database/schema/sync";
import { updateProfile } from "@/services/operations/profile";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import {
  advanceTime,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";

async function saveDisplayName(phone: Phone, displayName: string) {
  updateProfile(phone.session, { displayName });
  await advanceTime(MINUTE_MS);
}

/** Saves a name whose attempts all time out at the proxy for `durationMs`. Returns the last of those requests. */
async function saveDuringTimeouts(phone: Phone, durationMs: number) {
  phone.transport.interceptor = () => createErrorResponse(504, "server_error");
  updateProfile(phone.session, { displayName: "First name" });
  await advanceTime(durationMs);
  phone.transport.interceptor = null;
  return phone.getRequests("PATCH", "/me").at(-1);
}

async function fetchDisplayName({ user }) {
  return (await user.api.get("/me")).data.displayName;
}

test.each([
  { itemStatus: "pending", durationMs: 0 },
  { itemStatus: "failed", durationMs: 2 * HOUR_MS },
])(
  "the late request of a $itemStatus item does not undo the next edit",
  async ({ durationMs }) => {
    const phone = await createSignedInPhone();
    const lateRequest = await saveDuringTimeouts(phone, durationMs);
    await saveDisplayName(phone, "Second name");

    phone.server.handleRequest(lateRequest);

    expect(await fetchDisplayName(phone)).toBe("Second name");
  },
);

test("an edit is accepted after a restart with the clock set back", async () => {
  const phone = await createSignedInPhone();
  await saveDisplayName(phone, "First name");

  jest.setSystemTime(Date.now() - HOUR_MS);
  await phone.restartApp();
  await saveDisplayName(phone, "Second name");

  expect(await fetchDisplayName(phone)).toBe("Second name");
});

test("an edit is accepted after a backup has restored an older sequence number", async () => {
  const phone = await createSignedInPhone();
  await saveDisplayName(phone, "First name");
  await saveDisplayName(phone, "Second name");

  phone.session.database.delete(sequenceNumbers).run();
  await saveDisplayName(phone, "Third name");

  expect(await fetchDisplayName(phone)).toBe("Third name");
});
