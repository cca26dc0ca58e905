import {
  buildFeature,
  createFeature,
  createTerritory,
  createTerritoryLink,
  shareTerritory,
  SQUARE,
} from "@/test/support/api/territories";

import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  async function createOwnedTerritory() {
    const owner = await createUser();
    return { owner, territory: await createTerritory(owner) };
  }

  test("a redeemed link lists the territory with the viewer's share", async () => {
    const { owner, territory } = await createOwnedTerritory();
    const viewer = await createUser();
    const { id } = await createTerritoryLink(owner, territory.id);

    await viewer.api.post("/territory-links/redeem", { id });

    expect((await viewer.api.get("/territories")).data).toEqual([
      {
        territory,
        owner: expect.objectContaining({ id: owner.id }),
        role: "viewer",
        guestHuntStartsAt: null,
        guestAccessEndsAt: null,
        shares: [
          {
            territoryId: territory.id,
            recipientId: viewer.id,
            user: expect.objectContaining({ id: viewer.id }),
            group: null,
            role: "viewer",
          },
        ],
        link: null,
      },
    ]);
  });

  test("an older version gets the winning row", async () => {
    const { owner, territory } = await createOwnedTerritory();
    const feature = await createFeature(owner, territory.id);

    const response = await owner.api.post("/features", {
      ...feature,
      name: "Older",
      updatedAt: "2020-01-01T00:00:00.000Z",
    });

    expect(response).toMatchObject({ status: 200, data: feature });
  });

  test("a page holds the features after afterRevision", async () => {
    const { owner, territory } = await createOwnedTerritory();
    await createFeature(owner, territory.id);
    const { id, updatedAt } = await createFeature(owner, territory.id);

    const { data } = await owner.api.get(
      `/territories/${territory.id}/features?afterRevision=1`,
    );

    expect(data).toEqual({
      features: [
        {
          id,
          territoryId: territory.id,
          type: "boundary",
          name: "Limite",
          category: null,
          standNumber: null,
          notes: null,
          geometry: SQUARE,
          updatedAt,
          deleted: false,
        },
      ],
      revision: 2,
      hasMore: false,
    });
  });

  test("a viewer's write gets territory_read_only", async () => {
    const { owner, territory } = await createOwnedTerritory();
    const viewer = await createUser();
    await shareTerritory(owner, territory.id, { userId: viewer.id });

    const response = await viewer.api.post(
      "/features",
      buildFeature({ territoryId: territory.id }),
    );

    expect(response).toMatchObject({
      status: 403,
      data: { code: "territory_read_only" },
    });
  });
});
