import { HOUR_MS, MINUTE_MS } from "@/lib/time";
import {
  countFeatures,
  findFeature,
  getFeatures,
  getFeatureTotals,
} from "@/services/database/queries/features";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import {
  createFeature,
  deleteFeature,
  type FeatureInput,
  saveFeatures,
  updateFeature,
} from "@/services/operations/features";
import { territoriesPull } from "@/services/sync/features/territories";
import { createFakeServer } from "@/test/fakeServer/createFakeServer";
import * as api from "@/test/support/api/territories";
import { discardFirstItem } from "@/test/support/outbox";
import {
  advanceTime,
  createPhone,
  createServerUser,
  type Phone,
} from "@/test/support/phone";

const DRIVE: FeatureInput = {
  type: "drive",
  name: "La Combe",
  geometry: api.SQUARE,
};

/** Returns the phones of an owner and an editor, which have both pulled one feature. */
async function createSharedFeature() {
  const server = createFakeServer();
  const [owner, editor] = [
    await createServerUser(server),
    await createServerUser(server),
  ];
  const { id: territoryId } = await api.createTerritory(owner);
  const { id: featureId } = await api.createFeature(owner, territoryId, {
    name: "Original",
  });
  await api.shareTerritory(owner, territoryId, { userId: editor.id }, "editor");
  const [phone, otherPhone] = [createPhone(server), createPhone(server)];
  await phone.signIn(owner);
  await otherPhone.signIn(editor);
  await advanceTime(MINUTE_MS);
  return { phone, otherPhone, owner, editor, territoryId, featureId };
}

function getStoredFeature({ session }: Phone, featureId: string) {
  return findFeature(session.database, featureId);
}

function renameFeature(phone: Phone, featureId: string, name: string) {
  updateFeature(phone.session, getStoredFeature(phone, featureId), { name });
}

function pullTerritories({ session }: Phone) {
  return session.pulls.runPull(territoriesPull);
}

/** Runs `action` while the device clock, but not the server's, is off by `skewMs`. */
async function runWithClockSkew(
  { server }: Phone,
  skewMs: number,
  action: () => unknown,
) {
  jest.setSystemTime(Date.now() + skewMs);
  server.clockOffsetMs = -skewMs;
  await action();
  jest.setSystemTime(Date.now() - skewMs);
  server.clockOffsetMs = 0;
}

describe.each([
  { order: "fast phone first", isFastFirst: true },
  { order: "slow phone first", isFastFirst: false },
])("clocks an hour fast and slow, $order", ({ isFastFirst }) => {
  /** The fast phone renames the feature offline, and the slow phone runs `writeLater` a minute later. */
  async function getConvergedFeatures(
    writeLater: (phone: Phone, featureId: string) => void,
  ) {
    const {
      phone: fastPhone,
      otherPhone: slowPhone,
      featureId,
    } = await createSharedFeature();
    const fast = { phone: fastPhone, skewMs: HOUR_MS };
    const slow = { phone: slowPhone, skewMs: -HOUR_MS };
    const devices = isFastFirst ? [fast, slow] : [slow, fast];
    for (const { phone, skewMs } of devices) {
      await runWithClockSkew(phone, skewMs, () => pullTerritories(phone));
      await phone.setConnected(false);
    }

    await runWithClockSkew(fastPhone, fast.skewMs, () =>
      renameFeature(fastPhone, featureId, "Earlier"),
    );
    await advanceTime(MINUTE_MS);
    await runWithClockSkew(slowPhone, slow.skewMs, () =>
      writeLater(slowPhone, featureId),
    );
    await advanceTime(MINUTE_MS);

    for (const { phone, skewMs } of devices) {
      await runWithClockSkew(phone, skewMs, () => phone.setConnected(true));
    }
    await pullTerritories(devices[0].phone);
    return devices.map(({ phone }) => getStoredFeature(phone, featureId));
  }

  test("both keep the later edit", async () => {
    const features = await getConvergedFeatures((phone, featureId) =>
      renameFeature(phone, featureId, "Later"),
    );

    expect(features).toMatchObject([{ name: "Later" }, { name: "Later" }]);
  });

  test("an older edit does not undo a deletion", async () => {
    const features = await getConvergedFeatures((phone, featureId) =>
      deleteFeature(phone.session, getStoredFeature(phone, featureId)),
    );

    expect(features).toMatchObject([{ deleted: true }, { deleted: true }]);
  });
});

test("a pull requests no features of an unchanged territory", async () => {
  const { phone, territoryId } = await createSharedFeature();
  phone.transport.requests.length = 0;

  await pullTerritories(phone);

  expect(
    phone.getRequests("GET", `/territories/${territoryId}/features`),
  ).toEqual([]);
});

test("a pull keeps a refused edit until it is discarded", async () => {
  const { phone, otherPhone, owner, editor, territoryId, featureId } =
    await createSharedFeature();
  await api.shareTerritory(owner, territoryId, { userId: editor.id }, "viewer");
  renameFeature(otherPhone, featureId, "Refused");
  renameFeature(phone, featureId, "Accepted");
  await advanceTime();

  await pullTerritories(otherPhone);

  expect(getStoredFeature(otherPhone, featureId).name).toBe("Refused");
});

test("discarding an edit restores the server's version", async () => {
  const { phone, featureId } = await createSharedFeature();
  await phone.setConnected(false);
  renameFeature(phone, featureId, "Discarded");

  discardFirstItem(phone.session);
  await phone.setConnected(true);

  expect(getStoredFeature(phone, featureId).name).toBe("Original");
});

test("discarding a creation deletes the feature and its later edits", async () => {
  const { phone, territoryId } = await createSharedFeature();
  await phone.setConnected(false);
  const featureId = createFeature(phone.session, territoryId, DRIVE);
  renameFeature(phone, featureId, "Edited");

  discardFirstItem(phone.session);

  expect(getStoredFeature(phone, featureId)).toBeUndefined();
});

test("2,000 saved features reach another phone", async () => {
  const { phone, otherPhone, territoryId } = await createSharedFeature();

  saveFeatures(phone.session, territoryId, Array(2000).fill(DRIVE));
  await advanceTime();
  await pullTerritories(otherPhone);

  expect(getFeatures(otherPhone.session.database, territoryId)).toHaveLength(
    2001,
  );
});

test("every batch of the largest features stays below 2 MB", async () => {
  const { phone, territoryId } = await createSharedFeature();
  const ring = Array.from({ length: 10_000 }, (_, index) => [
    Math.cos(index / 1600),
    Math.sin(index / 1600),
  ]);
  const input = {
    ...DRIVE,
    notes: "🦌".repeat(1000),
    geometry: { type: "Polygon", coordinates: [ring] },
  };

  saveFeatures(phone.session, territoryId, Array(6).fill(input));
  await advanceTime();

  const byteCounts = phone
    .getRequests("POST", "/features/batch")
    .map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
  expect(byteCounts.length).toBeGreaterThan(1);
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

test("saveFeatures fills a territory to 5,000 features", async () => {
  const { phone, territoryId } = await createSharedFeature();
  await phone.setConnected(false);

  saveFeatures(phone.session, territoryId, Array(4999).fill(DRIVE));

  expect(countFeatures(phone.session.database, territoryId)).toBe(5000);
});

test("saveFeatures refuses to exceed 5,000 features", async () => {
  const { phone, territoryId } = await createSharedFeature();

  expect(() =>
    saveFeatures(phone.session, territoryId, Array(5000).fill(DRIVE)),
  ).toThrow("at most 5000 features");
});

test("a territory's area counts overlapping boundaries once", async () => {
  const { phone, territoryId } = await createSharedFeature();

  createFeature(phone.session, territoryId, { ...DRIVE, type: "boundary" });

  expect(
    getFeatureTotals(phone.session.database, territoryId).areaHectares,
  ).toBeCloseTo(86, 0);
});

test("saving unchanged values sends nothing", async () => {
  const { phone, featureId } = await createSharedFeature();

  renameFeature(phone, featureId, "Original");

  expect(getUnsentItems(phone.session.database)).toEqual([]);
});

test("the replay of an import from a fast clock does not undo a later edit", async () => {
  const { phone, territoryId } = await createSharedFeature();
  phone.transport.interceptor = ({ method }, forwardRequest) => {
    const response = forwardRequest();
    return method === "GET" ? response : null;
  };
  await runWithClockSkew(phone, HOUR_MS, () =>
    saveFeatures(phone.session, territoryId, [DRIVE]),
  );
  await advanceTime();
  await pullTerritories(phone);
  const { id } = getFeatures(phone.session.database, territoryId).find(
    ({ name }) => name === DRIVE.name,
  );

  renameFeature(phone, id, "Edited");
  phone.transport.interceptor = null;
  await advanceTime(MINUTE_MS);

  expect(phone.server.getTable("features").get(id).name).toBe("Edited");
});
