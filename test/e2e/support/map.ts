import { expect, type Page } from "@playwright/test";
import type { Map as MaplibreMap } from "maplibre-gl";

import type { Coordinate } from "@/lib/geometry/types";

// dev/maplibre/MaplibreView.tsx sets the property.
type MapElement = HTMLElement & { map: MaplibreMap };

/** The topmost visible map. */
function getMap(page: Page) {
  return page.locator(".maplibregl-map").filter({ visible: true }).last();
}

export function getMapCamera(page: Page) {
  return getMap(page).evaluate(({ map }: MapElement) => ({
    center: { lat: map.getCenter().lat, lon: map.getCenter().lng },
    zoom: map.getZoom(),
  }));
}

/** Waits until every tile and shape has loaded or failed, and the camera is the same on two consecutive polls. */
export async function waitUntilMapIdle(page: Page) {
  let previousBounds: string | null = null;
  await expect
    .poll(
      async () => {
        const bounds = await getMap(page).evaluate(({ map }: MapElement) =>
          map.loaded() && !map.isMoving() ? map.getBounds().toString() : null,
        );
        const isIdle = bounds !== null && bounds === previousBounds;
        previousBounds = bounds;
        return isIdle;
      },
      { intervals: [100], timeout: 30_000 },
    )
    .toBe(true);
}

/** Moves the camera as a gesture of the user would. */
export async function setMapCamera(
  page: Page,
  center: Coordinate,
  zoom: number,
) {
  await waitUntilMapIdle(page);
  await getMap(page).evaluate(
    ({ map }: MapElement, camera) =>
      void map.jumpTo(camera, { originalEvent: new Event("wheel") }),
    { center, zoom },
  );
  await waitUntilMapIdle(page);
}

async function getScreenPoint(page: Page, coordinate: Coordinate) {
  await waitUntilMapIdle(page);
  return getMap(page).evaluate((element: MapElement, { lat, lon }) => {
    const { left, top } = element.getBoundingClientRect();
    const { x, y } = element.map.project([lon, lat]);
    return { x: left + x, y: top + y };
  }, coordinate);
}

/** Taps whatever is drawn at `coordinate`, which must be on screen. */
export async function tapMap(page: Page, coordinate: Coordinate) {
  const { x, y } = await getScreenPoint(page, coordinate);
  // A click event truncates its position to whole pixels.
  await page.mouse.click(Math.round(x), Math.round(y));
}

/** Drags the marker at `start`, or else the map. */
export async function dragOnMap(
  page: Page,
  start: Coordinate,
  end: Coordinate,
) {
  const startPoint = await getScreenPoint(page, start);
  const endPoint = await getScreenPoint(page, end);
  await page.mouse.move(startPoint.x, startPoint.y);
  await page.mouse.down();
  await page.mouse.move(endPoint.x, endPoint.y, { steps: 4 });
  await page.mouse.up();
}

/** Returns the fraction of the map's pixels that are opaque. The canvas is transparent where no tile is drawn. */
export function getTileCoverage(page: Page) {
  return getMap(page).evaluate(({ map }: MapElement) => {
    const sideSampleCount = 32;
    const context = new OffscreenCanvas(
      sideSampleCount,
      sideSampleCount,
    ).getContext("2d");
    // WebGL keeps a frame only until the end of the task that drew it.
    map.redraw();
    context.drawImage(map.getCanvas(), 0, 0, sideSampleCount, sideSampleCount);
    const { data } = context.getImageData(
      0,
      0,
      sideSampleCount,
      sideSampleCount,
    );
    const opaqueAlphas = data.filter(
      (value, index) => index % 4 === 3 && value === 255,
    );
    return opaqueAlphas.length / sideSampleCount ** 2;
  });
}

/** Asserts that tiles cover the whole map. */
export async function expectTilesDrawn(page: Page) {
  await waitUntilMapIdle(page);
  await expect.poll(() => getTileCoverage(page), { timeout: 30_000 }).toBe(1);
  await waitUntilMapIdle(page);
}
