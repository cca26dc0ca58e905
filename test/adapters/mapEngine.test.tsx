import * as Mapbox from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { NativeModules, PixelRatio, Platform, View } from "react-native";

import { createMapEngine } from "@/services/device/adapters/mapEngine";
import type { AppConfiguration } from "@/services/device/configuration";
import type { MapViewProps } from "@/services/device/interfaces/mapEngine";
import { MAPBOX_STYLES } from "@/services/maps/mapboxTileSource";

const CONFIGURATION = { mapboxAccessToken: "pk.test" } as AppConfiguration;
const COORDINATE = { lat: 46, lon: 5 };
const BOUNDS = { west: 5, south: 46, east: 5.01, north: 46.02 };

// The library's mock lacks this event, which both native modules have.
NativeModules.RNMBXModule.EventTypes.CameraChanged = "CameraChanged";

const engine = createMapEngine(CONFIGURATION);

afterEach(() => jest.restoreAllMocks());

async function renderMap(
  props: Partial<MapViewProps> = {},
  children?: ReactNode,
) {
  render(
    <engine.MapView
      ref={null}
      initialCamera={{ center: COORDINATE, zoom: 14 }}
      mapboxStyle={MAPBOX_STYLES.satellite}
      backgroundColor="white"
      rasters={[]}
      isInteractive
      logoPosition={{ left: 0, bottom: 0 }}
      onStyleLoad={jest.fn()}
      onCameraChange={jest.fn()}
      onPress={jest.fn()}
      {...props}
    >
      {children}
    </engine.MapView>,
  );
  await act(async () => undefined);
  // MapView mounts its children after its first layout.
  await act(async () =>
    fireEvent(screen.root, "layout", {
      nativeEvent: { layout: { width: 390, height: 844 } },
    }),
  );
}

function getProps(componentType) {
  return screen.UNSAFE_getByType(componentType).props;
}

test("sets the access token", async () => {
  await renderMap();

  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith(
    "pk.test",
  );
});

test("disables telemetry", async () => {
  await renderMap();

  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(
    false,
  );
});

test("is not configured without an access token", () => {
  expect(
    createMapEngine({ ...CONFIGURATION, mapboxAccessToken: "" }).isConfigured,
  ).toBe(false);
});

test("draws the style north-up in a texture view, at the initial camera", async () => {
  await renderMap();

  expect(getProps(Mapbox.MapView)).toMatchObject({
    styleURL: "mapbox://styles/mapbox/satellite-streets-v12",
    surfaceView: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
  expect(
    screen.UNSAFE_getByProps({ maxZoomLevel: 19 }).props.defaultSettings,
  ).toEqual({ centerCoordinate: [5, 46], zoomLevel: 14 });
});

test("uses an inline style with no source when there is no Mapbox style", async () => {
  await renderMap({ mapboxStyle: null });

  expect(JSON.parse(getProps(Mapbox.MapView).styleJSON)).toEqual({
    version: 8,
    sources: {},
    layers: [expect.objectContaining({ type: "background" })],
  });
});

test("draws relief as a hillshade of Mapbox's elevation", async () => {
  await renderMap({ mapboxStyle: MAPBOX_STYLES.relief });

  expect(getProps(Mapbox.RasterDemSource)).toMatchObject({
    id: getProps(Mapbox.HillshadeLayer).sourceID,
    url: "mapbox://mapbox.mapbox-terrain-dem-v1",
    tileSize: 514,
    maxZoomLevel: 14,
  });
});

test("passes a raster's template, limits and slot", async () => {
  const urlTemplate = "file:///tiles/{z}/{x}/{y}.png";

  await renderMap({
    rasters: [
      {
        id: "stored",
        slot: "top",
        urlTemplate,
        tileSizePx: 256,
        minTileZoom: 12,
        maxTileZoom: 16,
        bounds: BOUNDS,
        maxMapZoom: 15.5,
      },
    ],
  });

  expect(getProps(Mapbox.RasterSource)).toMatchObject({
    tileUrlTemplates: [urlTemplate],
    tileSize: 256,
    minZoomLevel: 12,
    maxZoomLevel: 16,
    sourceBounds: [5, 46, 5.01, 46.02],
  });
  expect(getProps(Mapbox.RasterLayer)).toMatchObject({
    belowLayerID: "raster-slot-top",
    maxZoomLevel: 15.5,
  });
});

test("turns a style-spec layer into a layer of its shape source", async () => {
  await renderMap(
    {},
    <engine.Shapes
      id="draft"
      shape={{ type: "Point", coordinates: [5, 46] }}
      layers={[{ id: "line", type: "line", paint: { "line-width": 3 } }]}
    />,
  );

  expect(getProps(Mapbox.LineLayer)).toMatchObject({
    id: "draft-line",
    sourceID: "draft",
    style: { lineWidth: 3 },
  });
});

test("sizes the hitbox in the platform's unit", async () => {
  await renderMap(
    {},
    <engine.Shapes
      id="draft"
      shape={{ type: "Point", coordinates: [5, 46] }}
      layers={[]}
    />,
  );

  expect(getProps(Mapbox.ShapeSource).hitbox.width).toBe(
    Platform.select({ ios: 32, android: 32 * PixelRatio.get() }),
  );
});

test("never hides a marker that overlaps another", async () => {
  await renderMap(
    {},
    <engine.Marker
      coordinate={COORDINATE}
      anchor={{ x: 0.5, y: 1 }}
      isOnTop
      isPressable
    >
      <View />
    </engine.Marker>,
  );

  expect(getProps(Mapbox.MarkerView)).toMatchObject({
    coordinate: [5, 46],
    allowOverlap: true,
    allowOverlapWithPuck: true,
  });
});

test("reports where a draggable marker is dropped", async () => {
  const onDragEnd = jest.fn();
  jest.spyOn(Mapbox.PointAnnotation.prototype, "refresh").mockImplementation();
  await renderMap(
    {},
    <engine.DraggableMarker
      id="vertex"
      label="Sommet"
      coordinate={COORDINATE}
      onDragEnd={onDragEnd}
    >
      <View />
    </engine.DraggableMarker>,
  );

  getProps(Mapbox.PointAnnotation).onDragEnd({
    geometry: { coordinates: [6, 47] },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 47, lon: 6 });
});
