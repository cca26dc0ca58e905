import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { SectionTitle } from "@/components/common/SectionTitle";
import { PostFeed } from "@/components/posts/PostFeed";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { findFriendshipState } from "@/services/database/queries/friendships";
import type { User } from "@/services/database/schema/accounts";
import { spacing } from "@/theme";

interface Props {
  hunter: User;
  /** The HunterCard, which scrolls with the posts. */
  card: ReactNode;
  onRefresh: () => void;
}

export function HunterPosts({ hunter, card, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const relation =
    useDatabaseQuery(findFriendshipState, hunter.id) === "accepted"
      ? "friend"
      : "other";

  return (
    <PostFeed
      scope={{ authorId: hunter.id }}
      onRefresh={onRefresh}
      header={
        <>
          {card}
          <View style={styles.title}>
            <SectionTitle title={t("friends.page.posts")} />
          </View>
        </>
      }
      emptyState={
        <EmptyState
          isCompact
          title={t("friends.page.noPosts.title")}
          message={t(
            `friends.page.noPosts.${hunter.id === userId ? "own" : relation}`,
          )}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.cardMargin,
    paddingVertical: spacing.gap,
  },
});
