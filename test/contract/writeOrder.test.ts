import { randomUUID } from "node:crypto";

import { BACKENDS } from "./support/backends";

function patchProfile(user, writeSequence: string, changes = {}) {
  return user.api.patch("/me", changes, {
    headers: { "X-Write-Sequence": writeSequence },
  });
}

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("a lower sequence number gets write_superseded", async () => {
    const user = await createUser();
    await patchProfile(user, "profile=2");

    expect(await patchProfile(user, "profile=1")).toMatchObject({
      status: 409,
      data: { code: "write_superseded" },
    });
  });

  test.each(["profile=2", "profile=3", "inbox=1"])(
    "%s is accepted after profile=2",
    async (writeSequence) => {
      const user = await createUser();
      await patchProfile(user, "profile=2");

      expect((await patchProfile(user, writeSequence)).status).toBe(200);
    },
  );

  test("a refused request supersedes nothing", async () => {
    const user = await createUser();
    await patchProfile(user, "profile=2", { photoKey: randomUUID() });

    expect((await patchProfile(user, "profile=1")).status).toBe(200);
  });
});
