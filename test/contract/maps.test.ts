import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("GET /map-rasters returns a list", async () => {
    const user = await createUser();

    expect(Array.isArray((await user.api.get("/map-rasters")).data)).toBe(true);
  });
});
