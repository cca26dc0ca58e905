import { getRegionBounds } from "@/lib/maps/offlineRegions";
import { MINUTE_MS } from "@/lib/time";
import { advanceTime } from "@/test/support/phone";

import { createMapPhone, getSquareTiles, SQUARE_BOUNDS } from "./support";

const OUTDOORS_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";

describe("the Mapbox TileSource", () => {
  test("asks for a pack of zoom 12 to 16 over the padded bounds", async () => {
    const phone = await createMapPhone();

    await phone.downloadLayer("relief");

    expect([...phone.adapters.mapboxPacks.packs.values()]).toEqual([
      {
        name: phone.getDownload().id,
        style: {
          url: OUTDOORS_STYLE_URL,
          hillshadeTileset: "mapbox://mapbox.mapbox-terrain-dem-v1",
        },
        bounds: getRegionBounds(SQUARE_BOUNDS),
        minZoom: 12,
        maxZoom: 16,
      },
    ]);
  });

  test("does not count 0 of 0 resources as complete", async () => {
    const phone = await createMapPhone();
    phone.adapters.mapboxPacks.isInstant = false;
    await phone.downloadLayer("satellite");

    phone.adapters.mapboxPacks.listeners.onProgress({
      completedResourceCount: 0,
      requiredResourceCount: 0,
      byteCount: 0,
    });
    await advanceTime();

    expect(phone.getDownload().state).toBe("queued");
  });

  test("fails a pack that never reports progress", async () => {
    const phone = await createMapPhone();
    phone.adapters.mapboxPacks.isInstant = false;

    await phone.downloadLayer("satellite");
    await advanceTime(10 * MINUTE_MS);

    expect(phone.getDownload()).toMatchObject({
      state: "failed",
      errorCode: "tiles_unreachable",
    });
  });

  test("draws offline a style that a pack holds", async () => {
    const phone = await createMapPhone();

    await phone.downloadLayer();

    expect(getSquareTiles(phone, { isOffline: true }).mapboxStyle).toEqual({
      url: OUTDOORS_STYLE_URL,
    });
  });

  test("draws no style offline without a pack", async () => {
    const phone = await createMapPhone();

    expect(getSquareTiles(phone, { isOffline: true }).mapboxStyle).toBeNull();
  });
});
