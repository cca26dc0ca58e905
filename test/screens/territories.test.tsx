import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { toCoordinate } from "@/lib/geometry/positions";
import { getFeatures } from "@/services/database/queries/features";
import {
  createFeature,
  createTerritory,
  createTerritoryLink,
  shareTerritory,
  SQUARE,
} from "@/test/support/api/territories";
import {
  createServerUser,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  pressElement,
  renderApp,
} from "@/test/support/renderApp";

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE.coordinates[0];

/** Opens the Map tab on an owned territory that holds `features`. */
async function openMapTab(features = []) {
  const phone = await createSignedInPhone();
  const { id } = await createTerritory(phone.user);
  for (const feature of features) {
    await createFeature(phone.user, id, feature);
  }
  await renderApp(phone, "/map");
  return {
    phone,
    getStoredFeatures: () => getFeatures(phone.session.database, id),
  };
}

async function pressMapPositions({ adapters }: Phone, positions: number[][]) {
  for (const position of positions) {
    await act(async () => adapters.mapEngine.pressMap(toCoordinate(position)));
  }
}

async function openFeatureSheet(name: RegExp) {
  await pressButton("Rechercher un élément");
  await pressButton(name);
}

test("creating a first territory shows the drawing tools", async () => {
  await renderApp(await createSignedInPhone(), "/map");

  await pressButton("Créer");
  fireEvent.changeText(
    screen.getByLabelText("Nom du territoire"),
    "Les Aulnes",
  );
  await pressButton("Créer le territoire");

  expect(screen.getByRole("button", { name: "Limite" })).toBeVisible();
});

describe("the map opened with the territoryId of a viewer's share", () => {
  beforeEach(async () => {
    const phone = await createSignedInPhone();
    const owner = await createServerUser(phone.server);
    await createTerritory(phone.user);
    const { id } = await createTerritory(owner, "Crêt de la Dôle");
    await shareTerritory(owner, id, { userId: phone.user.id });
    await renderApp(phone, `/map?territoryId=${id}`);
  });

  test("selects that territory", () => {
    expect(screen.getByText("Crêt de la Dôle")).toBeVisible();
  });

  test("has no drawing tool", () => {
    expect(screen.queryByRole("button", { name: "Limite" })).toBeNull();
  });
});

test("a crossing is marked and nothing is saved", async () => {
  const { phone, getStoredFeatures } = await openMapTab();
  await pressButton("Limite");

  await pressMapPositions(phone, [
    SOUTH_WEST,
    NORTH_EAST,
    SOUTH_EAST,
    NORTH_WEST,
  ]);
  await pressButton("Enregistrer");

  expect(screen.getByLabelText("Erreur de tracé")).toBeVisible();
  expect(getStoredFeatures()).toEqual([]);
});

test("undo restores the previous area", async () => {
  const { phone } = await openMapTab();
  await pressButton("Limite");
  await pressMapPositions(phone, [
    SOUTH_WEST,
    SOUTH_EAST,
    NORTH_EAST,
    NORTH_WEST,
  ]);

  await pressButton("Annuler la dernière action");

  expect(screen.getByText("42,9 ha")).toBeVisible();
});

test("a point at the map's centre becomes the next stand", async () => {
  const { phone, getStoredFeatures } = await openMapTab([
    {
      type: "poi",
      category: "stand",
      standNumber: 6,
      geometry: { type: "Point", coordinates: SOUTH_WEST },
    },
  ]);
  await pressButton("Point");

  await act(async () =>
    phone.adapters.mapEngine.panTo(toCoordinate(NORTH_EAST)),
  );
  await pressButton("Point ici");
  await pressButton("Enregistrer");

  expect(
    getStoredFeatures().find(({ standNumber }) => standNumber === 7).geometry
      .coordinates,
  ).toEqual(NORTH_EAST);
});

test("dragging a midpoint inserts a vertex into a saved shape", async () => {
  const { getStoredFeatures } = await openMapTab([
    { type: "drive", name: "La Combe" },
  ]);
  await openFeatureSheet(/^La Combe/);
  await pressButton("Retracer");

  fireEvent(
    screen.getByLabelText("Insérer un point après le point 1"),
    "dragEnd",
    { lon: 5.005, lat: 45.99 },
  );
  await pressButton("Enregistrer");

  expect(getStoredFeatures()[0].geometry.coordinates[0][1]).toEqual([
    5.005, 45.99,
  ]);
});

test("deleting a feature sends its tombstone after a confirmation", async () => {
  const { phone } = await openMapTab([{ type: "drive", name: "La Combe" }]);
  await openFeatureSheet(/^La Combe/);

  await pressButton("Supprimer");
  await pressButton("Supprimer");

  expect([...phone.server.getTable("features").values()]).toMatchObject([
    { deleted: true },
  ]);
});

test("the feature search ignores accents", async () => {
  await openMapTab([{ name: "Le gros chêne" }, { name: "La Combe" }]);
  await pressButton("Rechercher un élément");

  fireEvent.changeText(screen.getByRole("searchbox"), "chene");
  await advanceAppTime();

  expect(screen.getByLabelText(/sur la carte$/)).toHaveAccessibleName(
    "Voir Le gros chêne sur la carte",
  );
});

test("the owner shares with a hunter and makes them an editor", async () => {
  const phone = await createSignedInPhone();
  const hunter = await createServerUser(phone.server, "Claire Martin");
  const { id } = await createTerritory(phone.user);
  await renderApp(phone, `/territories/${id}`);

  await pressButton("Partager avec des chasseurs");
  fireEvent.changeText(screen.getByRole("searchbox"), "claire");
  await advanceAppTime();
  await pressElement(screen.getByRole("checkbox"));
  await pressButton(/^Ajouter/);
  await pressButton(/Claire Martin/);
  await pressButton(/Autoriser la modification/);

  expect((await hunter.api.get("/territories")).data).toMatchObject([
    { role: "editor" },
  ]);
});

test("a link opened while the app is running shows its territory", async () => {
  const { phone } = await openMapTab();
  const owner = await createServerUser(phone.server);
  const territory = await createTerritory(owner, "Bois de Freyr");
  const link = await createTerritoryLink(owner, territory.id);

  await act(async () => router.navigate(`/territory-link/${link.id}`));
  await advanceAppTime();

  expect(screen.getByText("Bois de Freyr")).toBeVisible();
});

test("a pasted message opens the territory of its link", async () => {
  const phone = await createSignedInPhone();
  const owner = await createServerUser(phone.server);
  const territory = await createTerritory(owner, "Bois de Freyr");
  const link = await createTerritoryLink(owner, territory.id);
  await renderApp(phone, "/territories");

  await pressButton("Coller un lien reçu");
  fireEvent.changeText(
    screen.getByLabelText("Lien de partage"),
    `Voici le territoire : layon://territory-link/${link.id} À samedi`,
  );
  await pressButton("Ouvrir le territoire");
  await advanceAppTime();

  expect(screen.getByText("Bois de Freyr")).toBeVisible();
});

test("the owner renames a territory", async () => {
  const phone = await createSignedInPhone();
  const { id } = await createTerritory(phone.user);
  await renderApp(phone, `/territories/${id}`);

  await pressButton("Renommer");
  fireEvent.changeText(
    screen.getByLabelText("Nom du territoire"),
    "Les Aulnes",
  );
  await pressButton("Enregistrer");

  expect(phone.server.getTable("territories").get(id).name).toBe("Les Aulnes");
});

test("a viewer leaves a territory", async () => {
  const phone = await createSignedInPhone();
  const owner = await createServerUser(phone.server);
  const { id } = await createTerritory(owner);
  await shareTerritory(owner, id, { userId: phone.user.id });
  await renderApp(phone, `/territories/${id}`);

  await pressButton("Quitter le territoire");
  await pressButton("Quitter");

  expect((await phone.user.api.get("/territories")).data).toEqual([]);
});
