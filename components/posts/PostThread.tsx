import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { EmptyState } from "@/components/common/EmptyState";
import { ListFootnote } from "@/components/common/ListFootnote";
import { LoadFallback } from "@/components/common/LoadFallback";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { RowGroupItem } from "@/components/common/RowGroupItem";
import { SectionTitle } from "@/components/common/SectionTitle";
import { useCanDeletePost } from "@/hooks/posts/useCanDeletePost";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { LoadState } from "@/hooks/usePull";
import { useSession } from "@/hooks/useSession";
import { navigateBack } from "@/lib/navigation";
import {
  type CommentWithAuthor,
  getVisibleComments,
} from "@/services/database/queries/comments";
import type { PostWithAuthor } from "@/services/database/queries/posts";
import { deleteComment } from "@/services/operations/posts";
import { spacing } from "@/theme";

import { CommentBar } from "./CommentBar";
import { CommentRow } from "./CommentRow";
import { ContentMenu } from "./ContentMenu";
import { PostCard } from "./PostCard";
import { PostMenu } from "./PostMenu";

interface Props {
  post: PostWithAuthor;
  loadState: LoadState;
}

/** A post, its comments and the comment bar, which stays above the keyboard. */
export function PostThread({ post, loadState }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const comments = useDatabaseQuery(getVisibleComments, post.id);
  const missingCount = post.commentCount - comments.length;
  const isOffline = useIsOffline();
  const isIncomplete = isOffline && missingCount > 0;
  const canDeletePost = useCanDeletePost(post);
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<CommentWithAuthor>>(null);
  const isMotionReduced = useReducedMotion();
  const inputRef = useRef<TextInput>(null);
  const [openMenu, setOpenMenu] = useState<"post" | "comment" | null>(null);
  const [menuComment, setMenuComment] = useState<CommentWithAuthor | null>(
    null,
  );
  const [sentCommentCount, setSentCommentCount] = useState(0);

  useEffect(() => {
    if (sentCommentCount > 0) {
      listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }, [isMotionReduced, sentCommentCount]);

  function openCommentMenu(comment: CommentWithAuthor): void {
    setMenuComment(comment);
    setOpenMenu("comment");
  }

  const emptyState = (
    <EmptyState
      isCompact
      title={t("posts.comments.empty.title")}
      message={t("posts.comments.empty.message")}
    />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.gap - bottomPadding}
      style={styles.thread}
    >
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item: comment, index }) => (
          <RowGroupItem rowIndex={index} rowCount={comments.length}>
            <CommentRow
              comment={comment}
              onOpenMenu={() => openCommentMenu(comment)}
            />
          </RowGroupItem>
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={renderRefreshControl(loadState)}
        ListHeaderComponent={
          <View style={styles.header}>
            <PostCard
              post={post}
              isExpanded
              onComment={() => inputRef.current?.focus()}
              onOpenMenu={() => setOpenMenu("post")}
            />
            <SectionTitle title={t("posts.comments.title")} />
          </View>
        }
        ListEmptyComponent={
          post.commentCount === 0 ? (
            emptyState
          ) : isIncomplete ? null : (
            <LoadFallback loadState={loadState} isCompact>
              {emptyState}
            </LoadFallback>
          )
        }
        ListFooterComponent={
          isIncomplete ? (
            <ListFootnote
              message={t("posts.comments.missing", { count: missingCount })}
            />
          ) : null
        }
      />
      <CommentBar
        postId={post.id}
        inputRef={inputRef}
        onSent={() => setSentCommentCount((count) => count + 1)}
      />
      <PostMenu
        post={post}
        isVisible={openMenu === "post"}
        onClose={() => setOpenMenu(null)}
        onDeleted={navigateBack}
      />
      {menuComment && (
        <ContentMenu
          contentType="comment"
          content={menuComment}
          isVisible={openMenu === "comment"}
          onClose={() => setOpenMenu(null)}
          canDelete={canDeletePost || menuComment.authorId === session.userId}
          onDelete={() => deleteComment(session, menuComment)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  content: {
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
