import { HOUR_MS, MINUTE_MS } from "@/lib/time";
import { createLiveQuery } from "@/services/database/liveQuery";
import { markPullCompleted } from "@/services/database/queries/completedPulls";
import { getProfile } from "@/services/database/queries/users";
import { updateProfile } from "@/services/operations/profile";
import { profilePull } from "@/services/sync/features/accounts";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { failWrites } from "@/test/support/interceptors";
import { discardFirstItem } from "@/test/support/outbox";
import { advanceTime, createSignedInPhone } from "@/test/support/phone";

async function createPhoneWithFailedEdit() {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = failWrites(422, "invalid_input");
  updateProfile(phone.session, { displayName: "Local name" });
  await advanceTime();
  return phone;
}

test("a pull keeps a row that has an outbox item", async () => {
  const { session } = await createPhoneWithFailedEdit();

  await session.pulls.runPull(profilePull);

  expect(getProfile(session.database).displayName).toBe("Local name");
});

test("discarding an edit restores the server's version", async () => {
  const { session, user } = await createPhoneWithFailedEdit();

  discardFirstItem(session);
  await advanceTime();

  expect(getProfile(session.database).displayName).toBe(user.displayName);
});

test("a pull keeps a row that was confirmed after its request began", async () => {
  const { session, transport } = await createSignedInPhone();
  transport.interceptor = async ({ method }, forwardRequest) => {
    const response = forwardRequest();
    await new Promise((resolve) =>
      setTimeout(resolve, method === "GET" ? 5000 : 0),
    );
    return response;
  };
  void session.pulls.runPull(profilePull);
  await advanceTime(1000);

  updateProfile(session, { displayName: "Newer name" });
  await advanceTime(4500);

  expect(getProfile(session.database).displayName).toBe("Newer name");
});

test("a push makes the phone pull", async () => {
  const { session, server, user } = await createSignedInPhone();
  await user.api.patch("/me", { displayName: "Remote name" });

  server.emitToRoom(`user:${user.id}`, "push", { kind: null, subjectId: null });
  await advanceTime();

  expect(getProfile(session.database).displayName).toBe("Remote name");
});

test("a failed pull is retried without user action", async () => {
  const { session, transport, user } = await createSignedInPhone();
  await user.api.patch("/me", { displayName: "Remote name" });
  transport.interceptor = () => createErrorResponse(503, "server_error");
  await session.pulls.runWatchedPulls();

  transport.interceptor = null;
  await advanceTime(MINUTE_MS);

  expect(getProfile(session.database).displayName).toBe("Remote name");
});

test("a pull runs again after its deletion of unavailable data threw", async () => {
  const { session, transport, adapters } = await createSignedInPhone();
  const pull = {
    ...profilePull,
    deleteUnavailableData() {
      throw new Error("Disk full");
    },
  };
  transport.interceptor = () => createErrorResponse(404, "not_found");
  await session.pulls.runPull(pull);
  expect(adapters.crashReporter.errors.splice(0)).toHaveLength(1);

  transport.interceptor = null;

  expect(await session.pulls.runPull(pull)).toBe("complete");
});

test("the server's clock offset survives an offline restart", async () => {
  const phone = await createSignedInPhone();
  phone.server.clockOffsetMs = -HOUR_MS;
  await phone.session.pulls.runPull(profilePull);

  await phone.setConnected(false);
  await phone.restartApp();

  expect(phone.session.clock.getTimestamp()).toBe(phone.server.getTimestamp());
});

test("a live query does not run again after a write to another table", async () => {
  const { database } = (await createSignedInPhone()).session;
  const query = createLiveQuery(database, () => getProfile(database));
  const firstResult = query.getSnapshot();

  markPullCompleted(database, "other");

  expect(query.getSnapshot()).toBe(firstResult);
});
