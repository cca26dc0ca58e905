import * as v from "valibot";

import { i18next } from "@/locales";

import { createTextSchema } from "./text";

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTO_COUNT = 4;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_COMMENT_COUNT = 500;
export const AUDIENCES = ["friends", "group", "public"] as const;

export const postFormSchema = v.pipe(
  v.object({
    text: createTextSchema({ maxLength: MAX_POST_LENGTH }),
    mediaKeys: v.pipe(
      v.array(v.string()),
      v.maxLength(MAX_POST_PHOTO_COUNT, () =>
        i18next.t("posts.form.tooManyPhotos", {
          maxCount: MAX_POST_PHOTO_COUNT,
        }),
      ),
    ),
    audience: v.picklist(AUDIENCES),
    groupId: v.nullable(v.string()),
  }),
  v.forward(
    v.check(
      ({ text, mediaKeys }) => text !== "" || mediaKeys.length > 0,
      () => i18next.t("posts.form.contentRequired"),
    ),
    ["text"],
  ),
);

export const commentFormSchema = v.object({
  text: createTextSchema({ minLength: 1, maxLength: MAX_COMMENT_LENGTH }),
});

export type PostFormValues = v.InferOutput<typeof postFormSchema>;
export type CommentFormValues = v.InferOutput<typeof commentFormSchema>;
