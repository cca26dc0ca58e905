import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LoadFallback } from "@/components/common/LoadFallback";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { usePostFeed } from "@/hooks/posts/usePostFeed";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { FeedScope } from "@/services/database/queries/feeds";
import type { PostWithAuthor } from "@/services/database/queries/posts";
import { spacing } from "@/theme";

import { COMPOSE_BUTTON_SIZE } from "./ComposeButton";
import { FeedFooter } from "./FeedFooter";
import { PostCard } from "./PostCard";
import { PostMenu } from "./PostMenu";

// Within this scroll offset, new posts push the list down. Beyond it, the reader keeps their position.
const TOP_THRESHOLD = 120;

interface Props {
  /** Give the feed a `key` if its scope changes. */
  scope: FeedScope;
  /** Scrolls with the posts, and spans the screen's width. */
  header: ReactNode;
  emptyState: ReactNode;
  /** Called on pull-to-refresh, for the header's data. */
  onRefresh?: () => void;
}

export function PostFeed({
  scope,
  header,
  emptyState,
  onRefresh,
}: Props): ReactNode {
  const { posts, loadState, nextPageStatus, loadNextPage } = usePostFeed(scope);
  const paddingBottom = useBottomPadding() + COMPOSE_BUTTON_SIZE + spacing.gap;
  const listRef = useRef<FlashListRef<PostWithAuthor>>(null);
  const [menuPost, setMenuPost] = useState<PostWithAuthor | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const unsentPostId = posts.find((post) => post.receivedAt === null)?.id;

  useEffect(() => {
    if (unsentPostId) {
      listRef.current?.scrollToTop();
    }
  }, [unsentPostId]);

  function refreshFeed(): void {
    loadState.refresh();
    onRefresh?.();
  }

  function openMenu(post: PostWithAuthor): void {
    setMenuPost(post);
    setIsMenuVisible(true);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={posts}
        keyExtractor={(post) => post.id}
        getItemType={(post) => (post.mediaKeys.length > 0 ? "photo" : "text")}
        renderItem={({ item: post }) => (
          <View style={styles.item}>
            <PostCard
              post={post}
              hasAudienceBadge={!("groupId" in scope)}
              onComment={() => router.push(`/posts/${post.id}`)}
              onOpenMenu={() => openMenu(post)}
            />
          </View>
        )}
        maintainVisibleContentPosition={{
          autoscrollToTopThreshold: TOP_THRESHOLD,
        }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={renderRefreshControl({
          ...loadState,
          refresh: refreshFeed,
        })}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          <View style={styles.item}>
            <LoadFallback
              loadState={loadState}
              skeleton={<SkeletonCard rowCount={1} hasPicture />}
            >
              {emptyState}
            </LoadFallback>
          </View>
        }
        ListFooterComponent={
          posts.length > 0 ? (
            <FeedFooter status={nextPageStatus} onLoad={loadNextPage} />
          ) : null
        }
        ListFooterComponentStyle={styles.item}
      />
      {menuPost && (
        <PostMenu
          post={menuPost}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.cardMargin, paddingBottom: spacing.gap },
});
