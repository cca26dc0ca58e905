import { getDistanceM } from "@/lib/geometry/direction";
import { containsBounds, getPointBounds } from "@/lib/maps/boundsRelations";
import { getFramingCamera, getScaleBar, getViewport } from "@/lib/maps/camera";
import { getRegionBounds } from "@/lib/maps/offlineRegions";
import { getCoveringTiles, getTileUrl } from "@/lib/maps/tiles";

const SQUARE_BOUNDS = { west: 5, south: 46, east: 5.01, north: 46.01 };
const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

test("getFramingCamera fills the limiting dimension with the bounds", () => {
  const { bounds } = getViewport(
    getFramingCamera(SQUARE_BOUNDS, SIZE, NO_PADDING),
    SIZE,
  );

  expect(bounds).toMatchObject({
    west: expect.closeTo(5, 6),
    east: expect.closeTo(5.01, 6),
  });
});

test("getFramingCamera keeps the bounds above a bottom padding of half the view", () => {
  const camera = getFramingCamera(SQUARE_BOUNDS, SIZE, {
    ...NO_PADDING,
    top: 1,
    bottom: 401,
  });

  const upperHalf = {
    ...getViewport(camera, SIZE).bounds,
    south: camera.center.lat,
  };
  expect(containsBounds(upperHalf, SQUARE_BOUNDS)).toBe(true);
});

test("getFramingCamera shows a single point at zoom 15", () => {
  expect(
    getFramingCamera(getPointBounds({ lat: 46, lon: 5 }), SIZE, NO_PADDING),
  ).toEqual({
    center: { lat: expect.closeTo(46, 6), lon: expect.closeTo(5, 6) },
    zoom: 15,
  });
});

test.each([
  { zoom: 10, expectedDistanceM: 5000 },
  { zoom: 14, expectedDistanceM: 200 },
  { zoom: 15, expectedDistanceM: 100 },
])(
  "getScaleBar measures $expectedDistanceM m at zoom $zoom",
  ({ zoom, expectedDistanceM }) => {
    const camera = { center: { lat: 46, lon: 5 }, zoom };

    const { distanceM, width } = getScaleBar(camera, 96);

    const { west, east } = getViewport(camera, { width, height: 1 }).bounds;
    expect(distanceM).toBe(expectedDistanceM);
    expect(
      getDistanceM({ lat: 46, lon: west }, { lat: 46, lon: east }) / distanceM,
    ).toBeCloseTo(1, 2);
  },
);

test("getRegionBounds adds 500 m around the territory", () => {
  const { west, north } = getRegionBounds(SQUARE_BOUNDS);

  const corner = { lat: 46.01, lon: 5 };
  expect(getDistanceM(corner, { ...corner, lon: west })).toBeCloseTo(500, 0);
  expect(getDistanceM(corner, { ...corner, lat: north })).toBeCloseTo(500, 0);
});

test("getCoveringTiles returns every tile that the bounds touch", () => {
  const tiles = getCoveringTiles(
    { west: -1, south: 1, east: 1, north: 2 },
    { minZoom: 0, maxZoom: 1 },
  );

  expect(tiles).toEqual([
    { zoom: 0, x: 0, y: 0 },
    { zoom: 1, x: 0, y: 0 },
    { zoom: 1, x: 1, y: 0 },
  ]);
});

test.each([
  { urlTemplate: "/{z}/{y}/{x}.png", expectedUrl: "/2/1/3.png" },
  {
    urlTemplate: "?BBOX={bbox-epsg-3857}",
    expectedUrl: "?BBOX=10018754.17,0.00,20037508.34,10018754.17",
  },
])("getTileUrl substitutes $urlTemplate", ({ urlTemplate, expectedUrl }) => {
  expect(getTileUrl(urlTemplate, { zoom: 2, x: 3, y: 1 })).toBe(expectedUrl);
});
