import { randomUUID } from "node:crypto";

import { fetchFirstComments, FIRST_COMMENT_COUNT } from "@/services/api/posts";
import { createComment, createPost, likePost } from "@/test/support/api/posts";

import { BACKENDS } from "./support/backends";

const TIMESTAMP = expect.stringMatching(/\.\d{3}Z$/);

describe.each(BACKENDS)("$name", ({ createUser }) => {
  test("GET /posts/{id} returns the post's fields and counters", async () => {
    const user = await createUser("Claire Martin");
    const { id } = await createPost(user, {
      text: "Brume",
      audience: "friends",
    });
    await likePost(user, id);
    await createComment(user, id);

    expect((await user.api.get(`/posts/${id}`)).data).toEqual({
      id,
      authorId: user.id,
      author: {
        id: user.id,
        displayName: "Claire Martin",
        country: "FR",
        photoKey: null,
      },
      text: "Brume",
      audience: "friends",
      groupId: null,
      groupName: null,
      mediaKeys: [],
      state: "published",
      createdAt: TIMESTAMP,
      receivedAt: TIMESTAMP,
      editedAt: null,
      likeCount: 1,
      isLiked: true,
      commentCount: 1,
    });
  });

  test("a replayed post gets 200 with its first text", async () => {
    const user = await createUser();
    const { id, text } = await createPost(user);

    expect(
      await user.api.post("/posts", { id, text: "Autre", audience: "public" }),
    ).toMatchObject({ status: 200, data: { text } });
  });

  test("nextCursor continues the feed", async () => {
    const user = await createUser();
    await createPost(user);
    await createPost(user);
    const fetchPage = async (params) =>
      (await user.api.get("/posts", { params })).data;

    const firstPage = await fetchPage({ limit: 1 });
    const secondPage = await fetchPage({
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.posts, ...secondPage.posts]).toEqual(
      (await fetchPage({ limit: 2 })).posts,
    );
  });

  test("GET /comments stops at the app's FIRST_COMMENT_COUNT for each post", async () => {
    const user = await createUser();
    const postIds = [(await createPost(user)).id, (await createPost(user)).id];
    for (let index = 0; index <= FIRST_COMMENT_COUNT; index += 1) {
      await createComment(user, postIds[0]);
    }
    const otherComment = await createComment(user, postIds[1]);

    const comments = await fetchFirstComments(user.api, postIds);

    expect(comments).toHaveLength(FIRST_COMMENT_COUNT + 1);
    expect(comments).toContainEqual(otherComment);
  });

  test("a comment on an unknown post gets post_not_found", async () => {
    expect(await createComment(await createUser(), randomUUID())).toMatchObject(
      { code: "post_not_found" },
    );
  });
});
