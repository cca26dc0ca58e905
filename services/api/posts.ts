import { splitIntoChunks } from "@/lib/arrays";

import type { paths } from "./schema";
import type { ApiClient, ApiSchemas } from "./types";

type FeedQuery = paths["/posts"]["get"]["parameters"]["query"];

export const FIRST_COMMENT_COUNT = 20;
const POSTS_PER_REQUEST = 20;

export async function fetchFeedPage(
  api: ApiClient,
  query: FeedQuery,
): Promise<ApiSchemas["FeedPage"]> {
  return (await api.get("/posts", { params: query })).data;
}

export async function fetchPost(
  api: ApiClient,
  postId: string,
): Promise<ApiSchemas["Post"]> {
  return (await api.get(`/posts/${postId}`)).data;
}

export async function postPost(
  api: ApiClient,
  post: ApiSchemas["PostCreation"],
): Promise<ApiSchemas["Post"]> {
  return (await api.post("/posts", post)).data;
}

export async function patchPost(
  api: ApiClient,
  postId: string,
  changes: ApiSchemas["PostUpdate"],
): Promise<ApiSchemas["Post"]> {
  return (await api.patch(`/posts/${postId}`, changes)).data;
}

export async function deletePost(
  api: ApiClient,
  postId: string,
): Promise<void> {
  await api.delete(`/posts/${postId}`);
}

export async function putLike(
  api: ApiClient,
  postId: string,
  like: ApiSchemas["Like"],
): Promise<void> {
  await api.put(`/posts/${postId}/like`, like);
}

export async function fetchComments(
  api: ApiClient,
  postId: string,
): Promise<ApiSchemas["Comment"][]> {
  return (await api.get(`/posts/${postId}/comments`)).data;
}

/** Returns the FIRST_COMMENT_COUNT oldest comments of each post. */
export async function fetchFirstComments(
  api: ApiClient,
  postIds: string[],
): Promise<ApiSchemas["Comment"][]> {
  const comments: ApiSchemas["Comment"][] = [];
  for (const batchIds of splitIntoChunks(postIds, POSTS_PER_REQUEST)) {
    const params = { postIds: batchIds.join(",") };
    comments.push(...(await api.get("/comments", { params })).data);
  }
  return comments;
}

export async function postComment(
  api: ApiClient,
  comment: ApiSchemas["CommentCreation"],
): Promise<ApiSchemas["Comment"]> {
  return (await api.post("/comments", comment)).data;
}

export async function deleteComment(
  api: ApiClient,
  commentId: string,
): Promise<void> {
  await api.delete(`/comments/${commentId}`);
}
