import { router } from "expo-router";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { joinDetails } from "@/lib/formatting";
import {
  getPostKey,
  type PostWithAuthor,
} from "@/services/database/queries/posts";
import { spacing } from "@/theme";

import { AudienceBadge } from "./AudienceBadge";
import { AuthorLink } from "./AuthorLink";
import { PhotoCarousel } from "./PhotoCarousel";
import { PostActionBar } from "./PostActionBar";
import { PostExcerpt } from "./PostExcerpt";

interface Props {
  post: PostWithAuthor;
  /** Shows the whole text, on the post's own screen. */
  isExpanded?: boolean;
  hasAudienceBadge?: boolean;
  onComment: () => void;
  onOpenMenu: () => void;
}

export function PostCard({
  post,
  isExpanded = false,
  hasAudienceBadge = true,
  onComment,
  onOpenMenu,
}: Props): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(getPostKey(post.id));
  const age = useRelativeTime(post.createdAt);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AuthorLink
          author={post.author}
          details={joinDetails(age, post.editedAt && t("posts.edited"))}
        />
        <View style={styles.badge}>
          <SyncBadge state={syncStatus.state}>
            {hasAudienceBadge && <AudienceBadge post={post} />}
          </SyncBadge>
        </View>
      </View>
      {post.state === "under_review" && (
        <Notice icon={EyeSlashIcon} message={t("posts.underReview")} />
      )}
      {post.text !== "" &&
        (isExpanded ? (
          <AppText selectable>{post.text}</AppText>
        ) : (
          <PostExcerpt post={post} />
        ))}
      {post.mediaKeys.length > 0 && (
        // The key resets the carousel's position when the list recycles this card.
        <PhotoCarousel key={post.mediaKeys.join()} post={post} />
      )}
      {syncStatus.state === "failed" && (
        <SyncFailure
          key={post.id}
          item={syncStatus.failedItem}
          onEdit={() => router.push(`/posts/${post.id}/edit`)}
        />
      )}
      <PostActionBar
        post={post}
        onComment={onComment}
        onOpenMenu={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 0 },
  // A badge that does not fit beside the author's name moves below it.
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.gap,
    marginBottom: 2,
  },
  badge: { maxWidth: "100%" },
});
