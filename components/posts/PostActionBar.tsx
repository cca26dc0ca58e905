import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { formatNumber } from "@/lib/formatting";
import type { Post } from "@/services/database/schema/posts";
import { toggleLike } from "@/services/operations/posts";
import { colors, sizes, spacing } from "@/theme";

import { MenuButton } from "./MenuButton";

const ICON_SIZE = 24;

interface Props {
  post: Post;
  onComment: () => void;
  onOpenMenu: () => void;
}

function Counter({ count }: { count: number }): ReactNode {
  const locale = useLocale();
  return (
    count > 0 && (
      <AppText variant="bodyMedium">{formatNumber(count, locale)}</AppText>
    )
  );
}

export function PostActionBar({
  post,
  onComment,
  onOpenMenu,
}: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const { isLiked, likeCount, commentCount } = post;

  function handleLike(): void {
    runOperation((session) => {
      toggleLike(session, post.id);
      session.adapters.haptics.playLightImpact();
    });
  }

  return (
    <View style={styles.bar}>
      <Touchable
        role="checkbox"
        aria-checked={isLiked}
        aria-label={t("posts.like", { likeCount })}
        onPress={handleLike}
        style={styles.button}
      >
        <HeartIcon
          size={ICON_SIZE}
          weight={isLiked ? "fill" : "regular"}
          color={isLiked ? colors.danger : colors.text}
        />
        <Counter count={likeCount} />
      </Touchable>
      <Touchable
        aria-label={t("posts.comment", { commentCount })}
        onPress={onComment}
        style={styles.button}
      >
        <ChatCircleIcon size={ICON_SIZE} color={colors.text} />
        <Counter count={commentCount} />
      </Touchable>
      <MenuButton label={t("posts.menus.post.open")} onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", marginTop: -spacing.gap },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingRight: 22,
  },
});
