import * as Mapbox from "@rnmapbox/maps";

import { createMapboxPacks } from "@/services/device/adapters/mapboxPacks";
import type { AppConfiguration } from "@/services/device/configuration";
import { createMapboxTileSource } from "@/services/maps/mapboxTileSource";

const CONFIGURATION = { mapboxAccessToken: "pk.test" } as AppConfiguration;
const BOUNDS = { west: 5, south: 46, east: 5.01, north: 46.02 };

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe("the Mapbox TileSource over offlineManager", () => {
  const COMPLETE_STATUS = {
    completedResourceCount: 3,
    requiredResourceCount: 3,
    completedResourceSize: 900,
  } as never;

  function downloadLayer(layer) {
    return createMapboxTileSource(
      createMapboxPacks(CONFIGURATION),
    ).downloadRegion(
      { id: "region", layer, bounds: BOUNDS },
      { signal: new AbortController().signal, onProgress: jest.fn() },
    );
  }

  function mockExistingPack() {
    const pack = {
      resume: jest.fn(),
      status: async () => COMPLETE_STATUS,
      pause: jest.fn().mockRejectedValue(new Error("already cancelled")),
    };
    jest
      .spyOn(Mapbox.offlineManager, "getPack")
      .mockResolvedValue(pack as never);
    return pack;
  }

  beforeEach(() => {
    const completeDownload = async (_pack, onProgress) =>
      onProgress(undefined, COMPLETE_STATUS);
    jest
      .spyOn(Mapbox.offlineManager, "createPack")
      .mockImplementation(completeDownload);
    jest
      .spyOn(Mapbox.offlineManager, "subscribe")
      .mockImplementation(completeDownload);
  });

  test("creates a pack with north-east then south-west bounds", async () => {
    await downloadLayer("relief");

    expect(
      jest.mocked(Mapbox.offlineManager.createPack).mock.calls[0][0],
    ).toEqual({
      name: "region",
      styleURL: "mapbox://styles/mapbox/outdoors-v12",
      tilesets: ["mapbox://mapbox.mapbox-terrain-dem-v1"],
      bounds: [
        [5.01, 46.02],
        [5, 46],
      ],
      minZoom: 12,
      maxZoom: 16,
    });
  });

  test("subscribes again after 0 of 0 resources, on which the library unsubscribes", async () => {
    jest
      .mocked(Mapbox.offlineManager.createPack)
      .mockImplementation(async (_options, onProgress) =>
        onProgress(undefined, {
          completedResourceCount: 0,
          requiredResourceCount: 0,
        }),
      );

    await expect(downloadLayer("satellite")).resolves.toBe(900);
  });

  test("a pack that completes without any event succeeds at the stall timeout", async () => {
    jest.useFakeTimers();
    mockExistingPack();
    jest.mocked(Mapbox.offlineManager.subscribe).mockResolvedValue();

    const download = downloadLayer("satellite");
    await jest.runOnlyPendingTimersAsync();

    await expect(download).resolves.toBe(900);
  });

  test("resumes an existing pack", async () => {
    const pack = mockExistingPack();

    await expect(downloadLayer("satellite")).resolves.toBe(900);

    expect(pack.resume).toHaveBeenCalled();
    expect(Mapbox.offlineManager.createPack).not.toHaveBeenCalled();
  });

  test("creates an existing pack again if it has an extra tileset", async () => {
    const pack = mockExistingPack();

    await downloadLayer("relief");

    expect(pack.resume).not.toHaveBeenCalled();
    expect(Mapbox.offlineManager.createPack).toHaveBeenCalled();
  });
});
