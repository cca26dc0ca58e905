import { FIRST_COMMENT_COUNT } from "@/services/api/posts";
import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

import { getUserSummary } from "./accounts";

function getCursor({ receivedAt, id }) {
  return `${receivedAt}_${id}`;
}

/** Shows every post to every user, in every feed: pytest covers visibility and filters. */
export function registerPostsRoutes(server: FakeServer) {
  const posts = server.getTable("posts");
  const comments = server.getTable("comments");

  function getComments(postId: string) {
    return [...comments.values()].filter(
      (comment) => comment.postId === postId,
    );
  }

  function addAuthor(row) {
    return { ...row, author: getUserSummary(server, row.authorId) };
  }

  function serializePost(row, userId: string) {
    const { likerIds, ...post } = row;
    return {
      ...addAuthor(post),
      groupName: server.getTable("groups").get(post.groupId)?.name ?? null,
      likeCount: likerIds.size,
      isLiked: likerIds.has(userId),
      commentCount: getComments(post.id).length,
    };
  }

  function insertOnce(table, row) {
    const isCreated = !table.has(row.id);
    if (isCreated) {
      table.set(row.id, { createdAt: server.getTimestamp(), ...row });
    }
    return isCreated ? 201 : 200;
  }

  function addPostRoute(method: string, path: string, handler) {
    server.addRoute(method, path, (request) => {
      const post = posts.get(request.params?.postId ?? request.body.postId);
      return post
        ? handler(post, request)
        : createErrorResponse(404, "post_not_found");
    });
  }

  server.addRoute(
    "GET",
    "/posts",
    ({ userId, query: { cursor, limit = 20 } }) => {
      const olderPosts = [...posts.values()]
        .filter((post) => !cursor || getCursor(post) < cursor)
        .sort((first, second) =>
          getCursor(first) < getCursor(second) ? 1 : -1,
        );
      return {
        status: 200,
        data: {
          posts: olderPosts
            .slice(0, limit)
            .map((post) => serializePost(post, userId)),
          nextCursor:
            olderPosts.length > limit ? getCursor(olderPosts[limit - 1]) : null,
        },
      };
    },
  );
  server.addRoute("POST", "/posts", ({ userId, body }) => ({
    status: insertOnce(posts, {
      groupId: null,
      mediaKeys: [],
      ...body,
      authorId: userId,
      state: "published",
      receivedAt: server.getTimestamp(),
      editedAt: null,
      likerIds: new Set(),
    }),
    data: serializePost(posts.get(body.id), userId),
  }));
  addPostRoute("GET", "/posts/:postId", (post, { userId }) => ({
    status: 200,
    data: serializePost(post, userId),
  }));
  addPostRoute("PATCH", "/posts/:postId", (post, { userId, body }) => ({
    status: 200,
    data: serializePost(
      Object.assign(post, body, { editedAt: server.getTimestamp() }),
      userId,
    ),
  }));
  addPostRoute("PUT", "/posts/:postId/like", (post, { userId, body }) => {
    post.likerIds[body.isLiked ? "add" : "delete"](userId);
    return { status: 204 };
  });
  addPostRoute("GET", "/posts/:postId/comments", (post) => ({
    status: 200,
    data: getComments(post.id).map(addAuthor),
  }));
  server.addRoute("GET", "/comments", ({ query }) => ({
    status: 200,
    data: query.postIds
      .split(",")
      .flatMap((postId) => getComments(postId).slice(0, FIRST_COMMENT_COUNT))
      .map(addAuthor),
  }));
  addPostRoute("POST", "/comments", (_post, { userId, body }) => ({
    status: insertOnce(comments, {
      ...body,
      authorId: userId,
      isDeleted: false,
    }),
    data: addAuthor(comments.get(body.id)),
  }));
  for (const tableName of ["posts", "comments"]) {
    server.addRoute("DELETE", `/${tableName}/:id`, ({ params }) => {
      server.getTable(tableName).delete(params.id);
      return { status: 204 };
    });
  }
  server.addRoute("POST", "/flags", ({ body }) => ({
    status: insertOnce(server.getTable("flags"), body),
  }));
}
