import { getRegionBounds } from "@/lib/maps/offlineRegions";
import { MINUTE_MS, SECOND_MS } from "@/lib/time";
import { advanceTime } from "@/test/support/phone";

import {
  createMapPhone,
  getSquareTiles,
  SQUARE_BOUNDS,
  SQUARE_TILE_COUNT,
} from "./support";

const CENTER_TILE = "16/33679/23313";

describe("the raster TileSource", () => {
  test("fetches each tile of zoom 12 to 16 once", async () => {
    const phone = await createMapPhone();

    await phone.downloadLayer();

    const { requestedUrls } = phone.adapters.tileClient;
    expect(requestedUrls).toHaveLength(SQUARE_TILE_COUNT);
    expect(requestedUrls).toContain(`https://tiles.invalid/${CENTER_TILE}`);
    expect([...new Set(requestedUrls.map((url) => url.split("/")[3]))]).toEqual(
      ["12", "13", "14", "15", "16"],
    );
  });

  test("stores the zoom that frames a territory 20 km wide", async () => {
    const phone = await createMapPhone();
    phone.addPoint(5.26, 46);

    await phone.downloadLayer();

    expect(phone.getTilePaths()).toContainEqual(
      expect.stringContaining("/national-map/9/"),
    );
  });

  test("draws the stored files through a file:// template, enlarged beyond zoom 16", async () => {
    const phone = await createMapPhone();

    await phone.downloadLayer();

    const directory = `users/${phone.user.id}/tiles/${phone.getDownload().id}/national-map`;
    expect(phone.getTilePaths()).toContain(`${directory}/${CENTER_TILE}.png`);
    expect(getSquareTiles(phone, { isOffline: true }).rasters.at(-1)).toEqual({
      id: expect.any(String),
      slot: "top",
      urlTemplate: `file:///documents/${directory}/{z}/{x}/{y}.png`,
      tileSizePx: 256,
      minTileZoom: 12,
      maxTileZoom: 16,
      bounds: getRegionBounds(SQUARE_BOUNDS),
    });
  });

  test("online, draws the stored tiles below the remote ones, and above them up to zoom 15.5", async () => {
    const phone = await createMapPhone();

    await phone.downloadLayer();

    expect(getSquareTiles(phone, {}).rasters).toMatchObject([
      { slot: "bottom", urlTemplate: expect.stringMatching(/^file:/) },
      { slot: "middle", urlTemplate: expect.stringMatching(/^https:/) },
      {
        slot: "top",
        urlTemplate: expect.stringMatching(/^file:/),
        maxMapZoom: 15.5,
      },
    ]);
  });

  test.each([
    { isOffline: false, zoom: 15, expectedScheme: "file:" },
    { isOffline: false, zoom: 17, expectedScheme: "https:" },
    { isOffline: true, zoom: 17, expectedScheme: "file:" },
  ])(
    "draws a transparent raster from $expectedScheme alone at zoom $zoom when isOffline is $isOffline",
    async ({ expectedScheme, ...view }) => {
      const phone = await createMapPhone({ isTransparent: true });

      await phone.downloadLayer();

      expect(getSquareTiles(phone, view).rasters).toMatchObject([
        { urlTemplate: expect.stringContaining(expectedScheme) },
      ]);
    },
  );

  test.each([
    { reason: "its licence forbids it", overrides: { isDownloadable: false } },
    {
      reason: "it covers another country",
      overrides: { bounds: { west: 2.5, south: 49.5, east: 6.4, north: 51.5 } },
    },
  ])("saves no tile of a raster when $reason", async ({ overrides }) => {
    const phone = await createMapPhone(overrides);

    await phone.downloadLayer();

    expect(phone.adapters.tileClient.requestedUrls).toEqual([]);
  });

  test("completes without a tile that the service does not have", async () => {
    const phone = await createMapPhone();
    phone.adapters.tileClient.getResponse = (url) => ({
      status: url.endsWith(CENTER_TILE) ? 404 : 200,
    });

    await phone.downloadLayer();

    expect(phone.getDownload().state).toBe("complete");
    expect(phone.getTilePaths()).toHaveLength(SQUARE_TILE_COUNT - 1);
  });

  test("stops at the first 403", async () => {
    const phone = await createMapPhone();
    phone.adapters.tileClient.getResponse = () => ({ status: 403 });

    await phone.downloadLayer();
    await advanceTime(10 * MINUTE_MS);

    expect(phone.getDownload().errorCode).toBe("tiles_refused");
    expect(phone.adapters.tileClient.requestedUrls).toHaveLength(4);
  });

  test("waits 5 s after a 429", async () => {
    const phone = await createMapPhone();
    phone.adapters.tileClient.getResponse = () => ({ status: 429 });
    await phone.downloadLayer();
    phone.adapters.tileClient.getResponse = () => ({ status: 200 });

    await advanceTime(5 * SECOND_MS - 1);
    expect(phone.getTilePaths()).toEqual([]);
    await advanceTime(1);

    expect(phone.getDownload().state).toBe("complete");
  });

  test("waits for the Retry-After of a 429", async () => {
    const phone = await createMapPhone();
    phone.adapters.tileClient.getResponse = () => ({
      status: 429,
      headers: { "retry-after": "60" },
    });
    await phone.downloadLayer();
    phone.adapters.tileClient.getResponse = () => ({ status: 200 });

    await advanceTime(MINUTE_MS - 1);
    expect(phone.getTilePaths()).toEqual([]);
    await advanceTime(1);

    expect(phone.getDownload().state).toBe("complete");
  });

  test("fails at once for a Retry-After of one hour", async () => {
    const phone = await createMapPhone();
    phone.adapters.tileClient.getResponse = () => ({
      status: 429,
      headers: { "retry-after": "3600" },
    });

    await phone.downloadLayer();

    expect(phone.getDownload().state).toBe("failed");
  });

  test("stores no error document that arrives with status 200", async () => {
    const phone = await createMapPhone();
    phone.adapters.tileClient.getResponse = () => ({
      status: 200,
      bytes: new TextEncoder().encode("<ServiceExceptionReport/>"),
    });

    await phone.downloadLayer();
    await advanceTime(MINUTE_MS);

    expect(phone.getTilePaths()).toEqual([]);
    expect(phone.getDownload().state).toBe("failed");
  });

  test("reports a full storage", async () => {
    const phone = await createMapPhone();
    phone.adapters.fileStore.writeFile = () =>
      Promise.reject(new Error("ENOSPC"));

    await phone.downloadLayer();

    expect(phone.getDownload()).toMatchObject({
      state: "failed",
      errorCode: "tiles_not_stored",
    });
  });
});
