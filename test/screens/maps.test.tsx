import { act, screen } from "expo-router/testing-library";

import { MINUTE_MS } from "@/lib/time";
import { saveFeatures } from "@/services/operations/features";
import { addMapRaster } from "@/test/support/mapRasters";
import { createSignedInPhone } from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  pressElement,
  renderApp,
} from "@/test/support/renderApp";
import { createLocalTerritory } from "@/test/support/territories";

const OWN_POSITION = { lat: 46.005, lon: 5.02 };

async function createTerritoryPhone() {
  const phone = await createSignedInPhone();
  const territoryId = createLocalTerritory(phone.session);
  return Object.assign(phone, { territoryId });
}

async function selectLayer(layerName: string) {
  await pressButton("Fond de carte");
  await pressElement(screen.getByRole("radio", { name: layerName }));
}

test("the cadastre draws the operator's raster with its attribution", async () => {
  const phone = await createTerritoryPhone();
  await addMapRaster(phone, { id: "parcels", layer: "cadastre" });
  await renderApp(phone, "/map");

  await selectLayer("Cadastre");

  expect(phone.adapters.mapEngine.mapProps.rasters).toMatchObject([
    { id: "parcels" },
  ]);
  expect(screen.getByText("© IGN")).toBeOnTheScreen();
});

test("a cadastre that is not configured shows an explanation", async () => {
  await renderApp(await createTerritoryPhone(), "/map");

  await selectLayer("Cadastre");

  expect(screen.getByText(/^Aucun cadastre n’est configuré/)).toBeOnTheScreen();
});

test("a style that has loaded stays when the network drops", async () => {
  const phone = await createTerritoryPhone();
  await renderApp(phone, "/map");
  act(() => phone.adapters.mapEngine.mapProps.onStyleLoad());

  await act(() => phone.setConnected(false));

  expect(phone.adapters.mapEngine.mapProps.mapboxStyle).not.toBeNull();
});

test("an explanation replaces the map when there is no Mapbox token", async () => {
  const phone = await createTerritoryPhone();
  phone.adapters.mapEngine.isConfigured = false;

  await renderApp(phone, "/map");

  expect(screen.getByText(/MAPBOX_ACCESS_TOKEN/)).toBeOnTheScreen();
  expect(screen.queryByTestId("map")).toBeNull();
});

test("the locate button asks for the permission, then centres the map", async () => {
  const phone = await createTerritoryPhone();
  phone.adapters.positionProvider.permission = "undetermined";
  phone.adapters.positionProvider.setPosition(OWN_POSITION);
  await renderApp(phone, "/map");

  await pressButton("Centrer sur ma position");

  expect(phone.adapters.mapEngine.mapProps.initialCamera.center).toEqual(
    OWN_POSITION,
  );
  expect(screen.getByLabelText("Votre position")).toBeOnTheScreen();
});

test("the locate button leads to the settings when the permission is blocked", async () => {
  const phone = await createTerritoryPhone();
  phone.adapters.positionProvider.permission = "blocked";
  await renderApp(phone, "/map");

  await pressButton("Autoriser la localisation");

  expect(
    screen.getByRole("button", { name: "Ouvrir les réglages" }),
  ).toBeOnTheScreen();
});

test("the own position is marked as old when fixes stop", async () => {
  const phone = await createTerritoryPhone();
  phone.adapters.positionProvider.setPosition(OWN_POSITION);
  await renderApp(phone, "/map");

  await advanceAppTime(3 * MINUTE_MS);

  expect(
    screen.getByLabelText("Votre dernière position connue"),
  ).toBeOnTheScreen();
});

test("a new fix or a pan does not render the territory's shapes again", async () => {
  const phone = await createTerritoryPhone();
  const { mapEngine, positionProvider } = phone.adapters;
  await renderApp(phone, "/map");
  const shapesProps = mapEngine.shapes.get("territory");

  act(() => positionProvider.setPosition(OWN_POSITION));
  mapEngine.panTo(OWN_POSITION);
  await advanceAppTime();

  expect(mapEngine.shapes.get("territory")).toBe(shapesProps);
});

test("many points get markers only once few of them are in view", async () => {
  const phone = await createTerritoryPhone();
  saveFeatures(
    phone.session,
    phone.territoryId,
    Array.from({ length: 200 }, (_, index) => ({
      type: "poi",
      category: "stand",
      name: "",
      geometry: { type: "Point", coordinates: [5 + index * 0.00005, 46.005] },
    })),
  );
  await renderApp(phone, "/map");
  expect(screen.queryAllByTestId("map-marker")).toEqual([]);

  phone.adapters.mapEngine.panTo({ lat: 46.005, lon: 5 }, 19);
  await advanceAppTime();

  expect(screen.getAllByTestId("map-marker").length).toBeLessThan(20);
});

test("the storage screen downloads a territory's map", async () => {
  await renderApp(await createTerritoryPhone(), "/offline-maps");

  await pressButton(/^Télécharger la carte/);

  expect(screen.getByText("Téléchargé · 2,0 Mo")).toBeOnTheScreen();
});

test("deleting an offline map needs a confirmation", async () => {
  const phone = await createTerritoryPhone();
  await renderApp(phone, "/offline-maps");
  await pressButton(/^Télécharger la carte/);

  await pressButton("Supprimer : Satellite");
  expect(phone.adapters.mapboxPacks.packs.size).toBe(1);
  await pressButton("Supprimer");

  expect(phone.adapters.mapboxPacks.packs.size).toBe(0);
});
