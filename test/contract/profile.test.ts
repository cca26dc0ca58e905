import {
  fetchOwnObservations,
  submitObservation,
} from "@/test/support/api/observations";

import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("GET /observations returns a submitted observation's fields", async () => {
    const user = await createUser();

    await submitObservation(user);

    expect(await fetchOwnObservations(user)).toEqual([
      {
        id: expect.any(String),
        userId: user.id,
        category: "wildlife_damage",
        lat: 46.005,
        lon: 5.005,
        accuracyM: null,
        description: "",
        mediaKey: null,
        status: "submitted",
        createdAt: expect.any(String),
      },
    ]);
  });

  test("a replayed observation gets 200 and the stored row", async () => {
    const user = await createUser();
    const { data } = await submitObservation(user);

    expect(
      await submitObservation(user, { id: data.id, category: "other" }),
    ).toMatchObject({ status: 200, data });
  });

  test("DELETE /me revokes the access token", async () => {
    const user = await createUser();

    await user.api.delete("/me");

    expect((await user.api.get("/me")).status).toBe(401);
  });
});
