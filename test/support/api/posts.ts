import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import type { ApiSchemas } from "@/services/api/types";
import type { ApiUser } from "@/test/support/apiUsers";

/** Resolves to the photo's media key. */
export async function uploadPhoto(
  user: ApiUser,
  path = "assets/images/landscape-autumn.webp",
): Promise<string> {
  const form = new FormData();
  form.append("id", randomUUID());
  form.append("file", new Blob([readFileSync(path)]));
  return (await user.api.post("/media", form)).data.mediaKey;
}

export async function createPost(
  user: ApiUser,
  values: Partial<ApiSchemas["PostCreation"]> = {},
): Promise<ApiSchemas["Post"]> {
  const post = {
    id: randomUUID(),
    text: "Brume sur la Combe ce matin.",
    audience: "public",
    ...values,
  };
  return (await user.api.post("/posts", post)).data;
}

export async function createComment(
  user: ApiUser,
  postId: string,
  text = "Belle matinée !",
): Promise<ApiSchemas["Comment"]> {
  return (await user.api.post("/comments", { id: randomUUID(), postId, text }))
    .data;
}

export async function likePost(user: ApiUser, postId: string) {
  await user.api.put(`/posts/${postId}/like`, { isLiked: true });
}

export async function createFlag(
  user: ApiUser,
  flag: ApiSchemas["FlagCreation"],
) {
  await user.api.post("/flags", flag);
}

/** Resolves to the first page of the feed that `params` selects. */
export async function getFeedPosts(
  user: ApiUser,
  params = {},
): Promise<ApiSchemas["Post"][]> {
  return (await user.api.get("/posts", { params })).data.posts;
}

export async function grantModeratorRole(user: ApiUser) {
  await user.api.post("/dev/moderators", { email: user.account.email });
}
