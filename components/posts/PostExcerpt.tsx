import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import type { Post } from "@/services/database/schema/posts";

const COLLAPSED_LINE_COUNT = 6;
// More characters than COLLAPSED_LINE_COUNT lines hold on a wide phone, so a collapsed text always has a remainder.
const MAX_UNCOLLAPSED_LENGTH = 360;

/** A post's text in a feed. It opens the post. */
export function PostExcerpt({ post: { id, text } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const isCollapsed =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split("\n").length > COLLAPSED_LINE_COUNT;

  return (
    <Touchable role="link" onPress={() => router.push(`/posts/${id}`)}>
      <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsed && (
        <AppText variant="bodyStrong" color="primary">
          {t("posts.readMore")}
        </AppText>
      )}
    </Touchable>
  );
}
