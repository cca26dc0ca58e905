import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import {
  type CommentWithAuthor,
  getCommentKey,
} from "@/services/database/queries/comments";
import { spacing } from "@/theme";

import { AuthorLink } from "./AuthorLink";
import { MenuButton } from "./MenuButton";

interface Props {
  comment: CommentWithAuthor;
  onOpenMenu: () => void;
}

export function CommentRow({ comment, onOpenMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(getCommentKey(comment.id));
  const age = useRelativeTime(comment.createdAt);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.author}>
          <AuthorLink author={comment.author} details={age} />
          <SyncBadge state={syncStatus.state} />
        </View>
        <MenuButton
          label={t("posts.menus.comment.open", {
            name: comment.author.displayName,
          })}
          onPress={onOpenMenu}
        />
      </View>
      <AppText selectable>{comment.text}</AppText>
      {syncStatus.state === "failed" && (
        <SyncFailure key={comment.id} item={syncStatus.failedItem} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingTop: spacing.gap, paddingBottom: 14 },
  header: { flexDirection: "row" },
  author: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "space-between",
    gap: 4,
  },
});
