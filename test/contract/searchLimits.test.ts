import { randomUUID } from "node:crypto";

import {
  fetchJoinableGroups,
  MAX_GROUP_SEARCH_COUNT,
} from "@/services/api/groups";
import { fetchUsers, MAX_USER_SEARCH_COUNT } from "@/services/api/users";
import { createGroup } from "@/test/support/api/groups";

import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("a hunter search stops at the app's MAX_USER_SEARCH_COUNT", async () => {
    const name = randomUUID();
    for (let index = 0; index <= MAX_USER_SEARCH_COUNT; index += 1) {
      await createUser(name);
    }
    const { api } = await createUser();

    expect(await fetchUsers(api, { query: name })).toHaveLength(
      MAX_USER_SEARCH_COUNT,
    );
  });

  test("a group search stops at the app's MAX_GROUP_SEARCH_COUNT", async () => {
    const name = randomUUID();
    const admin = await createUser();
    for (let index = 0; index <= MAX_GROUP_SEARCH_COUNT; index += 1) {
      await createGroup(admin, { name });
    }
    const { api } = await createUser();

    expect(await fetchJoinableGroups(api, name)).toHaveLength(
      MAX_GROUP_SEARCH_COUNT,
    );
  });
});
