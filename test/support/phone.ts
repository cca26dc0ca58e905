import initSqlJs from "sql.js/dist/sql-wasm.js";

import { createServices } from "@/services/services";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { createFakeServer } from "@/test/fakeServer/createFakeServer";
import type { FakeServer } from "@/test/fakeServer/fakeServer";
import { createFakeTransport } from "@/test/fakeServer/fakeTransport";

import { createApiUser } from "./apiUsers";

export const TEST_CONFIGURATION = {
  apiUrl: "http://fake.invalid",
  googleIosClientId: "ios-client",
  googleAndroidClientId: "android-client",
  mapboxAccessToken: "pk.test",
  sentryDsn: "",
  contactEmail: "contact@example.org",
};

export type Phone = ReturnType<typeof createPhone>;

const phones: Phone[] = [];

// Compiling SQLite takes real time, which fake timers cannot skip.
beforeAll(() => initSqlJs());

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  const usedPhones = phones.splice(0);
  usedPhones.forEach((phone) => phone.services.authentication.stopSync());
  jest.clearAllTimers();
  expect(
    usedPhones.flatMap((phone) => phone.adapters.crashReporter.errors),
  ).toEqual([]);
});

/** Runs the pending requests, and the timers due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createServerUser(server: FakeServer, displayName?: string) {
  return createApiUser(
    { adapter: createFakeTransport(server).httpAdapter },
    displayName,
  );
}

/** The app's real services over fake adapters. A reported crash fails the test. */
export function createPhone(server = createFakeServer()) {
  const transport = createFakeTransport(server);
  const adapters = {
    ...createFakeAdapters(),
    configuration: TEST_CONFIGURATION,
    transport,
  };
  const phone = {
    server,
    adapters,
    transport,
    services: createServices(adapters),
    get session() {
      return phone.services.authentication.store.getState().session;
    },
    getRequests: (method: string, path: string) =>
      transport.requests.filter(
        (request) => request.method === method && request.path === path,
      ),
    async setConnected(isConnected: boolean) {
      adapters.deviceMonitor.setConnected(isConnected);
      await advanceTime();
    },
    async signIn({ idToken }: { idToken: string }) {
      adapters.identityProvider.idToken = idToken;
      await phone.services.authentication.restoreSession();
      await phone.services.authentication.signIn();
      await advanceTime();
    },
    /** Keeps only what the adapters store. */
    async restartApp() {
      phone.services.authentication.stopSync();
      phone.services = createServices(adapters);
      await phone.services.authentication.restoreSession();
      await advanceTime();
    },
  };
  phones.push(phone);
  return phone;
}

/** Returns a phone signed in as a new user. `user.api` calls the server as the same user on another device. */
export async function createSignedInPhone(
  server = createFakeServer(),
  displayName?: string,
) {
  const phone = createPhone(server);
  const user = await createServerUser(server, displayName);
  await phone.signIn(user);
  return Object.assign(phone, { user });
}
