import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { BACKENDS } from "./support/backends";

function createBearerOptions(token: string) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

describe.each(BACKENDS)("$name", ({ createUser, createSocket }) => {
  test("GET /me returns the profile's fields", async () => {
    const user = await createUser("Claire Martin");

    expect((await user.api.get("/me")).data).toEqual({
      id: user.id,
      displayName: "Claire Martin",
      country: "FR",
      email: user.account.email,
      photoKey: null,
      photoUrl: null,
      locale: "fr",
      role: "member",
      isMailEnabled: true,
      createdAt: expect.stringMatching(/\.\d{3}Z$/),
    });
  });

  test("a response carries the server's time", async () => {
    const { headers } = await (await createUser()).api.get("/me");

    expect(Date.parse(headers["x-server-time"])).toBeGreaterThan(0);
  });

  test("an unknown access token gets 401", async () => {
    const response = await (
      await createUser()
    ).api.get("/me", createBearerOptions("unknown"));

    expect(response).toMatchObject({
      status: 401,
      data: { code: "invalid_token" },
    });
  });

  test("a refresh token gets 401 after sign-out", async () => {
    const { api, refreshToken } = await createUser();

    await api.post("/auth/sign-out", {}, createBearerOptions(refreshToken));

    expect(
      (await api.post("/auth/refresh", {}, createBearerOptions(refreshToken)))
        .status,
    ).toBe(401);
  });

  test("a replayed upload gets 200 with the same mediaKey", async () => {
    const { api } = await createUser();
    const form = new FormData();
    form.append("id", randomUUID());
    form.append("file", new Blob([readFileSync("assets/images/icon.png")]));

    await api.post("/media", form);

    expect(await api.post("/media", form)).toMatchObject({
      status: 200,
      data: { mediaKey: form.get("id") },
    });
  });

  test("an unknown photoKey gets media_not_found", async () => {
    const response = await (
      await createUser()
    ).api.patch("/me", { photoKey: randomUUID() });

    expect(response).toMatchObject({
      status: 422,
      data: { code: "media_not_found" },
    });
  });

  test("a refused handshake stops the socket's reconnection", async () => {
    const socket = createSocket("unknown");

    await new Promise((resolve) =>
      socket.on("connect_error", resolve).connect(),
    );

    expect(socket.active).toBe(false);
  });
});
