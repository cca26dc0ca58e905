import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { createPhoneWithUnsentEdit } from "@/test/support/outbox";
import {
  advanceTime,
  createPhone,
  createServerUser,
  createSignedInPhone,
  TEST_CONFIGURATION,
} from "@/test/support/phone";

function getStatus(phone) {
  return phone.services.authentication.store.getState().status;
}

function getServerDisplayName(phone) {
  return phone.server.getTable("users").get(phone.user.id).displayName;
}

test("signIn rejects with server_not_configured in a build without API_URL", async () => {
  const phone = createPhone();
  phone.adapters.configuration = { ...TEST_CONFIGURATION, apiUrl: "" };

  await expect(phone.services.authentication.signIn()).rejects.toMatchObject({
    code: "server_not_configured",
  });
});

test("an offline start keeps the user signed in", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);

  await phone.restartApp();

  expect(getStatus(phone)).toBe("signedIn");
});

test("an unsent item is sent after a restart", async () => {
  const phone = await createPhoneWithUnsentEdit("Unsent name");

  await phone.restartApp();
  await phone.setConnected(true);

  expect(getServerDisplayName(phone)).toBe("Unsent name");
});

test("concurrent 401 responses share one token refresh", async () => {
  const phone = await createSignedInPhone();
  phone.server.accessTokens.clear();

  await Promise.all([
    phone.session.api.get("/me"),
    phone.session.api.get("/me"),
  ]);

  expect(phone.getRequests("POST", "/auth/refresh")).toHaveLength(1);
});

test("a refresh without a response keeps the user signed in", async () => {
  const phone = await createSignedInPhone();
  phone.server.accessTokens.clear();
  phone.transport.interceptor = ({ path }, forwardRequest) =>
    path === "/auth/refresh" ? null : forwardRequest();

  await phone.session.pulls.runWatchedPulls();

  expect(getStatus(phone)).toBe("signedIn");
});

test("a refused refresh ends the sign-in", async () => {
  const phone = await createSignedInPhone();
  phone.server.accessTokens.clear();
  phone.server.refreshTokens.clear();

  await phone.session.pulls.runWatchedPulls();

  expect(getStatus(phone)).toBe("expired");
});

test("an unsent item survives an expired sign-in", async () => {
  const phone = await createPhoneWithUnsentEdit("Unsent name");
  phone.server.accessTokens.clear();
  phone.server.refreshTokens.clear();
  await phone.setConnected(true);

  await phone.signIn(phone.user);

  expect(getServerDisplayName(phone)).toBe("Unsent name");
});

test("another user on the same phone does not get the unsent items", async () => {
  const phone = await createPhoneWithUnsentEdit("Unsent name");
  await phone.services.authentication.signOut();

  await phone.signIn(await createServerUser(phone.server));

  expect(getUnsentItems(phone.session.database)).toEqual([]);
});

test("the socket reconnects after its token expires", async () => {
  const phone = await createSignedInPhone();
  phone.server.accessTokens.clear();

  phone.server.sockets.forEach((socket) =>
    socket.disconnect("io server disconnect"),
  );
  await advanceTime(10_000);

  expect(phone.session.socket.connected).toBe(true);
});

test("an expiring token is renewed on the open socket, without any pull", async () => {
  const phone = await createSignedInPhone();
  const renewToken = jest.fn();
  phone.server.eventHandlers.set("token:renew", renewToken);
  phone.transport.requests.length = 0;

  phone.server.emitToRoom(`user:${phone.user.id}`, "token:expiring", undefined);
  await advanceTime(10_000);

  expect(phone.transport.requests).toMatchObject([{ path: "/auth/refresh" }]);
  expect(renewToken).toHaveBeenCalledWith(expect.anything(), {
    token: phone.session.tokens.getAccessToken(),
  });
});

test("tokens that outlive their database are deleted", async () => {
  const phone = await createSignedInPhone();
  phone.adapters.sqliteDriver.connections.clear();

  await phone.restartApp();

  expect(phone.adapters.secureStore.values.size).toBe(0);
});

test("a secure store read error does not sign the user out", async () => {
  const phone = await createSignedInPhone();
  jest
    .spyOn(phone.adapters.secureStore, "getItem")
    .mockRejectedValueOnce(new Error("Keychain locked"));
  await phone.restartApp();
  phone.adapters.crashReporter.errors.pop();

  await phone.services.authentication.restoreSession();

  expect(getStatus(phone)).toBe("signedIn");
});
