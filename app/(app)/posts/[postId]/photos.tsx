import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PhotoViewer } from "@/components/posts/PhotoViewer";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { findVisiblePost } from "@/services/database/queries/posts";

// On iOS, a swipe to the previous photo would otherwise close the screen.
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function PostPhotosScreen(): ReactNode {
  const { postId, index } = useLocalSearchParams<{
    postId: string;
    index?: string;
  }>();
  const mediaKeys = useDatabaseQuery(findVisiblePost, postId)?.mediaKeys ?? [];
  if (mediaKeys.length === 0) {
    return <Redirect href={`/posts/${postId}`} />;
  }

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PhotoViewer
        mediaKeys={mediaKeys}
        initialIndex={Number(index) in mediaKeys ? Number(index) : 0}
      />
    </>
  );
}
