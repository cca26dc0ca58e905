import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PostForm } from "@/components/posts/PostForm";
import { useSession } from "@/hooks/useSession";
import { createPost } from "@/services/operations/posts";

export default function NewPostScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { groupId = null, text = "" } = useLocalSearchParams<{
    groupId?: string;
    text?: string;
  }>();

  return (
    <PostForm
      title={t("posts.form.newTitle")}
      submitLabel={t("posts.form.publish")}
      // One draft per starting point, so that an earlier draft never replaces the requested group or text.
      draftKey={["newPost", groupId, text].join(":")}
      defaultValues={{
        text,
        mediaKeys: [],
        audience: groupId ? "group" : "friends",
        groupId,
      }}
      onSave={(values) => createPost(session, values)}
    />
  );
}
