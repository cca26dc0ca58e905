import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PostForm } from "@/components/posts/PostForm";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { findVisiblePost, getPostKey } from "@/services/database/queries/posts";
import { updatePost } from "@/services/operations/posts";

export default function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const post = useDatabaseQuery(findVisiblePost, postId);
  if (post?.authorId !== session.userId) {
    return <Redirect href={`/posts/${postId}`} />;
  }

  const { text, mediaKeys, audience, groupId, receivedAt, commentCount } = post;
  return (
    <PostForm
      title={t("posts.form.editTitle")}
      submitLabel={t(receivedAt ? "common.actions.save" : "posts.form.publish")}
      draftKey={getPostKey(postId)}
      defaultValues={{ text, mediaKeys, audience, groupId }}
      isAudienceLocked={
        receivedAt !== null && audience !== "public" && commentCount > 0
      }
      onSave={(values) => updatePost(session, postId, values)}
    />
  );
}
