import { HOUR_MS, MINUTE_MS } from "@/lib/time";
import { writeCredentials } from "@/services/authentication/credentials";
import { openUserDatabase } from "@/services/authentication/userStorage";
import { getChatEntries } from "@/services/database/queries/chatEntries";
import { findHuntDay } from "@/services/database/queries/huntDays";
import { storeProfile } from "@/services/database/queries/users";
import { createTransport } from "@/services/device/adapters/transport";
import type { AppConfiguration } from "@/services/device/configuration";
import type { AppSocket } from "@/services/device/interfaces/transport";
import { defineLocationTask } from "@/services/live/defineLocationTask";
import { sendMessage, startSharing } from "@/services/operations/live";
import { createServices } from "@/services/services";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { createAcceptedHuntDay, startLiveHunt } from "@/test/support/api/hunts";
import { createReport } from "@/test/support/api/live";
import type { ApiUser } from "@/test/support/apiUsers";

import type { Cluster, Worker } from "./cluster";
import { waitUntilPassing } from "./waitUntilPassing";

export type ClusterHunt = Awaited<ReturnType<typeof createClusterHunt>>;

const stopFunctions: (() => void)[] = [];
const reportedErrors: unknown[] = [];

afterEach(() => {
  stopFunctions.splice(0).forEach((stopFunction) => stopFunction());
  expect(reportedErrors.splice(0)).toEqual([]);
});

function recordEventNames(socket: AppSocket) {
  const eventNames: string[] = [];
  socket.onAny((eventName) => eventNames.push(eventName));
  return eventNames;
}

/** Starts the app's real services, with real timers and a real network, as `user`. */
async function startApp(user: ApiUser, { apiUrl }: Worker) {
  const configuration = { apiUrl } as AppConfiguration;
  const adapters = {
    ...createFakeAdapters(),
    configuration,
    crashReporter: { reportError: (error) => void reportedErrors.push(error) },
    transport: { ...createTransport(configuration), httpAdapter: "http" },
  };
  const { id: userId, accessToken, refreshToken } = user;
  await writeCredentials(adapters.secureStore, {
    userId,
    accessToken,
    refreshToken,
  });
  const { data: profile } = await user.api.get("/me");
  storeProfile(await openUserDatabase(adapters, userId), profile);

  const services = createServices(adapters);
  defineLocationTask(services);
  stopFunctions.push(services.authentication.stopSync);
  return { adapters, session: await services.authentication.restoreSession() };
}

async function createSharingPhone(
  user: ApiUser,
  worker: Worker,
  huntDayId: string,
) {
  const { adapters, session } = await startApp(user, worker);
  const eventNames = recordEventNames(session.socket);
  await waitUntilPassing(() =>
    expect(findHuntDay(session.database, huntDayId)).toBeDefined(),
  );
  startSharing(session, huntDayId);
  await waitUntilPassing(() =>
    expect(adapters.locationTask.isStarted).toBe(true),
  );
  // Fixes are dated in the past and minutes apart, so that each one is due without any wait.
  let timestampMs = Date.now() - 30 * MINUTE_MS;

  return {
    session,
    eventNames,
    /** Resolves after the first attempt, whatever its outcome. */
    sendMessage(text: string) {
      sendMessage(session, huntDayId, text);
      return session.sender.flushQueues(["live"]);
    },
    /** Resolves after the first attempt, whatever its outcome. */
    sendFix(coordinate = {}) {
      timestampMs += 2 * MINUTE_MS;
      return adapters.locationTask.deliverPosition({
        ...coordinate,
        timestampMs,
      });
    },
    getMessageTexts: () =>
      getChatEntries(session.database, huntDayId)
        .filter((entry) => entry.type === "message")
        .map((message) => message.text),
  };
}

/** Starts a hunt with one phone on each worker, and waits until both receive its broadcasts. */
export async function createClusterHunt(
  cluster: Cluster,
  otherInvitees: ApiUser[] = [],
) {
  const organiser = await cluster.createUser();
  const users = await Promise.all(cluster.workers.map(cluster.createUser));
  const startsAt = new Date(Date.now() - HOUR_MS).toISOString();
  const { id: huntDayId } = await createAcceptedHuntDay(
    organiser,
    [...users, ...otherInvitees],
    { startsAt },
  );
  await startLiveHunt(organiser, huntDayId, startsAt);
  const phones = await Promise.all(
    cluster.workers.map((worker, index) =>
      createSharingPhone(users[index], worker, huntDayId),
    ),
  );

  async function waitUntilBroadcastsArrive() {
    phones.forEach((phone) => phone.eventNames.splice(0));
    await waitUntilPassing(async () => {
      await createReport(organiser, huntDayId);
      phones.forEach((phone) => expect(phone.eventNames).toContain("report"));
    });
  }

  await waitUntilBroadcastsArrive();
  return { huntDayId, organiser, phones, waitUntilBroadcastsArrive };
}

/** Joins the room with a bare socket. Unlike the app, it stays there until the server removes it. */
export async function joinHuntRoom(
  user: ApiUser,
  { apiUrl }: Worker,
  huntDayId: string,
) {
  const socket = createTransport({ apiUrl } as AppConfiguration).createSocket(
    () => user.accessToken,
  );
  stopFunctions.push(() => socket.disconnect());
  const eventNames = recordEventNames(socket);
  const requestJoin = () => socket.emitWithAck("hunt:join", { huntDayId });
  socket.connect();
  expect(await requestJoin()).toMatchObject({ huntDayId });
  return { eventNames, requestJoin };
}
