import { MINUTE_MS } from "@/lib/time";
import { getOfflineMapByteCount } from "@/services/database/queries/offlineMaps";
import { getDownloadOffer } from "@/services/maps/downloadOffer";
import {
  deleteAllOfflineMaps,
  discardOfflineMap,
  pauseOfflineMap,
  queueOfflineMap,
  resumeOfflineMap,
} from "@/services/operations/offlineMaps";
import { createTerritory } from "@/services/operations/territories";
import { FAKE_PACK_BYTE_COUNT } from "@/test/fakeAdapters/mapboxPacks";
import { FAKE_TILE } from "@/test/fakeAdapters/tileClient";
import { addMapRaster, FRANCE_BOUNDS } from "@/test/support/mapRasters";
import { advanceTime } from "@/test/support/phone";

import { createMapPhone, SQUARE_BOUNDS, SQUARE_TILE_COUNT } from "./support";

const LATENCY_MS = 1000;

/** Returns a phone that has stored 8 tiles and is fetching the next 4. */
async function createDownloadingPhone() {
  const phone = await createMapPhone();
  phone.adapters.tileClient.latencyMs = LATENCY_MS;
  await phone.downloadLayer();
  await advanceTime(2 * LATENCY_MS);
  return phone;
}

test("a complete download counts the bytes of both sources", async () => {
  const phone = await createMapPhone();

  await phone.downloadLayer();

  expect(phone.getDownload().state).toBe("complete");
  expect(getOfflineMapByteCount(phone.session.database)).toBe(
    FAKE_PACK_BYTE_COUNT + SQUARE_TILE_COUNT * FAKE_TILE.length,
  );
});

test("a running download reports its progress and is not complete", async () => {
  const { state, completedFraction } = (
    await createDownloadingPhone()
  ).getDownload();

  expect(state).toBe("queued");
  expect(completedFraction).toBeGreaterThan(0.5);
  expect(completedFraction).toBeLessThan(1);
});

test("a download resumes after a restart without fetching the stored tiles", async () => {
  const phone = await createDownloadingPhone();
  phone.adapters.tileClient.requestedUrls.length = 0;

  await phone.restartApp();
  await advanceTime(MINUTE_MS);

  expect(phone.getDownload().state).toBe("complete");
  expect(phone.adapters.tileClient.requestedUrls).toHaveLength(
    SQUARE_TILE_COUNT - 8,
  );
});

test("a paused download fetches nothing, also after a restart", async () => {
  const phone = await createDownloadingPhone();

  pauseOfflineMap(phone.session, phone.getDownload().id);
  await advanceTime(MINUTE_MS);
  await phone.restartApp();
  await advanceTime(MINUTE_MS);

  expect(phone.getTilePaths()).toHaveLength(8);
});

test("a download that is paused and resumed at once completes", async () => {
  const phone = await createDownloadingPhone();

  pauseOfflineMap(phone.session, phone.getDownload().id);
  resumeOfflineMap(phone.session, phone.getDownload().id);
  await advanceTime(MINUTE_MS);

  expect(phone.getDownload().state).toBe("complete");
});

test("cancelling a download leaves no tile and no pack", async () => {
  const phone = await createDownloadingPhone();

  discardOfflineMap(phone.session, phone.getDownload().id);
  await advanceTime(MINUTE_MS);

  expect(phone.getTilePaths()).toEqual([]);
  expect(phone.adapters.mapboxPacks.packs.size).toBe(0);
});

test("a download waits through a loss of network without failing", async () => {
  const phone = await createDownloadingPhone();
  await phone.setConnected(false);
  await advanceTime(60 * MINUTE_MS);
  expect(phone.getDownload().state).toBe("queued");

  await phone.setConnected(true);
  await advanceTime(MINUTE_MS);

  expect(phone.getDownload().state).toBe("complete");
});

test("queuing a layer that is downloading adds no second map", async () => {
  const phone = await createDownloadingPhone();
  const { id } = phone.getDownload();

  await phone.downloadLayer();

  expect(phone.getDownload().id).toBe(id);
});

test("a deleted territory's tiles and pack are deleted", async () => {
  const phone = await createMapPhone();
  await phone.downloadLayer();

  await phone.user.api.delete(`/territories/${phone.territoryId}`);
  await phone.restartApp();

  expect(phone.getTilePaths()).toEqual([]);
  expect(phone.adapters.mapboxPacks.packs.size).toBe(0);
});

test("deleteAllOfflineMaps deletes a running download too", async () => {
  const phone = await createDownloadingPhone();

  await deleteAllOfflineMaps(phone.session);
  await advanceTime(MINUTE_MS);

  expect(phone.getTilePaths()).toEqual([]);
  expect(phone.adapters.mapboxPacks.packs.size).toBe(0);
});

test.each([
  { location: "220 m outside", lat: 46.012, lon: 5, expectedState: "complete" },
  { location: "1 km outside", lat: 46.02, lon: 5, expectedState: "outdated" },
  {
    location: "beyond the area limit",
    lat: 47,
    lon: 6,
    expectedState: "partial",
  },
])(
  "a new point $location makes the map $expectedState",
  async ({ lat, lon, expectedState }) => {
    const phone = await createMapPhone();
    await phone.downloadLayer();

    phone.addPoint(lon, lat);

    expect(phone.getDownload().state).toBe(expectedState);
  },
);

test("a raster that the operator adds makes the map outdated", async () => {
  const phone = await createMapPhone();
  await phone.downloadLayer();

  await addMapRaster(phone, { id: "contours" });

  expect(phone.getDownload().state).toBe("outdated");
});

test("an update keeps the earlier map until it is complete", async () => {
  const phone = await createMapPhone();
  await phone.downloadLayer();
  const earlierId = phone.getDownload().id;
  phone.addPoint(5, 46.02);
  phone.adapters.tileClient.latencyMs = LATENCY_MS;

  await phone.downloadLayer();
  expect(phone.adapters.mapboxPacks.packs.has(earlierId)).toBe(true);
  await advanceTime(MINUTE_MS);

  expect(phone.adapters.mapboxPacks.packs.has(earlierId)).toBe(false);
  expect(phone.getDownload().state).toBe("complete");
});

test("queueOfflineMap refuses bounds over 50,000 ha", async () => {
  const { session, territoryId } = await createMapPhone();

  expect(() =>
    queueOfflineMap(session, territoryId, "satellite", {
      west: 5,
      south: 46,
      east: 5.3,
      north: 46.2,
    }),
  ).toThrow(expect.objectContaining({ code: "offline_area_too_large" }));
});

test("the offer for a territory without features is the visible area", async () => {
  const { session } = await createMapPhone();

  const offer = getDownloadOffer(
    session,
    createTerritory(session, "Valais"),
    SQUARE_BOUNDS,
  );

  expect(offer).toMatchObject({
    territoryProblem: "empty",
    bounds: SQUARE_BOUNDS,
  });
});

test("nothing is offered when the territory and the visible area are both too large", async () => {
  const phone = await createMapPhone();
  phone.addPoint(6, 47);

  const offer = getDownloadOffer(
    phone.session,
    phone.territoryId,
    FRANCE_BOUNDS,
  );

  expect(offer).toMatchObject({ territoryProblem: "tooLarge", bounds: null });
});

test("the cadastre is not offered where no raster provides it", async () => {
  const { session, territoryId } = await createMapPhone();

  expect(
    getDownloadOffer(session, territoryId, null).estimatedByteCounts.cadastre,
  ).toBe(0);
});
