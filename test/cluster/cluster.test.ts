import { MINUTE_MS } from "@/lib/time";
import { findHuntDay } from "@/services/database/queries/huntDays";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { findPosition } from "@/services/database/queries/positions";
import {
  createHuntDay,
  inviteHunter,
  removeInvitee,
} from "@/test/support/api/hunts";

import {
  type ClusterHunt,
  createClusterHunt,
  joinHuntRoom,
} from "./support/clients";
import { type Cluster, startCluster, stopCluster } from "./support/cluster";
import { waitUntilPassing } from "./support/waitUntilPassing";

// Shorter than psycopg's default connection timeout of 130 s.
const RESPONSE_TIMEOUT_MS = MINUTE_MS;

jest.setTimeout(5 * MINUTE_MS);

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster();
});

afterEach(() => {
  cluster.postgresql.setMode("forwarding");
  cluster.redis.setMode("forwarding");
});

afterAll(stopCluster);

/** Waits until the server and both phones hold `expectedTexts`, once each and in order, with nothing left to send. */
function waitForMessages(
  { huntDayId, phones }: ClusterHunt,
  expectedTexts: string[],
) {
  const query = `SELECT text FROM live_messages WHERE hunt_day_id = '${huntDayId}' ORDER BY revision`;
  return waitUntilPassing(async () => {
    for (const phone of phones) {
      expect(getUnsentItems(phone.session.database)).toEqual([]);
      expect(phone.getMessageTexts()).toEqual(expectedTexts);
    }
    expect(await cluster.executeSql(query)).toEqual(expectedTexts);
  });
}

function waitForStoredFixes(
  { huntDayId }: ClusterHunt,
  expectedFixCount: number,
) {
  const query = `SELECT recorded_at FROM position_fixes WHERE hunt_day_id = '${huntDayId}'`;
  return waitUntilPassing(async () =>
    expect(await cluster.executeSql(query)).toHaveLength(expectedFixCount),
  );
}

describe("a hunt on two workers", () => {
  test("a message is broadcast to the other worker's phone", async () => {
    const [sender, receiver] = (await createClusterHunt(cluster)).phones;

    await sender.sendMessage("Bien reçu");

    await waitUntilPassing(() =>
      expect(receiver.eventNames).toContain("message"),
    );
    expect(receiver.getMessageTexts()).toEqual(["Bien reçu"]);
  });

  test("a fix is broadcast to the other worker's phone", async () => {
    const { huntDayId, phones } = await createClusterHunt(cluster);
    const [sender, receiver] = phones;

    await sender.sendFix({ lat: 46.71 });

    await waitUntilPassing(() =>
      expect(receiver.eventNames).toContain("position"),
    );
    expect(
      findPosition(receiver.session.database, huntDayId, sender.session.userId),
    ).toMatchObject({ lat: 46.71 });
  });

  test("the fixes of both workers share one broadcast", async () => {
    const { phones } = await createClusterHunt(cluster);
    const positions = new Promise<object>((resolve) =>
      phones[0].session.socket.once("position", (broadcast) =>
        resolve(broadcast.positions),
      ),
    );

    await Promise.all(phones.map((phone) => phone.sendFix()));

    expect(Object.keys(await positions)).toHaveLength(phones.length);
  });
});

describe("a killed worker", () => {
  test("the writes before, during and after the kill are each stored once", async () => {
    const hunt = await createClusterHunt(cluster);
    const phone = hunt.phones[1];
    const pid = await cluster.workers[1].getPid();
    await phone.sendMessage("before");
    await phone.sendFix();
    await waitForMessages(hunt, ["before"]);

    // The broadcast leaves between the commit and the response.
    const broadcast = new Promise((resolve) =>
      phone.session.socket.once("message", resolve),
    );
    const attempt = phone.sendMessage("during");
    await broadcast;
    process.kill(pid, "SIGKILL");
    await Promise.all([attempt, phone.sendMessage("after"), phone.sendFix()]);

    await waitForMessages(hunt, ["before", "during", "after"]);
    await waitForStoredFixes(hunt, 2);
  });

  test("its phone joins the room again on the new worker", async () => {
    const hunt = await createClusterHunt(cluster);
    const disconnection = new Promise((resolve) =>
      hunt.phones[1].session.socket.once("disconnect", resolve),
    );

    process.kill(await cluster.workers[1].getPid(), "SIGKILL");
    await disconnection;

    await hunt.waitUntilBroadcastsArrive();
  });
});

describe("a PostgreSQL outage", () => {
  test("the writes before and during it are each stored once", async () => {
    const hunt = await createClusterHunt(cluster);
    const [phone] = hunt.phones;
    await phone.sendMessage("before");
    await phone.sendFix();

    cluster.postgresql.setMode("closing");
    await phone.sendFix();
    await phone.sendMessage("during");
    expect(getUnsentItems(phone.session.database)).toMatchObject([
      { summary: "during", status: "pending" },
    ]);
    cluster.postgresql.setMode("forwarding");

    await waitForMessages(hunt, ["before", "during"]);
    await waitForStoredFixes(hunt, 2);
  });

  test("a request gets 503 from a worker whose new connections are not answered", async () => {
    const { api } = await cluster.createUser();

    cluster.postgresql.setMode("unresponsive");
    const response = await api.get("/me", {
      validateStatus: null,
      timeout: RESPONSE_TIMEOUT_MS,
    });

    expect(response.status).toBe(503);
  });

  test("the first request after it succeeds", async () => {
    const { api } = await cluster.createUser();
    await api.get("/me");

    cluster.postgresql.setMode("closing");
    cluster.postgresql.setMode("forwarding");

    expect((await api.get("/me")).status).toBe(200);
  });

  test("the log has no coordinate, message or token of a failed write", async () => {
    const [phone] = (await createClusterHunt(cluster)).phones;

    cluster.postgresql.setMode("closing");
    await phone.sendFix({ lat: 46.712345 });
    await phone.sendMessage("Sanglier au poste 4");

    const log = await cluster.readLog();
    expect(log).toContain("Database unavailable");
    expect(log).not.toContain("46.712345");
    expect(log).not.toContain("Sanglier");
    expect(log).not.toContain(phone.session.tokens.getAccessToken());
  });
});

describe("a Redis outage", () => {
  // First, because the limiter does not return to Redis as soon as an outage ends.
  test("concurrent requests succeed while the rate limiter waits for Redis", async () => {
    const { api } = await cluster.createUser();
    const fetchStatus = async () =>
      (await api.get("/me", { validateStatus: null })).status;

    cluster.redis.setMode("unresponsive");

    expect(await Promise.all([fetchStatus(), fetchStatus()])).toEqual([
      200, 200,
    ]);
  });

  test("an invitation, which pushes and queues a mail, succeeds while Redis is unresponsive", async () => {
    const organiser = await cluster.createUser();
    const { id: huntDayId } = await createHuntDay(organiser);
    const invitee = await cluster.createUser();
    organiser.api.defaults.timeout = RESPONSE_TIMEOUT_MS;

    cluster.redis.setMode("unresponsive");
    const response = await inviteHunter(organiser, huntDayId, invitee);

    expect(response.status).toBe(201);
  });

  test("writes are stored, and a message reaches the other worker's phone without a broadcast", async () => {
    const hunt = await createClusterHunt(cluster);
    const [sender, receiver] = hunt.phones;

    cluster.redis.setMode("closing");
    await sender.sendMessage("during");
    await sender.sendFix();

    await waitForMessages(hunt, ["during"]);
    await waitForStoredFixes(hunt, 1);
    expect(receiver.eventNames).not.toContain("message");
  });

  test("broadcasts resume after it", async () => {
    const hunt = await createClusterHunt(cluster);
    cluster.redis.setMode("closing");
    await hunt.phones[0].sendMessage("during");
    await waitForMessages(hunt, ["during"]);

    cluster.redis.setMode("forwarding");

    await hunt.waitUntilBroadcastsArrive();
  });
});

describe("a participant removed through worker 0", () => {
  test.each([
    { workerIndex: 0, redisMode: "forwarding" },
    { workerIndex: 1, redisMode: "forwarding" },
    { workerIndex: 0, redisMode: "closing" },
    { workerIndex: 1, redisMode: "closing" },
  ] as const)(
    "stops receiving on worker $workerIndex while the Redis proxy is $redisMode",
    async ({ workerIndex, redisMode }) => {
      const participant = await cluster.createUser();
      const { huntDayId, organiser, phones } = await createClusterHunt(
        cluster,
        [participant],
      );
      const client = await joinHuntRoom(
        participant,
        cluster.workers[workerIndex],
        huntDayId,
      );
      cluster.redis.setMode(redisMode);

      await removeInvitee(organiser, huntDayId, participant);
      await waitUntilPassing(() =>
        expect(client.eventNames).toContain("hunt:evicted"),
      );
      await phones[workerIndex].sendMessage("after");
      await waitUntilPassing(() =>
        expect(phones[workerIndex].eventNames).toContain("message"),
      );

      // A socket delivers in order, so this acknowledgement would follow the message.
      expect(await client.requestJoin()).toMatchObject({
        code: "hunt_day_not_found",
      });
      expect(client.eventNames).not.toContain("message");
    },
  );
});

// Last, so that beat and the Celery worker have been through every outage.
test("beat ends an overdue hunt on the phones of both workers", async () => {
  const { huntDayId, phones } = await createClusterHunt(cluster);

  await cluster.executeSql(
    `UPDATE hunt_days SET live_started_at = now() - interval '12 hours' WHERE id = '${huntDayId}'`,
  );

  for (const { session } of phones) {
    await waitUntilPassing(() =>
      expect(findHuntDay(session.database, huntDayId).state).toBe("ended"),
    );
  }
});
