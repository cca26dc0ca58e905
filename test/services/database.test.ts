import { createLiveQuery } from "@/services/database/liveQuery";
import { findFeed, storeFeed } from "@/services/database/queries/feeds";
import { getProfile } from "@/services/database/queries/users";
import { updateProfile } from "@/services/operations/profile";
import { createSignedInPhone } from "@/test/support/phone";

test("an upsert gives an omitted column its default", async () => {
  const { database } = (await createSignedInPhone()).session;

  storeFeed(database, { key: "feed" });

  expect(findFeed(database, "feed")).toEqual({
    key: "feed",
    nextCursor: null,
    extendedAtMs: 0,
  });
});

test("an upsert keeps the stored value of an omitted column", async () => {
  const { database } = (await createSignedInPhone()).session;
  storeFeed(database, { key: "feed", nextCursor: "cursor" });

  storeFeed(database, { key: "feed", extendedAtMs: 5 });

  expect(findFeed(database, "feed")).toMatchObject({
    nextCursor: "cursor",
    extendedAtMs: 5,
  });
});

test("a live query follows the tables of a prepared query", async () => {
  const { session } = await createSignedInPhone();
  const query = createLiveQuery(session.database, () =>
    getProfile(session.database),
  );
  query.getSnapshot();

  updateProfile(session, { displayName: "New name" });

  expect(query.getSnapshot().displayName).toBe("New name");
});
