import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCanDeletePost } from "@/hooks/posts/useCanDeletePost";
import { useSession } from "@/hooks/useSession";
import type { Post } from "@/services/database/schema/posts";
import { deletePost } from "@/services/operations/posts";

import { ContentMenu } from "./ContentMenu";

interface Props {
  post: Post;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function PostMenu({
  post,
  isVisible,
  onClose,
  onDeleted,
}: Props): ReactNode {
  const session = useSession();
  const canDelete = useCanDeletePost(post);

  function handleDelete(): void {
    deletePost(session, post);
    onDeleted?.();
  }

  return (
    <ContentMenu
      contentType="post"
      content={post}
      isVisible={isVisible}
      onClose={onClose}
      canDelete={canDelete}
      onDelete={handleDelete}
      onEdit={() => router.push(`/posts/${post.id}/edit`)}
    />
  );
}
