import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { PostThread } from "@/components/posts/PostThread";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { usePull } from "@/hooks/usePull";
import { findVisiblePost } from "@/services/database/queries/posts";
import { createPostPull } from "@/services/sync/features/posts/postPull";

export default function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const loadState = usePull(createPostPull(postId));
  const post = useDatabaseQuery(findVisiblePost, postId);

  return (
    <Screen>
      <ScreenHeader title={t("posts.title")} />
      {post ? (
        <PostThread post={post} loadState={loadState} />
      ) : (
        <CardStack>
          <LoadFallback
            loadState={loadState}
            skeleton={<SkeletonCard rowCount={1} hasPicture />}
          />
        </CardStack>
      )}
    </Screen>
  );
}
