import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router, useScrollToTop } from "expo-router";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";

import { LoadFallback } from "@/components/common/LoadFallback";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { usePostFeed } from "@/hooks/posts/usePostFeed";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { FeedScope } from "@/services/database/queries/feeds";
import type { PostWithAuthor } from "@/services/database/queries/posts";
import { spacing } from "@/theme";

import {
  COMPOSE_BUTTON_SIZE,
  ComposeButton,
  ComposeRow,
} from "./ComposeButton";
import { FeedFooter } from "./FeedFooter";
import { PostCard } from "./PostCard";
import { PostMenu } from "./PostMenu";

// FlashList keeps its first visible row in position. Unless the header is a row, a new post scrolls it out of view.
const HEADER_ROW = { id: "header" };

type FeedRow = PostWithAuthor | typeof HEADER_ROW;

interface Props extends Pick<ScrollViewProps, "onScroll"> {
  /** Give the feed a `key` if its scope changes. */
  scope: FeedScope;
  /** Scrolls with the posts, and spans the screen's width. */
  header: ReactNode;
  emptyState: ReactNode;
  /** Called on pull-to-refresh, for the header's data. */
  onRefresh?: () => void;
}

function isPost(row: FeedRow): row is PostWithAuthor {
  return row !== HEADER_ROW;
}

export function PostFeed({
  scope,
  header,
  emptyState,
  onRefresh,
  onScroll,
}: Props): ReactNode {
  const { posts, loadState, nextPageStatus, loadNextPage } = usePostFeed(scope);
  const canCompose = !("authorId" in scope);
  const hasComposeButton = canCompose && posts.length > 0;
  const paddingBottom =
    useBottomPadding() +
    (hasComposeButton ? COMPOSE_BUTTON_SIZE + spacing.gap : 0);
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const [menuPost, setMenuPost] = useState<PostWithAuthor | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  // FlashList calls onEndReached again for each new array.
  const rows = useMemo(() => [HEADER_ROW, ...posts], [posts]);
  const unsentPostId = posts.find((post) => post.receivedAt === null)?.id;

  useScrollToTop(listRef);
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

  function renderPost(post: PostWithAuthor): ReactElement {
    return (
      <View style={styles.item}>
        <PostCard
          post={post}
          hasAudienceBadge={!("groupId" in scope)}
          onComment={() => router.push(`/posts/${post.id}`)}
          onOpenMenu={() => openMenu(post)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (isPost(row) ? "post" : "header")}
        renderItem={({ item }) =>
          isPost(item) ? renderPost(item) : <>{header}</>
        }
        onScroll={onScroll}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={renderRefreshControl({
          ...loadState,
          refresh: refreshFeed,
        })}
        ListFooterComponent={
          posts.length > 0 ? (
            <FeedFooter status={nextPageStatus} onLoad={loadNextPage} />
          ) : (
            <View style={styles.fallback}>
              {canCompose && <ComposeRow scope={scope} />}
              <LoadFallback
                loadState={loadState}
                skeleton={<SkeletonCard rowCount={1} hasPicture />}
              >
                {emptyState}
              </LoadFallback>
            </View>
          )
        }
        ListFooterComponentStyle={styles.item}
      />
      {hasComposeButton && <ComposeButton scope={scope} />}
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
  fallback: { gap: spacing.gap },
});
